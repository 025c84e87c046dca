import {HOME} from '@dev/testing/fixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import {latestFixAtom} from '@/atoms/location';
import {requestPermission} from '@/background/core/permissions';

import {requestPreciseFixes} from './watcher';

const PRECISE = {isHighAccuracy: true, intervalMs: 1000};
const LOW_POWER = {isHighAccuracy: false, intervalMs: 30_000};

function createBackgroundPhone() {
  const phone = new TestPhone();
  phone.services.appState.setForeground(false);
  phone.services.geolocation.position = HOME;
  return {phone, ...phone.services};
}

it('switches from low power to GPS at driving speed', async () => {
  const {phone, geolocation} = createBackgroundPhone();
  await phone.start();
  expect(geolocation.watchOptions).toEqual(LOW_POWER);

  geolocation.setPosition({...HOME, speedMps: 12});

  expect(geolocation.watchOptions).toEqual(PRECISE);
});

it('keeps precise fixes until the last request is released', async () => {
  const {phone, geolocation} = createBackgroundPhone();
  await phone.start();
  const releaseFirst = requestPreciseFixes(phone.session);
  const releaseSecond = requestPreciseFixes(phone.session);

  releaseFirst();
  expect(geolocation.watchOptions).toEqual(PRECISE);
  releaseSecond();
  expect(geolocation.watchOptions).toEqual(LOW_POWER);
});

it('starts tracking when the permission is granted', async () => {
  const {phone, permissions, backgroundTracking} = createBackgroundPhone();
  permissions.statuses.location = 'denied';
  await phone.start();
  expect(backgroundTracking.isRunning).toBe(false);

  await requestPermission(phone.session, 'location');
  await advanceTime();

  expect(backgroundTracking.isRunning).toBe(true);
  expect(phone.session.store.get(latestFixAtom)).toMatchObject(HOME);
});

it('stops tracking when the permission is withdrawn', async () => {
  const {phone, permissions, geolocation, backgroundTracking} =
    createBackgroundPhone();
  await phone.start();

  permissions.statuses.location = 'blocked';
  geolocation.failures.emit('permission_denied');
  await advanceTime();

  expect(geolocation.watchOptions).toBeNull();
  expect(backgroundTracking.isRunning).toBe(false);
  expect(phone.session.store.get(latestFixAtom)).toBeNull();
});

it('starts the background service again on returning to the app', async () => {
  const {phone, appState, backgroundTracking} = createBackgroundPhone();
  await phone.start();
  backgroundTracking.isRunning = false;

  appState.setForeground(true);
  await advanceTime();

  expect(backgroundTracking.isRunning).toBe(true);
});

it('restarts a watch that reports nothing for 3 min', async () => {
  const {phone, geolocation} = createBackgroundPhone();
  await phone.start();
  const watchPosition = jest.spyOn(geolocation, 'watchPosition');

  geolocation.setPosition(null);
  await advanceTime(3 * 60_000);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('stops tracking when the session ends', async () => {
  const {phone, geolocation, backgroundTracking} = createBackgroundPhone();
  const runtime = await phone.start();

  runtime.stopSession();

  expect(geolocation.watchOptions).toBeNull();
  expect(backgroundTracking.isRunning).toBe(false);
});
