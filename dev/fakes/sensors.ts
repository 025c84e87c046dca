import type {
  AccelerationSample,
  AccelerometerService,
  Advertisement,
  BluetoothService,
  BluetoothState,
  ScanFilter,
} from '@/services/sensors';
import {combineSubscriptions, Emitter} from '@/utils/Emitter';

export class FakeAccelerometer implements AccelerometerService {
  isAvailable = true;
  readonly samples = new Emitter<AccelerationSample>();

  get isSampling() {
    return this.samples.listenerCount > 0;
  }

  subscribe(
    onSample: (sample: AccelerationSample) => void,
    onUnavailable: () => void,
  ) {
    if (!this.isAvailable) {
      onUnavailable();
    }
    return this.samples.subscribe(onSample);
  }

  /** Emits one horizontal spike on a phone that lies flat. */
  emitImpact(accelerationG: number) {
    this.samples.emit({x: accelerationG, y: 0, z: 1, timestampMs: Date.now()});
  }

  /** Emits 300 ms of free fall that ends now, in a spike. */
  emitDrop() {
    for (let ageMs = 300; ageMs > 0; ageMs -= 10) {
      this.samples.emit({x: 0, y: 0, z: 0, timestampMs: Date.now() - ageMs});
    }
    this.emitImpact(12);
  }
}

export class FakeBluetooth implements BluetoothService {
  state: BluetoothState = 'on';
  scanFilter: ScanFilter | null = null;
  readonly scanStarts = new Emitter();
  readonly scanErrors = new Emitter<Error>();
  private stateChanges = new Emitter<BluetoothState>();
  private advertisements = new Emitter<Advertisement>();

  get isScanning() {
    return this.advertisements.listenerCount > 0;
  }

  subscribeToState(listener: (state: BluetoothState) => void) {
    listener(this.state);
    return this.stateChanges.subscribe(listener);
  }

  startScan(
    filter: ScanFilter | null,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ) {
    this.scanFilter = filter;
    const stopScan = combineSubscriptions(
      this.advertisements.subscribe(onAdvertisement),
      this.scanErrors.subscribe(onError),
    );
    this.scanStarts.emit();
    return stopScan;
  }

  setState(state: BluetoothState) {
    this.state = state;
    this.stateChanges.emit(state);
  }

  advertise(fields: Pick<Advertisement, 'deviceId'> & Partial<Advertisement>) {
    this.advertisements.emit({
      name: null,
      rssi: -60,
      manufacturerData: null,
      serviceData: {},
      serviceUuids: [],
      ...fields,
    });
  }
}
