import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {HikePoint} from '@/api/generated';

import {measureTrack} from './measureTrack';
import {hasAdvanced} from './track';

const TIMED_POINT_PATTERN =
  /<trkpt lat="([^"]+)" lon="([^"]+)">\s*<ele>([^<]+)<\/ele>\s*<time>/g;

/** The recordings state no accuracy, so each fix gets 5 m. */
function measureRecording(fileName: string) {
  const filePath = path.join(process.env.DATA_DIRECTORY!, 'tracks', fileName);
  const matches = readFileSync(filePath, 'utf8').matchAll(TIMED_POINT_PATTERN);
  const points: HikePoint[] = [];
  for (const [, lat, lng, altitudeM] of matches) {
    const position = {lat: Number(lat), lng: Number(lng)};
    if (hasAdvanced({...position, accuracyM: 5}, points.at(-1))) {
      points.push({...position, altitudeM: Number(altitudeM), elapsedS: 0});
    }
  }
  const measurements = measureTrack(points);
  console.log(fileName, measurements);
  return measurements;
}

// The recording covers 6.3 km and rises 264 m from its start to its one summit.
it('keeps the distance and climb of a mountain hike', () => {
  const {distanceM, elevationGainM} = measureRecording(
    'hike-korita-zbevnica.gpx',
  );

  expect(distanceM / 6300).toBeCloseTo(1, 1);
  expect(Math.abs(elevationGainM! / 264 - 1)).toBeLessThan(0.1);
});

// The recording covers 4.0 km of lowland, but the rises between its raw altitudes sum to 1,000 m.
it('removes most of the false climb from a walk with poor altitudes', () => {
  const {distanceM, elevationGainM} = measureRecording('walk-new-jersey.gpx');

  expect(distanceM / 4000).toBeCloseTo(1, 1);
  expect(elevationGainM).toBeLessThan(150);
});
