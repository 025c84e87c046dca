import type {Unsubscribe} from '@/utils/Emitter';

export interface LinkingService {
  /** Reports the link that launched the app, then every link that opens it. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a `tel:`, `sms:` or `https:` URL. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Both methods also resolve when the user cancels. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
