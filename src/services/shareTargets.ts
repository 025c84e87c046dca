import type {Unsubscribe} from '@/utils/Emitter';

import type {LocalPhoto} from './photos';

/** A chat thread as it appears in other apps' share sheets. */
export interface ShareTarget {
  threadId: string;
  title: string;
}

/** A link arrives as text. The receiver owns `photo` and deletes it with `photos.deleteCopy`. */
export type SharedContent =
  | {kind: 'text'; text: string}
  | {kind: 'photo'; photo: LocalPhoto}
  | {kind: 'unsupported'};

export interface IncomingShare {
  id: string;
  /** Null if the user chose the app instead of a thread. */
  threadId: string | null;
  content: SharedContent;
}

export interface ShareTargetService {
  /** Replaces all targets, most recent first. An empty list also deletes the usage history. */
  publishTargets(targets: ShareTarget[]): void;
  /** Ranks `target` higher. iOS suggests a thread only after this call. */
  reportMessageSent(target: ShareTarget): void;
  /** Reports each pending share, oldest first, then every new one. */
  subscribe(listener: (share: IncomingShare) => void): Unsubscribe;
  /** A share stays pending across restarts until this call. */
  removeShare(id: string): Promise<void>;
  removeAllShares(): Promise<void>;
}
