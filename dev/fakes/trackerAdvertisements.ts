import type {Advertisement} from '@/services/sensors';

type Fields = Partial<Advertisement>;

function createFindMyFields(statusByte: number, lengthByte = 0x19): Fields {
  return {
    manufacturerData: Uint8Array.of(0x4c, 0, 0x12, lengthByte, statusByte),
  };
}

function createServiceFields(uuid: string, ...bytes: number[]): Fields {
  return {serviceUuids: [uuid], serviceData: {[uuid]: Uint8Array.from(bytes)}};
}

/** Its identifier changes with `counter`, as a real tag's does. */
export function createSmartTagFields(counter: number, state = 2): Fields {
  const id = [counter, 2, 3, 4, 5, 6, 7, 8];
  return createServiceFields('fd5a', 0x10 + state, counter, 0, 0, ...id);
}

/** By kind: a tag that is away from its owner. */
export const SEPARATED_TAGS = {
  airtag: createFindMyFields(0x10),
  find_my_accessory: createFindMyFields(0x20),
  smart_tag: createSmartTagFields(1),
  find_hub: createServiceFields('feaa', 0x41),
  tile: createServiceFields('feed', 2, 0),
  chipolo: createServiceFields('fe33'),
  pebblebee: createServiceFields('fa25'),
  dult: createServiceFields('fcb2', 1, 0),
};

/** By kind: a tag that reports its owner nearby. */
export const ACCOMPANIED_TAGS = {
  airtag: createFindMyFields(0x10, 2),
  smart_tag: createSmartTagFields(1, 5),
  find_hub: createServiceFields('feaa', 0x40),
  dult: createServiceFields('fcb2', 1, 1),
};
