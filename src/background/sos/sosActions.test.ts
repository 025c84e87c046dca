import {DANA_ID, LEO_ID, START_TIME} from '@dev/testing/fixtures';
import {
  createTestSosEvent,
  ROADSIDE,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import type {Ping, SosRequest} from '@/api/generated';
import {ownSosAtom} from '@/atoms/sos';
import {PING_QUEUE} from '@/background/location/reporter';

import {startSos} from './sosActions';
import {stopSos} from './stopSos';

let phone: SosTestPhone;

const getDelivery = () => phone.session.store.get(ownSosAtom)?.delivery;
const listSosIds = () =>
  phone.listBodies('POST /sos').map(body => (body as SosRequest).id);

beforeEach(async () => {
  phone = new SosTestPhone();
  await phone.start();
});

it('sends the current position', async () => {
  await phone.setSpeed(0);

  startSos(phone.session);
  await advanceTime();

  expect(phone.listBodies('POST /sos')).toMatchObject([
    {type: 'sos', ...ROADSIDE},
  ]);
  expect(getDelivery()).toBe('sent');
});

it('does not present an old fix as the position of the SOS', async () => {
  await phone.setSpeed(0);
  phone.services.geolocation.setPosition(null);
  await advanceTime(61_000);

  startSos(phone.session);
  await advanceTime();

  expect(phone.listBodies('POST /sos')[0]).not.toHaveProperty('lat');
});

it('repeats the same ID after a lost response', async () => {
  phone.api.dropResponse('POST /sos');

  startSos(phone.session);
  await advanceTime(5000);

  expect(listSosIds().length).toBeGreaterThan(1);
  expect(new Set(listSosIds()).size).toBe(1);
});

it('delivers an offline SOS after a restart, with its original time', async () => {
  await phone.setOnline(false);
  startSos(phone.session);
  await phone.restart();
  await advanceTime(60_000);
  expect(getDelivery()).toBe('queued');

  await phone.setOnline(true);

  expect(phone.listBodies('POST /sos')).toMatchObject([
    {startedAt: '2026-06-10T16:00:00.000Z', sentAt: '2026-06-10T16:01:00.000Z'},
  ]);
});

it('keeps a sent SOS active through an immediate offline restart', async () => {
  startSos(phone.session);
  await advanceTime();

  await phone.setOnline(false);
  await phone.restart();

  expect(getDelivery()).toBe('sent');
});

it('sends an SOS before 10,000 queued pings, and then the newest ping', async () => {
  await phone.setOnline(false);
  const pingQueue = phone.session.outbox.getQueue(PING_QUEUE);
  for (let index = 1; index <= 10_000; index++) {
    const at = new Date(index * 1000).toISOString();
    pingQueue.enqueue({...ROADSIDE, accuracyM: 5, speedMps: 0, battery: 9, at});
  }
  startSos(phone.session);
  await advanceTime();
  expect(pingQueue.getItems()).toHaveLength(3000);

  await phone.setOnline(true);

  const [first, second] = phone.api.listRequests('POST /{resource}');
  expect(first?.route).toBe('POST /sos');
  expect((second?.body as {pings: Ping[]}).pings[0]?.at).toBe(
    '1970-01-01T02:46:40.000Z',
  );
});

it.each([401, 408, 429, 500, 503])(
  'keeps an SOS queued after status %d',
  async status => {
    phone.api.refuse('POST /sos', status);

    startSos(phone.session);
    await advanceTime(10_000);

    expect(getDelivery()).toBe('queued');
  },
);

it('delivers an SOS after the user signs in again', async () => {
  phone.api.refuse('POST /sos', 401, {code: 'invalid_session'});
  startSos(phone.session, {id: SOS_ID});
  await advanceTime();
  phone.api.respond('POST /sos', createTestSosEvent());

  await phone.signIn();

  expect(listSosIds()).toEqual([SOS_ID, SOS_ID]);
});

it('marks a refused SOS as failed', async () => {
  phone.api.refuse('POST /sos', 400);

  startSos(phone.session);
  await advanceTime();

  expect(getDelivery()).toBe('failed');
});

it('never uploads an SOS that was stopped while queued', async () => {
  await phone.setOnline(false);
  startSos(phone.session);
  await advanceTime();

  stopSos(phone.session);
  await phone.setOnline(true);

  expect(listSosIds()).toEqual([]);
  expect(getDelivery()).toBeUndefined();
});

it('withdraws the check-in of a crash SOS that was stopped while queued', async () => {
  await phone.setOnline(false);
  await phone.simulateCrash();
  await advanceTime(60_000);

  stopSos(phone.session);
  await phone.setOnline(true);

  expect(phone.listBodies('POST /check-ins')).toEqual([]);
});

it('stops an SOS whose response was lost', async () => {
  phone.api.dropResponse('POST /sos');
  startSos(phone.session, {id: SOS_ID});
  await advanceTime();

  stopSos(phone.session);
  await advanceTime();

  expect(phone.api.listRequests(`POST /sos/${SOS_ID}/stop`)).toHaveLength(1);
});

it('adopts an SOS that the server raised', async () => {
  await phone.receiveEvent(createTestSosEvent({cause: 'timer'}));

  expect(phone.session.store.get(ownSosAtom)?.event?.userId).toBe(DANA_ID);
});

it('pings every 10 s while paused, after an acknowledgement, until Stop', async () => {
  phone = new SosTestPhone({user: {paused: true}});
  await phone.start();
  await phone.setSpeed(0);
  await phone.receiveEvent(
    createTestSosEvent({
      state: 'acknowledged',
      acks: [{sosId: SOS_ID, contactId: LEO_ID, at: START_TIME}],
    }),
  );

  await advanceTime(35_000);
  stopSos(phone.session);
  await advanceTime(35_000);

  expect(phone.listBodies('POST /pings')).toHaveLength(4);
});
