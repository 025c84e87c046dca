import type {
  Coordinate,
  RoadCamera,
  Route,
  RouteKind,
  Trip,
} from '@/api/generated';
import type {Fix} from '@/services/location';

import {formatCount} from './formatText';

// A receiver's heading is noise at walking speed.
const MIN_HEADING_SPEED_MPS = 3;
const NO_BREAK_SPACE = '\u00a0';
const FULL_COVERAGE_PERCENT = 90;

export const ROUTE_LABELS: Record<RouteKind, string> = {
  fastest: 'Fastest',
  safe: 'Safe',
  safest: 'Safest',
};

/** A fix, or a starting point that the user chose. */
export type Origin = Coordinate & Partial<Fix>;

export function getHeading({heading, speedMps}: Origin): number | undefined {
  return (speedMps ?? 0) >= MIN_HEADING_SPEED_MPS
    ? (heading ?? undefined)
    : undefined;
}

export function toOriginFields(origin: Origin) {
  return {
    originLat: origin.lat,
    originLng: origin.lng,
    heading: getHeading(origin),
  };
}

export function getDestination(trip: Trip): Coordinate {
  return {lat: trip.destLat, lng: trip.destLng};
}

export function getActiveRoute({id, routes, activeRouteId}: Trip): Route {
  const route = routes.find(candidate => candidate.id === activeRouteId);
  if (!route) {
    throw new Error(`trip ${id} lacks its activeRouteId ${activeRouteId}`);
  }
  return route;
}

/** A camera on the border between two segments is listed once. */
export function listCameras({segments}: Route): RoadCamera[] {
  const cameras = segments.flatMap(segment => segment.cameras);
  return [...new Map(cameras.map(camera => [camera.id, camera])).values()];
}

/** What sets a route apart from the others, and what is unknown about it. */
export function listRouteTraits(route: Route): string[] {
  const traits = [];
  if (route.sameAs) {
    traits.push(`Same as ${ROUTE_LABELS[route.sameAs]}`);
  } else if (route.exposureReductionPercent > 0) {
    traits.push(`${route.exposureReductionPercent}% less exposure to crime`);
  }
  if (route.laneClosureCount > 0) {
    const text = formatCount(route.laneClosureCount, 'lane closure');
    traits.push(text.replaceAll(' ', NO_BREAK_SPACE));
  }
  if (
    route.safetyScore !== null &&
    route.crimeCoveragePercent < FULL_COVERAGE_PERCENT
  ) {
    traits.push('No crime data for part of it');
  }
  return traits;
}
