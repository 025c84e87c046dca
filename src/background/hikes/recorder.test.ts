import {HikeTestPhone} from '@dev/testing/hikeFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import type {Hike} from '@/api/generated';

import {finishHike, startHike} from './hikeActions';

let phone: HikeTestPhone;

async function finishAndGetUpload(): Promise<Hike> {
  finishHike(phone.session);
  await advanceTime();
  return phone.listBodies('PUT /hikes/{id}').at(-1) as Hike;
}

async function finishAndGetDistanceM() {
  return Math.round((await finishAndGetUpload()).distanceM);
}

beforeEach(async () => {
  phone = new HikeTestPhone();
  await phone.start();
  startHike(phone.session, 'Ridge', 3600);
  await advanceTime();
});

it('records a walk from its second fix', async () => {
  await phone.walkNorth(0, 64);

  expect(await finishAndGetDistanceM()).toBe(60);
});

it('continues offline after a restart', async () => {
  await phone.setOnline(false);
  await phone.walkNorth(0, 64);

  await phone.restart();
  await phone.walkNorth(68, 124);

  await phone.setOnline(true);
  expect(await finishAndGetDistanceM()).toBe(120);
});

it('bridges a loss of signal with a straight line', async () => {
  await phone.walkNorth(0, 28);

  await advanceTime(10 * 60_000);
  await phone.walkNorth(600, 628);

  expect(await finishAndGetDistanceM()).toBe(624);
});

it('adds no distance for jitter during a rest', async () => {
  for (const northM of [0, 0, 8, -5, 9, 0, -9, 4]) {
    await phone.receiveFix(northM);
  }

  expect(await finishAndGetDistanceM()).toBe(0);
});

it('ignores a wrong first fix and a wrong later one', async () => {
  await phone.receiveFix(3000);
  await phone.walkNorth(0, 28);
  await phone.receiveFix(500);
  await phone.walkNorth(32, 64);

  expect(await finishAndGetDistanceM()).toBe(60);
});

it('ignores coarse fixes', async () => {
  await phone.receiveFix(0, {accuracyM: 800});
  await phone.receiveFix(0, {accuracyM: 800});

  expect((await finishAndGetUpload()).points).toEqual([]);
});

it('requests a fix each second only while recording', async () => {
  const {geolocation} = phone.services;
  expect(geolocation.watchOptions?.intervalMs).toBe(1000);

  finishHike(phone.session);

  expect(geolocation.watchOptions?.intervalMs).toBe(5000);
});

it('starts the next hike with an empty track', async () => {
  await phone.walkNorth(0, 28);
  await finishAndGetUpload();

  startHike(phone.session, '', null);
  await phone.restart();

  expect(await finishAndGetUpload()).toMatchObject({name: '', points: []});
});

it('sends the check-in before a hike that was finished offline', async () => {
  await phone.setOnline(false);
  finishHike(phone.session);
  await phone.restart();

  await phone.setOnline(true);

  const routes = phone.api.requests.map(request => request.route);
  expect(routes.filter(route => /confirm|PUT \/hikes/.test(route))).toEqual([
    expect.stringMatching(/confirm$/),
    expect.stringMatching(/^PUT/),
  ]);
});

it('confirms a missed check-in on finishing', async () => {
  phone.api.respond('GET /check-ins', {checkIns: []});
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'checkIns'},
  });

  await finishAndGetUpload();

  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
});

it('saves a recording after 7 days without reporting the hiker safe', async () => {
  jest.setSystemTime(Date.now() + 8 * 24 * 3600_000);

  await phone.receiveFix(0);

  expect(phone.listBodies('PUT /hikes/{id}')).toMatchObject([
    {durationS: 604_800},
  ]);
  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toEqual([]);
});
