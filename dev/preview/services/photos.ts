import type {LocalPhoto, PhotoService} from '@/services/photos';

// A copy is a data URL, which the outbox keeps in sessionStorage. Its quota is about 5 MB.
const MAX_SIDE_PX = 1280;
const MIME_TYPE = 'image/jpeg';
const JPEG_QUALITY = 0.8;

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function fetchBlob(uri: string, headers?: Record<string, string>) {
  const response = await fetch(uri, {headers});
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

async function createCopy(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
  const uri = canvas.toDataURL(MIME_TYPE, JPEG_QUALITY);
  const {size} = await fetchBlob(uri);
  return {uri, mimeType: MIME_TYPE, sizeBytes: size, width, height};
}

/** Both photo sources open the file chooser, and the gallery is the downloads directory. */
export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await selectFile();
    return file ? createCopy(file) : null;
  },

  async createUploadForm(fieldName, photo) {
    const form = new FormData();
    form.append(fieldName, await fetchBlob(photo.uri), 'photo.jpg');
    return form;
  },

  // A data URL has no file to delete.
  async deleteCopy() {},
  async deleteAllCopies() {},

  async saveToGallery({uri, headers}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(uri, headers));
    link.download = 'porchlight.jpg';
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
