import {HOME, MAYA_ID, START_TIME} from '@dev/testing/fixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import type {Ping} from '@/api/generated';
import {
  hasPendingCheckInAtom,
  isSosActiveAtom,
  latestFixAtom,
} from '@/atoms/location';

import {setGrant} from './grants';
import {setPaused} from './pause';

const MINUTE_MS = 60_000;
const NEXT_BLOCK = {lat: 38.902, lng: -77.03};

async function startPhone({speedMps = 0, paused = false} = {}) {
  const phone = new TestPhone({user: {paused}});
  phone.api.respond('POST /pings', {rejected: []});
  phone.api.respond('PUT /grants');
  phone.api.respond('PUT /me/pause', ({body}: {body: object}) => {
    phone.api.respond('GET /me', {...phone.user, ...body});
  });
  phone.services.geolocation.position = {...HOME, speedMps};
  await phone.start();
  return phone;
}

function listPings(phone: TestPhone): Ping[] {
  return phone.api
    .listRequests('POST /pings')
    .flatMap(({body}) => (body as {pings: Ping[]}).pings);
}

function listPingOffsetsS(phone: TestPhone): number[] {
  return listPings(phone).map(({at}) =>
    Math.round((Date.parse(at) - Date.parse(START_TIME)) / 1000),
  );
}

describe('ping interval', () => {
  it('is 10 min while stationary', async () => {
    const phone = await startPhone();

    await advanceTime(21 * MINUTE_MS);

    expect(listPingOffsetsS(phone)).toEqual([0, 600, 1200]);
  });

  it('is 60 s while moving', async () => {
    const phone = await startPhone();

    phone.services.geolocation.setPosition(NEXT_BLOCK);
    await advanceTime(150_000);

    expect(listPingOffsetsS(phone)).toEqual([0, 60, 120]);
  });

  it('is 10 s while driving', async () => {
    const phone = await startPhone({speedMps: 12});

    await advanceTime(35_000);

    expect(listPings(phone)).toHaveLength(4);
  });

  it('is 10 s during an SOS, despite a pause', async () => {
    const phone = await startPhone({paused: true});

    phone.session.store.set(isSosActiveAtom, true);
    await advanceTime(35_000);

    expect(listPingOffsetsS(phone)).toEqual([0, 10, 20, 30]);
  });
});

describe('pause', () => {
  it('stops pings but not fixes', async () => {
    const phone = await startPhone();

    setPaused(phone.session, true);
    phone.services.geolocation.setPosition(NEXT_BLOCK);
    await advanceTime(11 * MINUTE_MS);

    expect(listPingOffsetsS(phone)).toEqual([0]);
    expect(phone.session.store.get(latestFixAtom)).toMatchObject(NEXT_BLOCK);
  });

  it('set offline drops the backlog and survives a restart', async () => {
    const phone = await startPhone({speedMps: 12});
    await phone.setOnline(false);
    await advanceTime(MINUTE_MS);

    setPaused(phone.session, true);
    await phone.restart();
    await advanceTime(MINUTE_MS);
    await phone.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(listPingOffsetsS(phone)).toEqual([0]);
    expect(phone.api.listRequests('PUT /me/pause')).toMatchObject([
      {body: {paused: true}},
    ]);
  });

  it('set on another phone stops this one', async () => {
    const phone = await startPhone({speedMps: 12});

    phone.api.respond('GET /me', {...phone.user, paused: true});
    await phone.receiveFrame({type: 'resync'});
    await advanceTime(MINUTE_MS);

    expect(listPingOffsetsS(phone)).toEqual([0]);
  });

  it('does not stop the pings of a pending check-in', async () => {
    const phone = await startPhone({paused: true});

    phone.session.store.set(hasPendingCheckInAtom, true);
    await advanceTime();

    expect(listPingOffsetsS(phone)).toEqual([0]);
  });

  it('ends with an immediate ping', async () => {
    const phone = await startPhone();
    setPaused(phone.session, true);
    await advanceTime(MINUTE_MS);

    setPaused(phone.session, false);
    await advanceTime();

    expect(listPingOffsetsS(phone)).toEqual([0, 60]);
  });

  it('ends without revealing a position from during it', async () => {
    const phone = await startPhone({paused: true});
    phone.services.geolocation.setPosition(null);
    await advanceTime(2 * MINUTE_MS);

    setPaused(phone.session, false);
    await advanceTime();

    expect(listPings(phone)).toEqual([]);
  });
});

it('sends an unknown speed as -1', async () => {
  const phone = await startPhone();

  phone.services.geolocation.setPosition({...HOME, speedMps: null});
  await advanceTime(10 * MINUTE_MS);

  expect(listPings(phone).map(ping => ping.speedMps)).toEqual([0, -1]);
});

it('does not repeat the last position after the signal is lost', async () => {
  const phone = await startPhone();

  phone.services.geolocation.setPosition(null);
  await advanceTime(21 * MINUTE_MS);

  expect(listPingOffsetsS(phone)).toEqual([0]);
});

it('sends the newest queued ping first', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await advanceTime(21 * MINUTE_MS);

  await phone.setOnline(true);

  expect(listPingOffsetsS(phone)).toEqual([0, 1200, 600]);
});

it('holds pings until a withdrawn grant reaches the server', async () => {
  const phone = await startPhone({speedMps: 12});
  phone.api.refuse('PUT /grants', 500);

  setGrant(phone.session, {toUserId: MAYA_ID, enabled: false});
  await advanceTime(MINUTE_MS);

  expect(listPingOffsetsS(phone)).toEqual([0]);
});
