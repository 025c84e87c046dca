import {computeDistanceM} from '../geo';
import {
  type DeviceTrack,
  groupByDevice,
  PLACE_SEPARATION_M,
  type ScanSample,
} from './sample';

const MIN_SAMPLE_COUNT = 3;

export interface FollowCheckResult {
  sampleCount: number;
  distanceM: number;
  /** False if the walk was too short for any device to qualify. */
  isConclusive: boolean;
  tracks: DeviceTrack[];
}

/** Finds the devices that were in at least three of `samples`, across at least 300 m. */
export function evaluateFollowCheck(samples: ScanSample[]): FollowCheckResult {
  return {
    sampleCount: samples.length,
    distanceM: computeSpanM(samples),
    isConclusive: meetsThresholds(samples),
    tracks: groupByDevice(samples).filter(track =>
      meetsThresholds(track.samples),
    ),
  };
}

function meetsThresholds(samples: ScanSample[]): boolean {
  return (
    samples.length >= MIN_SAMPLE_COUNT &&
    computeSpanM(samples) >= PLACE_SEPARATION_M
  );
}

// The farthest point counts, not the path: a stationary device stays in range of a walk in circles.
function computeSpanM([first, ...others]: ScanSample[]): number {
  return first
    ? Math.max(0, ...others.map(sample => computeDistanceM(first, sample)))
    : 0;
}
