import {
  ACCOMPANIED_TAGS,
  SEPARATED_TAGS,
} from '@dev/fakes/trackerAdvertisements';

import {identifyDevice} from './identifyDevice';

const identify = fields =>
  identifyDevice({deviceId: 'a', serviceData: {}, serviceUuids: [], ...fields});

it.each(Object.entries(SEPARATED_TAGS))(
  'recognizes a separated %s',
  (kind, fields) => {
    expect(identify(fields)).toMatchObject({kind, isOwnerNearby: false});
  },
);

it.each(Object.entries(ACCOMPANIED_TAGS))(
  'recognizes a %s whose owner is nearby',
  (kind, fields) => {
    expect(identify(fields)).toMatchObject({kind, isOwnerNearby: true});
  },
);

it.each([
  ['7dfc9000-7d1c-4951-86aa-8d9728f8d66c', 'probed_airtag'],
  ['fd43', 'probed_find_my_accessory'],
  ['87290102-3c51-43b1-a1a9-11b9dc38478b', 'probed_find_my_accessory'],
])('recognizes the probed service %s as %s', (uuid, expectedKind) => {
  expect(identify({serviceUuids: [uuid]}).kind).toBe(expectedKind);
});

it('does not mistake an Eddystone beacon for a Find Hub tracker', () => {
  const serviceData = {feaa: Uint8Array.of(0x10)};

  expect(identify({serviceData}).kind).toBe('unknown');
});

it.each([
  {manufacturerData: Uint8Array.of(0x4c, 0, 0x12)},
  {serviceData: {fd5a: Uint8Array.of(0x12, 1)}},
  {serviceData: {fcb2: Uint8Array.of()}},
])('skips truncated advertisement %#', fields => {
  expect(identify(fields)).toBeNull();
});
