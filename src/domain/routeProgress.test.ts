import {
  createCarFix,
  createTestRoute,
  encodePoints,
  getPoint,
} from '@dev/testing/routeFixtures';

import {
  computeElapsedS,
  createTrack,
  listRemainingSegments,
  locateOnTrack,
} from './routeProgress';

const route = createTestRoute();
const track = createTrack(route);

it('measures the distance along the route, ignoring a sideways error', () => {
  const position = locateOnTrack(
    track,
    createCarFix(300, 1020, {heading: 90}),
    1290,
  );

  expect(position.traveledM).toBeCloseTo(1300, -1);
  expect(position.isOffRoute).toBe(false);
});

it('finds the car far ahead after a gap in the fixes', () => {
  expect(
    locateOnTrack(track, createCarFix(800, 1000, {heading: 90}), 0).traveledM,
  ).toBeCloseTo(1800, -1);
});

it.each([
  ['60 m from the road', createCarFix(60, 500), true],
  [
    '60 m from the road at 50 m accuracy',
    createCarFix(60, 500, {accuracyM: 50}),
    false,
  ],
  ['driving against the route', createCarFix(0, 500, {heading: 180}), true],
  [
    'stopped with a reversed heading',
    createCarFix(0, 500, {heading: 180, speedMps: 0}),
    false,
  ],
])('decides whether a car %s is off route', (_, fix, expected) => {
  expect(locateOnTrack(track, fix, 500).isOffRoute).toBe(expected);
});

it('arrives within 30 m of the end', () => {
  expect(
    locateOnTrack(track, createCarFix(960, 1000, {heading: 90}), 1950)
      .hasArrived,
  ).toBe(false);
  expect(
    locateOnTrack(track, createCarFix(975, 1000, {heading: 90}), 1960)
      .hasArrived,
  ).toBe(true);
});

it('arrives when approaching from the other side', () => {
  const fix = createCarFix(1010, 1000, {heading: 270});

  expect(locateOnTrack(track, fix, 500).hasArrived).toBe(true);
});

it('does not arrive while passing the destination across a median', () => {
  const polyline = encodePoints(
    getPoint(0, 0),
    getPoint(0, 500),
    getPoint(-15, 500),
    getPoint(-15, 200),
  );
  const returningTrack = createTrack({...route, polyline, distanceM: 815});

  const position = locateOnTrack(
    returningTrack,
    createCarFix(-12, 205, {speedMps: 0}),
    200,
  );

  expect(position.hasArrived).toBe(false);
});

it('interpolates the planned time within the current step', () => {
  expect(
    [0, 500, 1500, 2000].map(traveledM => computeElapsedS(route, traveledM)),
  ).toEqual([0, 50, 200, 300]);
});

it('drops the segments that lie behind', () => {
  expect(
    listRemainingSegments(route, 1200).map(segment => segment.streetName),
  ).toEqual(['Oak St']);
});
