import {HOME, LEO_ID, MAYA_ID, START_TIME} from '@dev/testing/fixtures';
import {createIncomingSosEvent, SosTestPhone} from '@dev/testing/sosFixtures';
import {createFeedStatus} from '@dev/testing/stormFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import type {MapMember, ScoreResult} from '@/api/generated';

import {setPaused} from '../location/pause';

const START_MS = Date.parse(START_TIME);
const MAYA_AT_HOME: MapMember = {
  userId: MAYA_ID,
  status: 'home',
  ...HOME,
  at: START_TIME,
  address: '12 Elm St',
};

async function startPhone(score: Partial<ScoreResult> = {}) {
  const phone = new SosTestPhone();
  phone.api.respond('GET /circle/map', {
    members: [MAYA_AT_HOME, {userId: LEO_ID, status: 'paused'}],
  });
  phone.api.respond('GET /score', {
    ...HOME,
    at: START_TIME,
    score: 3,
    alerts: [],
    alertFeed: createFeedStatus(),
    ...score,
  });
  phone.services.appState.setForeground(false);
  phone.services.geolocation.setPosition(HOME);
  await phone.start();
  await advanceTime(1000);
  return phone;
}

function findRow({services}: SosTestPhone, title: string) {
  return services.companion.snapshot?.rows.find(row => row.title === title);
}

function listRows({services}: SosTestPhone) {
  return services.companion.snapshot?.rows.map(
    ({title, status}) => `${title}: ${status}`,
  );
}

it('lists the score and each other member, with no screen mounted', async () => {
  const phone = await startPhone();

  expect(listRows(phone)).toEqual([
    'Worry Score: 3 of 10 · Low',
    'Maya: Home',
    'Leo: Paused',
  ]);
});

it('holds no coordinate or address', async () => {
  const phone = await startPhone();

  expect(JSON.stringify(phone.services.companion.snapshot)).not.toMatch(
    /38\.9|77\.03|Elm/,
  );
});

it('tells the widget when a row becomes stale', async () => {
  const phone = await startPhone();

  expect(findRow(phone, 'Maya')?.freshness).toEqual({
    atMs: START_MS,
    staleAtMs: START_MS + 900_000,
    staleStatus: 'Last seen at home',
  });
});

it('drops the status of a member who turns the grant off', async () => {
  const phone = await startPhone();
  phone.api.respond('GET /circle/map', {members: []});

  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'circleMap'},
  });

  expect(findRow(phone, 'Maya')).toMatchObject({
    status: 'Not sharing with you',
    freshness: null,
  });
});

it('reloads the widget at once for a new status', async () => {
  const phone = await startPhone();
  phone.services.companion.widgetReloadCount = 0;

  await phone.receiveFrame({
    type: 'ping:update',
    data: {...MAYA_AT_HOME, status: 'driving'},
  });

  expect(findRow(phone, 'Maya')?.status).toBe('Driving');
  expect(phone.services.companion.widgetReloadCount).toBe(1);
});

it('publishes a newer time within a minute, without a reload', async () => {
  const phone = await startPhone();
  phone.services.companion.widgetReloadCount = 0;

  await phone.receiveFrame({
    type: 'ping:update',
    data: {...MAYA_AT_HOME, at: '2026-06-10T16:00:01Z'},
  });
  await advanceTime(60_000);

  expect(findRow(phone, 'Maya')?.freshness?.atMs).toBe(START_MS + 1000);
  expect(phone.services.companion.widgetReloadCount).toBe(0);
});

it('marks a member who has an open SOS', async () => {
  const phone = await startPhone();

  await phone.receiveEvent(createIncomingSosEvent());

  expect(findRow(phone, 'Maya')).toMatchObject({
    status: 'Needs help',
    isAlert: true,
  });
});

it('does not show missing crime data as a low score', async () => {
  const phone = await startPhone({score: null});

  expect(findRow(phone, 'Worry Score')?.status).toBe('No crime data here');
});

it('does not call the score low while alerts may be missing', async () => {
  const phone = await startPhone({
    alertFeed: createFeedStatus({isIncomplete: true}),
  });

  expect(findRow(phone, 'Worry Score')?.status).toBe(
    '3 of 10 · Alerts unknown',
  );
});

it('shows a severe warning instead of the score, until it ends', async () => {
  const phone = await startPhone({
    alerts: [
      {
        id: 'a1',
        name: 'Tornado Warning',
        isSevereWarning: true,
        endsAt: '2026-06-10T16:30:00Z',
      },
    ],
  });

  expect(findRow(phone, 'Worry Score')).toMatchObject({
    status: 'Tornado Warning',
    isAlert: true,
    freshness: {staleAtMs: START_MS + 1_800_000},
  });
});

it('shows no score while the user is paused', async () => {
  const phone = await startPhone();

  setPaused(phone.session, true);

  expect(findRow(phone, 'Worry Score')?.status).toBe('Paused');
});

it('invites a solo user to a circle', async () => {
  const phone = new SosTestPhone({circle: null});

  await phone.start();

  expect(listRows(phone)).toEqual([
    'Worry Score: Not available',
    'Family: Create or join a circle',
  ]);
});

it('stays cleared after a sign-out', async () => {
  const phone = await startPhone();

  await phone.runtime?.signOut();
  await advanceTime(120_000);

  expect(phone.services.companion.snapshot).toEqual({
    userId: null,
    rows: [],
    sosStatus: null,
    checkIn: null,
    handledCommandIds: [],
  });
});

it('removes share targets and pending shares on sign-out', async () => {
  const phone = await startPhone();
  const {shareTargets} = phone.services;
  shareTargets.publishTargets([{threadId: 't1', title: 'Maya'}]);
  shareTargets.receiveShare({kind: 'text', text: 'Running late'});

  await phone.runtime?.signOut();

  expect(shareTargets).toMatchObject({targets: [], pendingShares: []});
});
