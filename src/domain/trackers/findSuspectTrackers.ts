import type {Coordinate} from '@/api/generated';

import {
  createDistanceFunction,
  type DeviceTrack,
  type DistanceFunction,
  groupByDevice,
  PLACE_SEPARATION_M,
  type ScanSample,
} from './sample';

const HOUR_MS = 60 * 60_000;
export const MIN_PLACE_COUNT = 3;
const STAY_RADIUS_M = 100;
const FOLLOWING_WINDOW_MS = 2 * HOUR_MS;
export const HOME_WINDOW_MS = 24 * HOUR_MS;
/** The Home rule applies from here on, while the address is still unexposed. */
export const HOME_APPROACH_M = 1000;

/** Returns the devices that have followed the user at any time, most recently seen first. */
export function findSuspectTrackers(
  samples: readonly ScanSample[],
  home: Coordinate | null,
): DeviceTrack[] {
  return groupByDevice(samples)
    .filter(track => hasFollowed(track, home))
    .sort((a, b) => b.lastSample.atMs - a.lastSample.atMs);
}

/** Whether the device meets the rule at its latest sighting. */
export function isFollowing(track: DeviceTrack, home: Coordinate | null) {
  const measureM = createDistanceFunction(track.lastSample);
  const sightings = collapseStays(track, measureM);
  return isThirdPlace(sightings, sightings.length - 1, home, measureM);
}

function hasFollowed(track: DeviceTrack, home: Coordinate | null): boolean {
  if (track.samples.length < MIN_PLACE_COUNT) {
    return false;
  }
  const measureM = createDistanceFunction(track.lastSample);
  return collapseStays(track, measureM).some((_, index, sightings) =>
    isThirdPlace(sightings, index, home, measureM),
  );
}

// Keeps the first and last sighting of each stay, so that a day at a desk is not searched quadratically.
function collapseStays(
  {samples, firstSample}: DeviceTrack,
  measureM: DistanceFunction,
): ScanSample[] {
  let stayStart = firstSample;
  return samples.filter((sample, index) => {
    const next = samples[index + 1];
    if (next && measureM(stayStart, next) <= STAY_RADIUS_M) {
      return sample === stayStart;
    }
    stayStart = next ?? sample;
    return true;
  });
}

// The two other places must lie within the preceding 2 h or, near Home, 24 h.
function isThirdPlace(
  sightings: ScanSample[],
  index: number,
  home: Coordinate | null,
  measureM: DistanceFunction,
): boolean {
  const current = sightings[index];
  if (!current) {
    return false;
  }
  const isNearHome = home && measureM(current, home) <= HOME_APPROACH_M;
  const windowMs = isNearHome ? HOME_WINDOW_MS : FOLLOWING_WINDOW_MS;
  const places = [current];

  for (let offset = 1; places.length < MIN_PLACE_COUNT; offset++) {
    const earlier = sightings[index - offset];
    if (!earlier || current.atMs - earlier.atMs > windowMs) {
      return false;
    }
    if (places.every(place => measureM(place, earlier) > PLACE_SEPARATION_M)) {
      places.push(earlier);
    }
  }
  return true;
}
