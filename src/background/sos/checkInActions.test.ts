import {HOME, START_TIME} from '@dev/testing/fixtures';
import {ROADSIDE, SOS_ID, SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import type {CheckIn} from '@/api/generated';
import {crashCheckInAtom, safetyTimerAtom} from '@/atoms/sos';

import {confirmCheckIn, extendCheckIn, startCheckIn} from './checkInActions';

let phone: SosTestPhone;

const getTimer = () => phone.session.store.get(safetyTimerAtom);
const startTimer = () =>
  startCheckIn(phone.session, {kind: 'timer', timeoutS: 900});

async function receiveCheckIns(checkIns: CheckIn[]) {
  phone.api.respond('GET /check-ins', {checkIns});
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'checkIns'},
  });
}

beforeEach(async () => {
  phone = new SosTestPhone();
  await phone.start();
});

it('never uploads a check-in that was confirmed while queued', async () => {
  phone.api.refuse('POST /check-ins/{id}/confirm', 404, {
    code: 'check_in_not_found',
  });
  await phone.setOnline(false);
  const id = startTimer();
  await advanceTime();

  confirmCheckIn(phone.session, id);
  await phone.setOnline(true);

  expect(phone.listBodies('POST /check-ins')).toEqual([]);
  expect(phone.session.outbox.countUnsentItems().checkIns).toBe(0);
});

it('withdraws a queued crash SOS when its queued check-in is confirmed late', async () => {
  await phone.setOnline(false);
  await phone.simulateCrash();
  const {id} = phone.session.store.get(crashCheckInAtom)!;
  await advanceTime(60_000);

  confirmCheckIn(phone.session, id);
  await phone.setOnline(true);

  expect(phone.listBodies('POST /sos')).toEqual([]);
});

it('uploads a timer that was extended while queued with its new timeout', async () => {
  await phone.setOnline(false);
  startTimer();
  await advanceTime();

  extendCheckIn(phone.session, getTimer()!, 600);
  await phone.setOnline(true);

  expect(phone.listBodies('POST /check-ins')).toMatchObject([{timeoutS: 1500}]);
});

it('reminds the user 2 min before the deadline', async () => {
  const {notifications} = phone.services;
  startTimer();

  await advanceTime(13 * 60_000 - 1);
  expect(notifications.displayed).toEqual([]);
  await advanceTime(1);

  expect(notifications.displayed).toMatchObject([
    {
      body: 'Check in by 12:15 PM, or your SOS contacts will be alerted.',
      action: 'confirmCheckIn',
    },
  ]);
});

it('removes the reminder when the timer is extended', async () => {
  startTimer();
  await advanceTime(14 * 60_000);

  extendCheckIn(phone.session, getTimer()!, 900);
  await advanceTime();

  expect(phone.services.notifications.displayed).toEqual([]);
});

it('confirms a timer on arrival Home, also after a restart', async () => {
  const id = startTimer();
  phone.services.geolocation.setPosition(ROADSIDE);
  phone.services.geolocation.setPosition(null);
  await phone.restart();

  phone.services.geolocation.setPosition(HOME);
  await advanceTime();

  expect(phone.listBodies(`POST /check-ins/${id}/confirm`)).toHaveLength(1);
});

it('keeps a timer running that has not left Home, despite a coarse fix', () => {
  startTimer();

  phone.services.geolocation.setPosition({...ROADSIDE, accuracyM: 3000});
  phone.services.geolocation.setPosition(HOME);

  expect(getTimer()).not.toBeNull();
});

it('does not take a coarse fix for an arrival', () => {
  startTimer();

  phone.services.geolocation.setPosition(ROADSIDE);
  phone.services.geolocation.setPosition({...HOME, accuracyM: 800});

  expect(getTimer()).not.toBeNull();
});

it('shows a timer that another device started', async () => {
  await receiveCheckIns([
    {
      id: SOS_ID,
      kind: 'timer',
      note: '',
      state: 'pending',
      startedAt: START_TIME,
      deadlineAt: '2026-06-10T16:30:00Z',
    },
  ]);

  expect(getTimer()?.deadlineMs).toBe(Date.parse('2026-06-10T16:30:00Z'));
});

it('drops a timer that another device confirmed', async () => {
  startTimer();
  await advanceTime();

  await receiveCheckIns([]);

  expect(getTimer()).toBeNull();
});

it('keeps a timer that the server has not accepted yet', async () => {
  phone.api.refuse('POST /check-ins', 503);
  startTimer();

  await receiveCheckIns([]);

  expect(getTimer()).not.toBeNull();
});
