import type {LocalPhoto, PhotoService, RemoteImage} from '@/services/photos';

export class FakePhotos implements PhotoService {
  /** What the user picks. Null cancels the picker. */
  selection: LocalPhoto | null = {
    uri: 'file:///photos/1.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 200_000,
    width: 800,
    height: 600,
  };
  readonly copyUris = new Set<string>();
  readonly savedImages: RemoteImage[] = [];

  async pickPhoto() {
    if (this.selection) {
      this.copyUris.add(this.selection.uri);
    }
    return this.selection;
  }

  async createUploadForm(fieldName: string, photo: LocalPhoto) {
    const form = new FormData();
    form.append(fieldName, photo.uri);
    return form;
  }

  async deleteCopy(photo: LocalPhoto) {
    this.copyUris.delete(photo.uri);
  }

  async deleteAllCopies() {
    this.copyUris.clear();
  }

  async saveToGallery(image: RemoteImage) {
    this.savedImages.push(image);
  }
}
