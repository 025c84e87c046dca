import {ServiceProbe} from './ServiceProbe';

const EMPTY_ADVERTISEMENT = {
  deviceId: 'a',
  name: null,
  rssi: -60,
  manufacturerData: null,
  serviceData: {},
  serviceUuids: [],
};

function createProbe() {
  const manager = {
    connectToDevice: jest.fn(async () => {}),
    discoverAllServicesAndCharacteristicsForDevice: async () => {},
    servicesForDevice: async () => [
      {uuid: '0000180f-0000-1000-8000-00805f9b34fb'},
      {uuid: '0000fd43-0000-1000-8000-00805f9b34fb'},
    ],
    cancelDeviceConnection: jest.fn(async () => {}),
  };
  const probe = new ServiceProbe(() => manager);
  const findServiceUuids = (fields = {}) =>
    probe.findServiceUuids({...EMPTY_ADVERTISEMENT, ...fields});
  return {manager, findServiceUuids};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports only the Find My services of a device', async () => {
  expect(await createProbe().findServiceUuids()).toEqual(['fd43']);
});

it('disconnects after the probe', async () => {
  const {manager, findServiceUuids} = createProbe();

  await findServiceUuids();

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('a');
});

it('reuses the result, also once the connection has revealed a name', async () => {
  const {manager, findServiceUuids} = createProbe();
  await findServiceUuids();

  expect(await findServiceUuids()).toEqual(['fd43']);
  expect(await findServiceUuids({name: 'Accessory'})).toEqual(['fd43']);
  expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
});

it.each([
  {name: 'Car stereo'},
  {manufacturerData: Uint8Array.of(0x75, 0)},
  {serviceUuids: ['feed']},
  {serviceData: {feaa: Uint8Array.of(0x40)}},
])('does not connect to a device that advertises %j', async fields => {
  const {manager, findServiceUuids} = createProbe();

  await findServiceUuids(fields);

  expect(manager.connectToDevice).not.toHaveBeenCalled();
});

it('probes again after a failed connection', async () => {
  const {manager, findServiceUuids} = createProbe();
  manager.connectToDevice.mockRejectedValueOnce(new Error('connection failed'));

  expect(await findServiceUuids()).toEqual([]);
  expect(await findServiceUuids()).toEqual(['fd43']);
});

it('cancels a connection that is still pending after 8 s', async () => {
  const {manager, findServiceUuids} = createProbe();
  manager.connectToDevice.mockReturnValue(new Promise(() => {}));

  const result = findServiceUuids();
  jest.advanceTimersByTime(8000);

  expect(await result).toEqual([]);
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('a');
});

it('holds one connection per device and four in total', () => {
  const {manager, findServiceUuids} = createProbe();
  manager.connectToDevice.mockReturnValue(new Promise(() => {}));

  for (const deviceId of ['a', 'a', 'b', 'c', 'd', 'e']) {
    void findServiceUuids({deviceId});
  }

  expect(manager.connectToDevice.mock.calls.flat()).toEqual([
    'a',
    'b',
    'c',
    'd',
  ]);
});
