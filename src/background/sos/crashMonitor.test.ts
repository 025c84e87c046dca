import {ROADSIDE, SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import {toAccelerationSample} from '@/adapters/conversions/acceleration';
import {crashCheckInAtom} from '@/atoms/sos';

import {startSos} from './sosActions';

let phone: SosTestPhone;

const getPrompt = () => phone.session.store.get(crashCheckInAtom);

beforeEach(async () => {
  phone = new SosTestPhone();
  phone.services.appState.setForeground(false);
  await phone.start();
});

it('delivers pings, a crash check-in and a queued SOS with no screen mounted', async () => {
  await phone.simulateCrash();
  await phone.setOnline(false);
  startSos(phone.session);

  await phone.setOnline(true);

  expect(
    phone.api.listRequests('POST /{resource}').map(({route}) => route),
  ).toEqual(['POST /pings', 'POST /check-ins', 'POST /sos']);
});

it('registers the deadline as soon as the prompt opens', async () => {
  await phone.simulateCrash();

  expect(phone.listBodies('POST /check-ins')).toMatchObject([
    {id: getPrompt()?.id, kind: 'crash', timeoutS: 60, ...ROADSIDE},
  ]);
  expect(phone.services.notifications.displayed).toMatchObject([
    {channel: 'alarms', isFullScreen: true, action: 'confirmCheckIn'},
  ]);
});

it("raises an SOS with the check-in's ID after 60 s without an answer", async () => {
  await phone.simulateCrash();
  const id = getPrompt()?.id;

  await advanceTime(59_999);
  expect(phone.listBodies('POST /sos')).toEqual([]);
  await advanceTime(1);

  expect(phone.listBodies('POST /sos')).toMatchObject([
    {id, type: 'crash', ...ROADSIDE},
  ]);
  expect(phone.services.notifications.displayed).toMatchObject([
    {title: 'Your SOS is active'},
  ]);
});

it('keeps the deadline across a restart', async () => {
  await phone.simulateCrash();
  await advanceTime(40_000);

  await phone.restart();
  await advanceTime(20_000);

  expect(phone.listBodies('POST /sos')).toHaveLength(1);
});

it('confirms from the notification', async () => {
  const {notifications} = phone.services;
  await phone.simulateCrash();

  notifications.press(notifications.displayed[0]!, 'confirmCheckIn');
  await advanceTime(60_000);

  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
  expect(phone.listBodies('POST /sos')).toEqual([]);
});

it('detects a crash while sharing is paused', async () => {
  phone = new SosTestPhone({user: {paused: true}});
  await phone.start();

  await phone.simulateCrash();

  expect(phone.listBodies('POST /check-ins')).toHaveLength(1);
});

it('samples only at driving speed and for 10 s after it', async () => {
  const {accelerometer} = phone.services;
  await phone.setSpeed(7);
  expect(accelerometer.isSampling).toBe(false);

  await phone.setSpeed(10);
  await phone.setSpeed(0);
  await advanceTime(9000);
  expect(accelerometer.isSampling).toBe(true);

  await advanceTime(1001);
  expect(accelerometer.isSampling).toBe(false);
});

it('does not prompt for an Android phone at 9.81 m/s² in a moving car', async () => {
  await phone.setSpeed(25);

  phone.services.accelerometer.samples.emit(
    toAccelerationSample({x: 0, y: 0, z: 9.81, timestamp: 0}, 'android'),
  );

  expect(getPrompt()).toBeNull();
});

describe('after a drop at driving speed', () => {
  beforeEach(async () => {
    await phone.setSpeed(20);
    phone.services.accelerometer.emitDrop();
    await advanceTime(5000);
  });

  it('closes the prompt once the car has kept moving for 30 s', async () => {
    await advanceTime(24_000);
    expect(getPrompt()).not.toBeNull();

    await advanceTime(2000);

    expect(getPrompt()).toBeNull();
    expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
  });

  it.each([
    ['the car stops', 0],
    ['the speed becomes unknown', null],
  ])('alerts the contacts if %s', async (_, speedMps) => {
    await phone.setSpeed(speedMps);
    await advanceTime(55_000);

    expect(phone.listBodies('POST /sos')).toHaveLength(1);
  });

  it('alerts the contacts after a second impact without a fall', async () => {
    phone.services.accelerometer.emitImpact(6);
    await advanceTime(55_000);

    expect(phone.listBodies('POST /sos')).toHaveLength(1);
  });
});
