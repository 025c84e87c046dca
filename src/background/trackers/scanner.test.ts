import {
  ACCOMPANIED_TAGS,
  createSmartTagFields,
  SEPARATED_TAGS,
} from '@dev/fakes/trackerAdvertisements';
import {HOME} from '@dev/testing/fixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import {
  dismissedDeviceKeysAtom,
  scanSamplesAtom,
  suspectTrackersAtom,
} from '@/atoms/trackers';

let phone;

const listSuspects = () => phone.session.store.get(suspectTrackersAtom);
const listWarningTitles = () =>
  phone.services.notifications.displayed.map(({title}) => title);

async function startInBackground(user = {}) {
  phone = new TestPhone({user});
  phone.api.respond('POST /pings', {rejected: []});
  phone.services.appState.setForeground(false);
  await phone.start();
}

/** `listAdvertisements` returns what is in range of each scan. */
function simulateDevices(listAdvertisements) {
  const {bluetooth} = phone.services;
  bluetooth.scanStarts.subscribe(() =>
    listAdvertisements().forEach(fields => bluetooth.advertise(fields)),
  );
}

function plantTag(fields) {
  simulateDevices(() => [{deviceId: 'AA:BB:CC', ...fields}]);
}

/** Drives south toward Home at 10 m/s. */
async function driveHomeward(fromDistanceM, toDistanceM) {
  for (
    let distanceM = fromDistanceM;
    distanceM >= toDistanceM;
    distanceM -= 100
  ) {
    const lat = HOME.lat + distanceM / 111_000;
    phone.services.geolocation.setPosition({...HOME, lat, speedMps: 10});
    await advanceTime(10_000);
  }
  await advanceTime(45_000);
}

beforeEach(() => startInBackground());

it.each(Object.entries(SEPARATED_TAGS))(
  'warns of a planted %s before Home',
  async (_, fields) => {
    plantTag(fields);

    await driveHomeward(3000, 500);

    expect(listWarningTitles()).toEqual([
      "A tracker is with you, and you're almost Home",
    ]);
  },
);

it('warns again on arrival Home', async () => {
  plantTag(SEPARATED_TAGS.tile);

  await driveHomeward(3000, 0);

  expect(listWarningTitles()).toEqual(['A tracker may have followed you Home']);
});

it("ignores a neighbor's stationary tag", async () => {
  const tag = {deviceId: 'neighbor', ...SEPARATED_TAGS.airtag};
  simulateDevices(() =>
    phone.services.geolocation.position.lat < HOME.lat + 0.001 ? [tag] : [],
  );

  await driveHomeward(0, 0);
  await driveHomeward(3000, 0);

  expect(listSuspects()).toEqual([]);
});

it('ignores 500 passing devices', async () => {
  let scanCount = 0;
  // Each device is in range of two consecutive scans.
  simulateDevices(() => {
    const firstId = 50 * scanCount++;
    return Array.from({length: 100}, (_, index) => ({
      deviceId: String(firstId + index),
      ...SEPARATED_TAGS.airtag,
    }));
  });

  await driveHomeward(4000, 0);

  expect(scanCount).toBeGreaterThanOrEqual(10);
  expect(listSuspects()).toEqual([]);
});

it('does not warn of a dismissed device', async () => {
  plantTag(SEPARATED_TAGS.tile);
  await driveHomeward(5000, 3000);
  phone.services.notifications.displayed = [];
  const {deviceKey} = listSuspects()[0].device;
  phone.session.store.set(dismissedDeviceKeysAtom, [deviceKey]);

  await driveHomeward(3000, 0);

  expect(listWarningTitles()).toEqual([]);
});

it('lists a probed tag without a warning during its first 30 minutes', async () => {
  plantTag({serviceUuids: ['fd43']});
  phone.services.appState.setForeground(true);

  await driveHomeward(2000, 0);

  expect(listSuspects()).toMatchObject([
    {device: {kind: 'probed_find_my_accessory'}},
  ]);
  expect(listWarningTitles()).toEqual([]);
});

it('lists a tag whose owner is nearby without a warning', async () => {
  plantTag(ACCOMPANIED_TAGS.airtag);

  await driveHomeward(2000, 0);

  expect(listSuspects()).toHaveLength(1);
  expect(listWarningTitles()).toEqual([]);
});

it('follows a SmartTag through changes of its identifier', async () => {
  let counter = 0;
  simulateDevices(() => [
    {deviceId: `address-${++counter}`, ...createSmartTagFields(counter)},
  ]);

  await driveHomeward(5000, 3000);

  expect(listSuspects()).toHaveLength(1);
});

it('stores no device address', async () => {
  plantTag(SEPARATED_TAGS.tile);
  await driveHomeward(5000, 4000);

  const {storage} = phone.services;
  const values = storage.getAllKeys().map(key => storage.getString(key));

  expect(values.join()).toContain('"tile"');
  expect(values.join()).not.toContain('AA:BB:CC');
});

it("keeps only suspects' sightings beyond a day", async () => {
  plantTag(SEPARATED_TAGS.tile);
  simulateDevices(() => [{deviceId: `passing-${Date.now()}`}]);
  await driveHomeward(5000, 3000);

  jest.setSystemTime(Date.now() + 25 * 60 * 60_000);
  await phone.restart();

  const kinds = phone.session.store
    .get(scanSamplesAtom)
    .flatMap(sample => sample.devices.map(device => device.kind));
  expect(new Set(kinds)).toEqual(new Set(['tile']));
});

it('does not scan on the free tier', async () => {
  await startInBackground({features: []});

  await driveHomeward(5000, 4000);

  expect(phone.session.store.get(scanSamplesAtom)).toEqual([]);
});
