import type {HikeFields, HikePoint} from '@/api/generated';
import {computeDistanceM} from '@/domain/geo';

// Points on each side in the running median of the altitude.
const MIN_WINDOW_RADIUS = 3;
const MAX_WINDOW_RADIUS = 20;
const WINDOW_RADIUS_PER_NOISE_M = 10;
// GPS altitude drifts by several meters on level ground.
const MIN_CLIMB_M = 10;

/** A gap counts as a straight line, so both values are lower bounds. */
export function measureTrack(
  points: HikePoint[],
): Pick<HikeFields, 'distanceM' | 'elevationGainM'> {
  const distanceM = points.reduce(
    (sumM, point, index) =>
      sumM + computeDistanceM(points[index - 1] ?? point, point),
    0,
  );
  return {distanceM, elevationGainM: computeGainM(smoothAltitudes(points))};
}

/** Returns a running median of the known altitudes. A noisier receiver gets a wider window. */
export function smoothAltitudes(points: HikePoint[]): number[] {
  const altitudesM = points.flatMap(point => point.altitudeM ?? []);
  const radius = Math.min(
    MIN_WINDOW_RADIUS +
      Math.floor(estimateNoiseM(altitudesM) * WINDOW_RADIUS_PER_NOISE_M),
    MAX_WINDOW_RADIUS,
  );
  return altitudesM.map((_, index) =>
    computeMedian(
      altitudesM.slice(Math.max(0, index - radius), index + radius + 1),
    ),
  );
}

// On a real slope an altitude lies near the mean of its neighbors.
function estimateNoiseM(altitudesM: number[]): number {
  return computeMedian(
    altitudesM.map((altitudeM, index) => {
      const previousM = altitudesM[index - 1] ?? altitudeM;
      const nextM = altitudesM[index + 1] ?? altitudeM;
      return Math.abs(altitudeM - (previousM + nextM) / 2);
    }),
  );
}

/** Sorts `values` in place. Returns 0 if there are none. */
function computeMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

// A climb starts MIN_CLIMB_M above a low point and ends as far below its summit. It counts in full.
function computeGainM([firstM, ...altitudesM]: number[]): number | null {
  if (firstM === undefined) {
    return null;
  }
  let gainM = 0;
  let extremeM = firstM;
  let isClimbing = false;
  for (const altitudeM of altitudesM) {
    const changeM = altitudeM - extremeM;
    const isSameDirection: boolean = isClimbing ? changeM > 0 : changeM < 0;
    if (isSameDirection || Math.abs(changeM) >= MIN_CLIMB_M) {
      gainM += Math.max(0, changeM);
      extremeM = altitudeM;
      isClimbing = changeM > 0;
    }
  }
  return gainM;
}
