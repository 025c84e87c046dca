import {createTrailPoint} from '@dev/testing/hikeFixtures';

import {downsampleTrack} from './track';

it.each([
  [0, 0],
  [1, 1],
  [5000, 5000],
  [5001, 2501],
  [9998, 5000],
  [10_000, 3334],
])('downsamples %i points to %i with both ends', (length, expectedLength) => {
  const points = Array.from({length}, (_, index) => createTrailPoint(index));

  const actual = downsampleTrack(points);

  expect(actual).toHaveLength(expectedLength);
  expect([actual[0], actual.at(-1)]).toEqual([points[0], points.at(-1)]);
});
