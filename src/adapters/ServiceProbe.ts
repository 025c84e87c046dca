import type {BleManager} from 'react-native-ble-plx';

import {PROBED_KINDS} from '@/domain/trackers/identifyDevice';
import type {Advertisement} from '@/services/sensors';

import {shortenUuid} from './conversions/bluetooth';

const MAX_CONNECTION_COUNT = 4;
const MAX_RESULT_COUNT = 1000;
// Core Bluetooth has no timeout of its own.
const PROBE_TIMEOUT_MS = 8000;

/** iOS removes the Find My payload from advertisements, so a tag is identified by its services. */
export class ServiceProbe {
  private results = new Map<string, string[]>();
  private pendingDeviceIds = new Set<string>();

  constructor(private getManager: () => BleManager) {}

  /** Resolves the device's Find My services. A failed or skipped probe is repeated by a later call. */
  async findServiceUuids(advertisement: Advertisement): Promise<string[]> {
    const {deviceId} = advertisement;
    if (
      isEmptyAdvertisement(advertisement) &&
      !this.results.has(deviceId) &&
      !this.pendingDeviceIds.has(deviceId) &&
      this.pendingDeviceIds.size < MAX_CONNECTION_COUNT
    ) {
      await this.probeDevice(deviceId);
    }
    return this.results.get(deviceId) ?? [];
  }

  private async probeDevice(deviceId: string): Promise<void> {
    this.pendingDeviceIds.add(deviceId);
    const serviceUuids = await new Promise<string[] | null>(resolve => {
      const timer = setTimeout(() => resolve(null), PROBE_TIMEOUT_MS);
      this.discoverServiceUuids(deviceId)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
    // It rejects if the connection has already ended.
    this.getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => {});
    this.pendingDeviceIds.delete(deviceId);

    if (serviceUuids) {
      if (this.results.size === MAX_RESULT_COUNT) {
        this.results.clear();
      }
      this.results.set(deviceId, serviceUuids);
    }
  }

  private async discoverServiceUuids(deviceId: string): Promise<string[]> {
    const manager = this.getManager();
    await manager.connectToDevice(deviceId);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const services = await manager.servicesForDevice(deviceId);
    return services
      .map(({uuid}) => shortenUuid(uuid))
      .filter(uuid => uuid in PROBED_KINDS);
  }
}

function isEmptyAdvertisement(advertisement: Advertisement): boolean {
  return (
    advertisement.name === null &&
    advertisement.manufacturerData === null &&
    advertisement.serviceUuids.length === 0 &&
    Object.keys(advertisement.serviceData).length === 0
  );
}
