import {
  createCarFix,
  createTestTrip,
  getPoint,
  moveCar,
  startTestTrip,
} from '@dev/testing/routeFixtures';
import {advanceTime, type TestPhone} from '@dev/testing/TestPhone';

import {activeTripAtom, isGuidanceMutedAtom} from '@/atoms/trip';

import {endTrip, replanTrip} from './tripActions';

const getTrip = (phone: TestPhone) => phone.session.store.get(activeTripAtom);
const listReplans = (phone: TestPhone) =>
  phone.api.listRequests('PUT /trips/{id}/route').map(request => request.body);
const countEnds = (phone: TestPhone) =>
  phone.api.listRequests('POST /trips/trip-1/end').length;

it('speaks each announcement once, without a screen', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(0, 855), 10_000);
  await moveCar(phone, createCarFix(0, 970), 10_000);

  expect(phone.services.speech.utterances).toEqual([
    'Head north on Main Street',
    'In 500 feet, turn right onto Oak Street',
    'Turn right onto Oak Street',
  ]);
});

it('stays silent while muted', async () => {
  const phone = await startTestTrip();

  phone.session.store.set(isGuidanceMutedAtom, true);
  await moveCar(phone, createCarFix(0, 970));

  expect(phone.services.speech.isSpeaking).toBe(false);
});

it('ignores a single fix off the route', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(90, 500));
  await moveCar(phone, createCarFix(0, 510), 5000);

  expect(listReplans(phone)).toEqual([]);
});

it('ignores fixes that are too coarse to tell streets apart', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(1000, 1000, {accuracyM: 800}), 5000);

  expect(getTrip(phone)?.id).toBe('trip-1');
});

it('replans the same kind of route from the car after it leaves the route', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(0, 1100), 3000);

  const {lat, lng} = getPoint(0, 1100);
  expect(listReplans(phone)).toEqual([
    {kind: 'fastest', originLat: lat, originLng: lng, heading: 0},
  ]);
});

it('replans once for a car that stays parked away from the road', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(200, 500, {speedMps: 0}), 60_000);

  expect(listReplans(phone)).toHaveLength(1);
});

it('refreshes the route every five minutes without repeating the departure', async () => {
  const phone = await startTestTrip();

  await advanceTime(6 * 60_000);

  expect(listReplans(phone)).toHaveLength(1);
  expect(phone.services.speech.utterances).toHaveLength(1);
});

it('refreshes from the route when the fixes drift toward a parallel road', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(35, 0), 6 * 60_000);

  expect(listReplans(phone)).toMatchObject([{originLng: getPoint(0, 0).lng}]);
});

it('keeps the route while offline and replans on reconnection', async () => {
  const phone = await startTestTrip();
  await phone.setOnline(false);

  await moveCar(phone, createCarFix(0, 1100), 30_000);
  expect(getTrip(phone)).toEqual(createTestTrip());

  await phone.setOnline(true);
  await advanceTime(11_000);
  expect(listReplans(phone)).toHaveLength(1);
});

it('resumes guidance after a restart without a network', async () => {
  const phone = await startTestTrip();
  await phone.setOnline(false);

  await phone.restart();
  await moveCar(phone, createCarFix(0, 970));

  expect(phone.services.speech.utterances.at(-1)).toBe(
    'Turn right onto Oak Street',
  );
});

it('ends the trip on arrival', async () => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(990, 1000, {heading: 90}));

  expect(phone.services.speech.utterances.at(-1)).toBe("You've arrived");
  expect(countEnds(phone)).toBe(1);
});

it.each([
  ['keeps the trip after one coarse fix', 0, 0],
  ['ends the trip after three coarse fixes', 3000, 1],
])('%s at the destination', async (_, durationMs, expectedCount) => {
  const phone = await startTestTrip();

  await moveCar(phone, createCarFix(1000, 1000, {accuracyM: 90}), durationMs);

  expect(countEnds(phone)).toBe(expectedCount);
});

it('switches with the last heading while the car waits at a light', async () => {
  const phone = await startTestTrip();
  await moveCar(phone, createCarFix(200, 1000, {heading: 90}));
  const stoppedFix = createCarFix(210, 1000, {speedMps: 0, heading: null});
  await moveCar(phone, stoppedFix);

  await replanTrip(phone.session, stoppedFix, 'safest');

  expect(listReplans(phone)).toMatchObject([{heading: 90}]);
});

it('delivers an offline end on reconnection', async () => {
  const phone = await startTestTrip();
  await phone.setOnline(false);

  endTrip(phone.session);
  await phone.setOnline(true);
  await advanceTime(5000);

  expect(countEnds(phone)).toBe(1);
});

it('ends a trip on which the car has not moved for an hour', async () => {
  const phone = await startTestTrip();

  jest.setSystemTime(Date.now() + 61 * 60_000);
  await phone.restart();

  expect(getTrip(phone)).toBeNull();
});

it('drops a trip that another phone has ended', async () => {
  const phone = await startTestTrip();
  phone.api.refuse('PUT /trips/{id}/route', 409, {code: 'trip_ended'});

  await moveCar(phone, createCarFix(0, 1100), 3000);

  expect(getTrip(phone)).toBeNull();
});

it('keeps a switch that overlaps an automatic replan', async () => {
  const phone = await startTestTrip();

  await Promise.all([
    replanTrip(phone.session, getPoint(0, 0), 'safest'),
    replanTrip(phone.session, getPoint(0, 0)),
  ]);

  expect(getTrip(phone)?.activeRouteId).toBe('safest');
});

it('discards a replan that completes after the trip has ended', async () => {
  const phone = await startTestTrip();
  phone.api.respond('PUT /trips/{id}/route', () => {
    endTrip(phone.session);
    return createTestTrip();
  });

  await replanTrip(phone.session, getPoint(0, 0));

  expect(getTrip(phone)).toBeNull();
});
