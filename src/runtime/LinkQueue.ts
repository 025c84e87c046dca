import type {Unsubscribe} from '@/utils/Emitter';

/** Holds the latest deep link until a signed-in navigator can open it. */
export class LinkQueue {
  private pendingUrl: string | null = null;
  private handler: ((url: string) => void) | null = null;

  enqueue = (url: string): void => {
    this.pendingUrl = this.handler ? null : url;
    this.handler?.(url);
  };

  setHandler(handler: (url: string) => void): Unsubscribe {
    this.handler = handler;
    if (this.pendingUrl) {
      this.enqueue(this.pendingUrl);
    }
    return () => {
      this.handler = null;
    };
  }
}
