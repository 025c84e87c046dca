import type {Unsubscribe} from '@/utils/Emitter';

/** In g on both platforms, gravity included. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

export interface AccelerometerService {
  /** Samples at about 100 Hz. */
  subscribe(
    onSample: (sample: AccelerationSample) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** Service UUIDs are in lower case, and 16-bit ones in their short form, such as `fd5a`. */
export interface Advertisement {
  /** The MAC address on Android; a UUID that is specific to this phone on iOS. */
  deviceId: string;
  name: string | null;
  rssi: number;
  /** Starts with the little-endian company ID. */
  manufacturerData: Uint8Array | null;
  serviceData: Record<string, Uint8Array>;
  /** On iOS, a device is reported again once a connection has found a Find My service on it. */
  serviceUuids: string[];
}

/** An advertisement passes if it matches any entry. */
export interface ScanFilter {
  serviceUuids: string[];
  manufacturerData: {companyId: number; prefix: number[]}[];
}

export interface BluetoothService {
  /** Reports the current state, then every change. On iOS the first call prompts for permission. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /**
   * Supports one scan at a time. Scan in short windows: it runs at full power, iOS reports each device
   * once per scan, and Android allows five starts in 30 s. A scan without a filter yields nothing in
   * the background. iOS ignores `manufacturerData` filters.
   */
  startScan(
    filter: ScanFilter | null,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}
