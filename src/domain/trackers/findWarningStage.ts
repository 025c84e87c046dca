import type {User} from '@/api/generated';

import {computeDistanceM, getHome, isAtHome} from '../geo';
import {HOME_APPROACH_M, isFollowing} from './findSuspectTrackers';
import {PROBED_KINDS} from './identifyDevice';
import type {DeviceTrack} from './sample';

// Phones and earbuds change their address every 15 min, so each would warn anew on every drive.
// So does a tag near its owner, which a probe cannot tell from a separated one.
const AMBIGUOUS_KINDS = ['unknown', ...Object.values(PROBED_KINDS)];
const MIN_AMBIGUOUS_DURATION_MS = 30 * 60_000;

export type WarningStage = 'following' | 'nearHome' | 'home';

/** Returns the warning that the device's latest sighting calls for, if any. */
export function findWarningStage(
  track: DeviceTrack,
  user: User,
): WarningStage | null {
  const {device, samples, firstSample, lastSample} = track;
  const home = getHome(user);
  const isShortLived =
    AMBIGUOUS_KINDS.includes(device.kind) &&
    lastSample.atMs - firstSample.atMs < MIN_AMBIGUOUS_DURATION_MS;
  if (device.isOwnerNearby || isShortLived || !isFollowing(track, home)) {
    return null;
  }
  if (!home) {
    return 'following';
  }
  const previousSample = samples.at(-2) ?? lastSample;
  if (isAtHome(user, lastSample)) {
    return 'home';
  }
  const distanceM = computeDistanceM(home, lastSample);
  const isApproaching =
    distanceM <= HOME_APPROACH_M &&
    distanceM < computeDistanceM(home, previousSample);
  return isApproaching ? 'nearHome' : 'following';
}
