import type {Unsubscribe} from '@/utils/Emitter';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Null when unknown, as are `heading` and `altitudeM`. */
  speedMps: number | null;
  heading: number | null;
  altitudeM: number | null;
  timestampMs: number;
}

export interface WatchOptions {
  isHighAccuracy: boolean;
  /** A hint: iOS reports at its own rate. */
  intervalMs: number;
}

export type GeolocationFailure = 'permission_denied' | 'unavailable';

export interface GeolocationService {
  /** Supports one watcher at a time, which is the location reporter's. */
  watchPosition(
    options: WatchOptions,
    onFix: (fix: Fix) => void,
    onFailure: (failure: GeolocationFailure) => void,
  ): Unsubscribe;
}

/** Keeps JavaScript and its timers running without a screen, also after a reboot. */
export interface BackgroundTrackingService {
  /** Idempotent. Rejects if the system refuses a start from the background. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
