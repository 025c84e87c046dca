import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';

import type {IdentifiedDevice} from '@/domain/trackers/identifyDevice';
import type {DetectedDevice} from '@/domain/trackers/sample';

const KEY_LENGTH = 16;

/** Replaces identifiers with salted hashes, and keeps a SmartTag's key when its identifier rotates. */
export class DeviceKeyResolver {
  private previousScan: (IdentifiedDevice & DetectedDevice)[] = [];

  constructor(private salt: string) {}

  resolveKeys(scan: IdentifiedDevice[]): DetectedDevice[] {
    this.previousScan = scan.map(device => ({
      ...device,
      deviceKey:
        this.findPredecessor(device, scan)?.deviceKey ??
        bytesToHex(sha256(this.salt + device.identifier)).slice(0, KEY_LENGTH),
    }));
    return this.previousScan.map(({deviceKey, kind, isOwnerNearby, rssi}) => ({
      deviceKey,
      kind,
      isOwnerNearby,
      rssi,
    }));
  }

  private findPredecessor(device: IdentifiedDevice, scan: IdentifiedDevice[]) {
    const hasRotatedInto = (previous: IdentifiedDevice) =>
      previous.rotationCounter !== undefined &&
      previous.rotationCounter + 1 === device.rotationCounter &&
      !scan.some(other => other.identifier === previous.identifier);
    return (
      this.previousScan.find(other => other.identifier === device.identifier) ??
      this.previousScan.find(hasRotatedInto)
    );
  }
}
