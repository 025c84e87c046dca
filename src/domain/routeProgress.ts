import type {Coordinate, Route} from '@/api/generated';
import type {Fix} from '@/services/location';

import {computeDistanceM} from './geo';
import {decodePolyline} from './polyline';
import {getHeading} from './routes';

/** A less accurate fix cannot tell one street from the next. */
export const MAX_GUIDANCE_ACCURACY_M = 100;
export const ARRIVAL_DISTANCE_M = 30;

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_OFF_ROUTE_DISTANCE_M = 40;
// Where a route passes itself, these favor the part that runs the car's way and that it reaches next.
const WRONG_WAY_PENALTY_M = 30;
const JUMP_PENALTY_PER_M = 0.1;
const MAX_JUMP_PENALTY_M = 25;
// The cosine of 120 degrees, which a car does not exceed in an ordinary turn.
const WRONG_WAY_COSINE = -0.5;

interface TrackLine {
  from: Coordinate;
  to: Coordinate;
  startM: number;
  lengthM: number;
}

/** A route with its decoded geometry. */
export interface Track {
  route: Route;
  points: Coordinate[];
  lines: TrackLine[];
}

export interface TrackPosition {
  /** The point of the route that the car is taken to be at. */
  point: Coordinate;
  traveledM: number;
  isOffRoute: boolean;
  hasArrived: boolean;
}

export function createTrack(route: Route): Track {
  const points = decodePolyline(route.polyline);
  const lines: TrackLine[] = [];
  let totalM = 0;
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const lengthM = computeDistanceM(from, to);
    if (from.lat !== to.lat || from.lng !== to.lng) {
      lines.push({from, to, startM: totalM, lengthM});
      totalM += lengthM;
    }
  });
  // The steps' distances come from the server's unrounded geometry.
  const scale = route.distanceM / totalM;
  return {
    route,
    points,
    lines: lines.map(line => ({
      ...line,
      startM: line.startM * scale,
      lengthM: line.lengthM * scale,
    })),
  };
}

/** Finds the car on `track`, given how far along it was last seen. */
export function locateOnTrack(
  track: Track,
  fix: Fix,
  previousM: number,
): TrackPosition {
  let best = {
    point: {lat: fix.lat, lng: fix.lng},
    traveledM: previousM,
    distanceM: Infinity,
    isWrongWay: false,
  };
  let bestScore = Infinity;
  for (const line of track.lines) {
    const match = projectOntoLine(line, fix);
    const jumpM = Math.abs(match.traveledM - previousM);
    const score =
      match.distanceM +
      (match.isWrongWay ? WRONG_WAY_PENALTY_M : 0) +
      Math.min(jumpM * JUMP_PENALTY_PER_M, MAX_JUMP_PENALTY_M);
    if (score < bestScore) {
      best = match;
      bestScore = score;
    }
  }
  const isNearRoute =
    best.distanceM <= Math.max(MIN_OFF_ROUTE_DISTANCE_M, 2 * fix.accuracyM);
  const remainingM = track.route.distanceM - best.traveledM;
  return {
    point: best.point,
    traveledM: best.traveledM,
    isOffRoute: !isNearRoute || best.isWrongWay,
    hasArrived: isNearRoute && remainingM <= ARRIVAL_DISTANCE_M,
  };
}

function projectOntoLine({from, to, startM, lengthM}: TrackLine, fix: Fix) {
  const metersPerLngDegree =
    METERS_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  const lineX = (to.lng - from.lng) * metersPerLngDegree;
  const lineY = (to.lat - from.lat) * METERS_PER_DEGREE;
  const fixX = (fix.lng - from.lng) * metersPerLngDegree;
  const fixY = (fix.lat - from.lat) * METERS_PER_DEGREE;
  const projection = (fixX * lineX + fixY * lineY) / (lineX ** 2 + lineY ** 2);
  const fraction = Math.min(Math.max(projection, 0), 1);
  const heading = getHeading(fix);
  return {
    point: {
      lat: from.lat + fraction * (to.lat - from.lat),
      lng: from.lng + fraction * (to.lng - from.lng),
    },
    traveledM: startM + fraction * lengthM,
    distanceM: Math.hypot(fixX - fraction * lineX, fixY - fraction * lineY),
    isWrongWay:
      heading !== undefined &&
      Math.cos(heading * RADIANS_PER_DEGREE - Math.atan2(lineX, lineY)) <
        WRONG_WAY_COSINE,
  };
}

/** The steps that lie ahead, which always include the arrival. */
export function listRemainingSteps(route: Route, traveledM: number) {
  return route.steps.filter(
    step => step.startM > traveledM || step.maneuver === 'arrive',
  );
}

/** The segment that the car is on, and those after it. */
export function listRemainingSegments({segments}: Route, traveledM: number) {
  return segments.filter(
    (_, index) => (segments[index + 1]?.startM ?? Infinity) > traveledM,
  );
}

/** The planned time to drive the first `traveledM` of the route. */
export function computeElapsedS(route: Route, traveledM: number): number {
  const nextIndex = route.steps.findIndex(step => step.startM > traveledM);
  const [previous, next] = [route.steps[nextIndex - 1], route.steps[nextIndex]];
  if (!previous || !next) {
    return route.etaS;
  }
  const fraction =
    (traveledM - previous.startM) / (next.startM - previous.startM);
  return previous.startS + fraction * (next.startS - previous.startS);
}
