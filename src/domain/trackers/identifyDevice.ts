import {bytesToHex} from '@noble/hashes/utils';

import type {Advertisement, ScanFilter} from '@/services/sensors';

export const TRACKER_LABELS = {
  airtag: 'AirTag',
  find_my_accessory: 'Find My tracker',
  probed_airtag: 'AirTag',
  probed_find_my_accessory: 'Find My tracker',
  airpods: 'AirPods',
  apple_device: 'Apple device',
  smart_tag: 'Samsung SmartTag',
  find_hub: 'Google Find Hub tracker',
  tile: 'Tile',
  chipolo: 'Chipolo',
  pebblebee: 'Pebblebee',
  dult: 'Location tracker',
  unknown: 'Unknown Bluetooth device',
};

export type TrackerKind = keyof typeof TRACKER_LABELS;

export interface IdentifiedDevice {
  /** The most stable identifier that the advertisement offers. */
  identifier: string;
  kind: TrackerKind;
  isOwnerNearby: boolean;
  rssi: number;
  /** A SmartTag increments it when it changes its identifier. */
  rotationCounter?: number;
}

type Signature = Pick<IdentifiedDevice, 'kind'> & Partial<IdentifiedDevice>;

const APPLE_COMPANY_ID = 0x004c;
const FIND_MY_TYPE = 0x12;
const FIND_MY_SEPARATED_LENGTH = 0x19;
const FIND_MY_KINDS = [
  'apple_device',
  'airtag',
  'find_my_accessory',
  'airpods',
] as const;
const SMART_TAG_SEPARATED_STATES = [1, 2, 3];

// By service UUID. The networks come first, because a Chipolo or Pebblebee may belong to one.
const SERVICE_PARSERS: Record<string, (data: DataView) => Signature | null> = {
  fd5a: parseSmartTag,
  feaa: parseFindHub,
  fcb2: data => ({kind: 'dult', isOwnerNearby: readBits(data, 1, 0, 1) === 1}),
  feed: data => (data.getUint16(0) === 0x0200 ? {kind: 'tile'} : null),
  // Only older Chipolo firmware reports its owner, and a wrong guess would silence a warning.
  fe33: () => ({kind: 'chipolo'}),
  fa25: () => ({kind: 'pebblebee'}),
};

/** By the UUID of a service that only a connection reveals. These kinds report no owner state. */
export const PROBED_KINDS: Record<string, TrackerKind> = {
  '7dfc9000-7d1c-4951-86aa-8d9728f8d66c': 'probed_airtag',
  fd43: 'probed_find_my_accessory',
  // The accessory information service. Some accessories lack fd43.
  '87290102-3c51-43b1-a1a9-11b9dc38478b': 'probed_find_my_accessory',
};

export const TRACKER_SCAN_FILTER: ScanFilter = {
  serviceUuids: Object.keys(SERVICE_PARSERS),
  manufacturerData: [{companyId: APPLE_COMPANY_ID, prefix: [FIND_MY_TYPE]}],
};

/** Returns null for an advertisement that is too short for its own signature. */
export function identifyDevice(
  advertisement: Advertisement,
): IdentifiedDevice | null {
  try {
    return {
      identifier: advertisement.deviceId,
      kind: 'unknown',
      isOwnerNearby: false,
      rssi: advertisement.rssi,
      ...(parseFindMy(advertisement) ??
        parseServices(advertisement) ??
        parseProbedServices(advertisement)),
    };
  } catch {
    return null; // DataView throws on a read past the end.
  }
}

function parseFindMy({manufacturerData}: Advertisement): Signature | null {
  const data = manufacturerData && toDataView(manufacturerData);
  if (
    data?.getUint16(0, true) !== APPLE_COMPANY_ID ||
    data.getUint8(2) !== FIND_MY_TYPE
  ) {
    return null;
  }
  return {
    kind: FIND_MY_KINDS[readBits(data, 4, 4, 2)] ?? 'unknown',
    isOwnerNearby: data.getUint8(3) !== FIND_MY_SEPARATED_LENGTH,
  };
}

function parseServices({
  serviceData,
  serviceUuids,
}: Advertisement): Signature | null {
  for (const [uuid, parse] of Object.entries(SERVICE_PARSERS)) {
    const isAdvertised = uuid in serviceData || serviceUuids.includes(uuid);
    const signature = isAdvertised && parse(toDataView(serviceData[uuid]));
    if (signature) {
      return signature;
    }
  }
  return null;
}

function parseProbedServices({serviceUuids}: Advertisement): Signature | null {
  const [, kind] =
    Object.entries(PROBED_KINDS).find(([uuid]) =>
      serviceUuids.includes(uuid),
    ) ?? [];
  return kind ? {kind} : null;
}

function parseSmartTag(data: DataView): Signature | null {
  if (readBits(data, 0, 3, 5) !== 0b00010) {
    return null;
  }
  const idBytes = Uint8Array.from({length: 8}, (_, index) =>
    data.getUint8(4 + index),
  );
  return {
    kind: 'smart_tag',
    identifier: bytesToHex(idBytes),
    rotationCounter: data.getUint16(1, true) + data.getUint8(3) * 0x10000,
    isOwnerNearby: !SMART_TAG_SEPARATED_STATES.includes(
      readBits(data, 0, 0, 3),
    ),
  };
}

// Eddystone beacons share the UUID and have other frame types.
function parseFindHub(data: DataView): Signature | null {
  const frameType = data.getUint8(0);
  return frameType === 0x40 || frameType === 0x41
    ? {kind: 'find_hub', isOwnerNearby: frameType === 0x40}
    : null;
}

function toDataView(bytes: Uint8Array = new Uint8Array()): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readBits(
  data: DataView,
  byteOffset: number,
  lowestBit: number,
  bitCount: number,
): number {
  return Math.floor(data.getUint8(byteOffset) / 2 ** lowestBit) % 2 ** bitCount;
}
