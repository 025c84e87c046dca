import {
  createCarFix,
  createRoutingPhone,
  moveCar,
  startTestTrip,
} from '@dev/testing/routeFixtures';
import type {TestPhone} from '@dev/testing/TestPhone';

import {setPaused} from '@/background/location/pause';

import {startTrip} from './tripActions';

async function startPausedTrip() {
  const phone = createRoutingPhone();
  await phone.start();
  setPaused(phone.session, true);
  await startTrip(phone.session, {kind: 'fastest'});
  return phone;
}

async function countReplansAfterDeviation(phone: TestPhone) {
  await moveCar(phone, createCarFix(0, 1100), 3000);
  return phone.api.listRequests('PUT /trips/{id}/route').length;
}

it('sends no position after a pause during the trip', async () => {
  const phone = await startTestTrip();

  setPaused(phone.session, true);

  expect(await countReplansAfterDeviation(phone)).toBe(0);
});

it('replans a trip that the user started while paused', async () => {
  const phone = await startPausedTrip();

  expect(await countReplansAfterDeviation(phone)).toBe(1);
});

it('keeps that consent across a restart', async () => {
  const phone = await startPausedTrip();

  await phone.restart();

  expect(await countReplansAfterDeviation(phone)).toBe(1);
});

it('does not carry that consent over to a later pause', async () => {
  const phone = await startPausedTrip();

  setPaused(phone.session, false);
  setPaused(phone.session, true);

  expect(await countReplansAfterDeviation(phone)).toBe(0);
});
