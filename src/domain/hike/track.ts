import type {HikePoint} from '@/api/generated';
import {computeDistanceM} from '@/domain/geo';
import type {Fix} from '@/services/location';

/** The contract's limits. The duration also bounds a check-in. */
export const MAX_HIKE_DURATION_S = 7 * 24 * 3600;
const MAX_POINT_COUNT = 5000;

const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 60_000;
const MAX_SPEED_MPS = 12;
const MIN_STEP_M = 10;
// Twice the longest step of an uninterrupted recording.
const MIN_GAP_M = 4 * MAX_ACCURACY_M;

export function isUsableFix(fix: Fix | null, nowMs: number): fix is Fix {
  return (
    fix !== null &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    nowMs - fix.timestampMs <= MAX_FIX_AGE_MS
  );
}

/** An outlier, or the first fix after a loss of signal, has no predecessor that agrees with it. */
export function isConfirmedFix(fix: Fix, previousFix: Fix | null): boolean {
  if (!isUsableFix(previousFix, fix.timestampMs)) {
    return false;
  }
  const intervalS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  const toleranceM = fix.accuracyM + MAX_SPEED_MPS * intervalS;
  return computeDistanceM(previousFix, fix) <= toleranceM;
}

/** A step within the error of two fixes could be jitter, which would add distance during a rest. */
export function hasAdvanced(
  fix: Pick<Fix, 'lat' | 'lng' | 'accuracyM'>,
  lastPoint?: HikePoint,
): boolean {
  const minStepM = Math.max(MIN_STEP_M, 2 * fix.accuracyM);
  return !lastPoint || computeDistanceM(lastPoint, fix) > minStepM;
}

/** Returns the parts between which the signal was lost. */
export function splitTrack(points: HikePoint[]): HikePoint[][] {
  const segments: HikePoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || computeDistanceM(previous, point) >= MIN_GAP_M) {
      segments.push([]);
    }
    segments.at(-1)?.push(point);
  });
  return segments;
}

/** Returns evenly spaced points within the contract's limit, both ends included. */
export function downsampleTrack(points: HikePoint[]): HikePoint[] {
  const lastIndex = points.length - 1;
  const stride = Math.ceil(lastIndex / (MAX_POINT_COUNT - 1));
  return points.filter(
    (_, index) => index === lastIndex || index % stride === 0,
  );
}
