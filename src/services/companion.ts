import type {Unsubscribe} from '@/utils/Emitter';

// Snapshot.kt and Snapshot.swift mirror these types.

/** Lets a widget or a watch age a row while the app is not running. */
export interface Freshness {
  atMs: number;
  staleAtMs: number;
  /** Replaces the row's status from `staleAtMs` onward. */
  staleStatus: string;
}

export interface SnapshotRow {
  id: string;
  title: string;
  status: string;
  isAlert: boolean;
  freshness: Freshness | null;
}

/** All that the widgets and watch apps show, as finished text. It holds no position. */
export interface CompanionSnapshot {
  /** Null while signed out. */
  userId: string | null;
  rows: SnapshotRow[];
  /** The delivery state of the user's own SOS. */
  sosStatus: string | null;
  /** The check-in that "I'm OK" confirms. */
  checkIn: {id: string; prompt: string} | null;
  /** A watch shows its command as unsent until the ID appears here. */
  handledCommandIds: string[];
}

export type WatchCommand = {
  id: string;
  /** The user whose snapshot the watch was showing. */
  userId: string;
  createdAtMs: number;
} & ({type: 'sendSos'} | {type: 'confirmCheckIn'; checkInId: string});

/** The home screen widget and the watch app. */
export interface CompanionService {
  /** `hasNewStatus` is false if only the times have changed. */
  publishSnapshot(snapshot: CompanionSnapshot, hasNewStatus: boolean): void;
  /** Delivers each command at least once, also those from before the subscription. */
  subscribeToCommands(listener: (command: WatchCommand) => void): Unsubscribe;
}
