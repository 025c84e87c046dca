/** A copy that the app owns, so `uri` stays valid across restarts until `deleteCopy`. */
export interface LocalPhoto {
  uri: string;
  mimeType: string;
  sizeBytes: number;
  width: number;
  height: number;
}

export interface RemoteImage {
  uri: string;
  headers: Record<string, string>;
}

export type PhotoSource = 'library' | 'camera';

export interface PhotoService {
  /** Resolves null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<LocalPhoto | null>;
  /** Returns a multipart body with `photo` as the file `fieldName`. Rejects if the copy is gone. */
  createUploadForm(fieldName: string, photo: LocalPhoto): Promise<FormData>;
  deleteCopy(photo: LocalPhoto): Promise<void>;
  deleteAllCopies(): Promise<void>;
  saveToGallery(image: RemoteImage): Promise<void>;
}
