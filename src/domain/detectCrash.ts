import type {AccelerationSample} from '@/services/sensors';

import {DRIVING_SPEED_MPS} from './geo';

const SPIKE_THRESHOLD_G = 4;
/** GPS can report the stop before the spike arrives, so the speed is the maximum of this window. */
export const SPEED_WINDOW_MS = 10_000;
const FREE_FALL_THRESHOLD_G = 0.3;
const MIN_FREE_FALL_MS = 150;
// A recorded drop rises from free fall to the spike within 20 ms.
const MAX_LANDING_MS = 100;
const CONTINUED_DRIVING_MS = 30_000;
const MAX_SPEED_GAP_MS = 5000;

/** A measured speed. A fix whose speed is unknown yields none. */
export interface SpeedReading {
  speedMps: number;
  timestampMs: number;
}

export interface Impact {
  atMs: number;
  /** The phone fell just before the spike. */
  isDrop: boolean;
}

/** Returns the impact, if the last of `samples` is a spike at driving speed. */
export function detectCrash(
  samples: AccelerationSample[],
  speeds: SpeedReading[],
  nowMs: number,
): Impact | null {
  const spike = samples.at(-1);
  if (!spike || !(computeMagnitudeG(spike) > SPIKE_THRESHOLD_G)) {
    return null;
  }
  const isDriving = speeds.some(
    ({speedMps, timestampMs}) =>
      speedMps > DRIVING_SPEED_MPS && nowMs - timestampMs <= SPEED_WINDOW_MS,
  );
  return isDriving
    ? {atMs: nowMs, isDrop: hasFreeFallBefore(samples, spike.timestampMs)}
    : null;
}

/** Whether the phone was dropped and `speeds` show 30 s of uninterrupted driving since. */
export function isDroppedPhone(
  impact: Impact,
  speeds: SpeedReading[],
): boolean {
  let drivingUntilMs = impact.atMs;
  for (const {speedMps, timestampMs} of speeds) {
    if (timestampMs < impact.atMs) {
      continue;
    }
    if (
      speedMps <= DRIVING_SPEED_MPS ||
      timestampMs - drivingUntilMs > MAX_SPEED_GAP_MS
    ) {
      break;
    }
    drivingUntilMs = timestampMs;
  }
  return impact.isDrop && drivingUntilMs - impact.atMs >= CONTINUED_DRIVING_MS;
}

function hasFreeFallBefore(
  samples: AccelerationSample[],
  spikeAtMs: number,
): boolean {
  let fallStartMs = Infinity;
  return samples.some(sample => {
    const isFalling = computeMagnitudeG(sample) < FREE_FALL_THRESHOLD_G;
    fallStartMs = isFalling
      ? Math.min(fallStartMs, sample.timestampMs)
      : Infinity;
    return (
      sample.timestampMs - fallStartMs >= MIN_FREE_FALL_MS &&
      spikeAtMs - sample.timestampMs <= MAX_LANDING_MS
    );
  });
}

function computeMagnitudeG({x, y, z}: AccelerationSample): number {
  return Math.hypot(x, y, z);
}
