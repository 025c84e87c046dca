import type {
  BackgroundTrackingService,
  Fix,
  GeolocationFailure,
  GeolocationService,
  WatchOptions,
} from '@/services/location';
import {combineSubscriptions, Emitter} from '@/utils/Emitter';

export type FakePosition = Pick<Fix, 'lat' | 'lng'> & Partial<Fix>;

/** Like a receiver, it repeats the current position at the watcher's interval. */
export class FakeGeolocation implements GeolocationService {
  position: FakePosition | null = null;
  watchOptions: WatchOptions | null = null;
  readonly failures = new Emitter<GeolocationFailure>();
  private fixes = new Emitter<Fix>();

  watchPosition(
    options: WatchOptions,
    onFix: (fix: Fix) => void,
    onFailure: (failure: GeolocationFailure) => void,
  ) {
    this.watchOptions = options;
    const firstFixTimer = setTimeout(this.emitFix, 0);
    const repeatTimer = setInterval(this.emitFix, options.intervalMs);
    return combineSubscriptions(
      this.fixes.subscribe(onFix),
      this.failures.subscribe(onFailure),
      () => {
        clearTimeout(firstFixTimer);
        clearInterval(repeatTimer);
        this.watchOptions = null;
      },
    );
  }

  /** Null simulates a loss of signal. */
  setPosition(position: FakePosition | null) {
    this.position = position;
    this.emitFix();
  }

  private emitFix = () => {
    if (this.position) {
      this.fixes.emit({
        accuracyM: 5,
        speedMps: 0,
        heading: null,
        altitudeM: null,
        timestampMs: Date.now(),
        ...this.position,
      });
    }
  };
}

export class FakeBackgroundTracking implements BackgroundTrackingService {
  isRunning = false;

  async start() {
    this.isRunning = true;
  }

  async stop() {
    this.isRunning = false;
  }
}
