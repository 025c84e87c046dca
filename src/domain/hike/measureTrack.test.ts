import {createTrailPoint} from '@dev/testing/hikeFixtures';

import {measureTrack} from './measureTrack';

function measureGainM(altitudesM: (number | null)[]) {
  return measureTrack(
    altitudesM.map((altitudeM, index) =>
      createTrailPoint(index * 12, altitudeM),
    ),
  ).elevationGainM;
}

const createPlateaus = (...altitudesM: (number | null)[]) =>
  altitudesM.flatMap(altitudeM => Array<number | null>(10).fill(altitudeM));

it('sums the distances between points', () => {
  const points = [0, 100, 40].map(northM => createTrailPoint(northM));

  expect(measureTrack(points).distanceM).toBeCloseTo(160, 0);
});

it('counts each climb and no descent', () => {
  expect(measureGainM(createPlateaus(100, 150, 120, 200, 100))).toBe(130);
});

it('counts a gradual climb in full', () => {
  expect(measureGainM(createPlateaus(100, 104, 108, 112, 116))).toBe(16);
});

it('ignores altitude drift on level ground', () => {
  expect(measureGainM(createPlateaus(100, 108, 101, 109, 100, 107))).toBe(0);
});

it('ignores an altitude spike', () => {
  const level = createPlateaus(100);

  expect(measureGainM([...level, 400, ...level])).toBe(0);
});

it('does not take a missing altitude for sea level', () => {
  expect(measureGainM(createPlateaus(900, null, 920))).toBe(20);
});

it('reports an unknown gain without altitudes', () => {
  expect(measureGainM([null, null])).toBeNull();
});
