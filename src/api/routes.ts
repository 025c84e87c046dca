import {keepPreviousData, queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';
import type {MapBounds} from '@/services/map';

import type {RouteRequest} from './generated';
import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

const PLAN_REFRESH_INTERVAL_MS = 60_000;

export function createRoutePlanQuery({api}: Session, body: RouteRequest) {
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['routePlan', body],
    queryFn: ({signal}) => api.post('/routes', {body, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: PLAN_REFRESH_INTERVAL_MS,
  });
}

/** The user's trip on any of their phones, or null. */
export function createActiveTripQuery({api}: Session) {
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['activeTrip'],
    queryFn: async ({signal}) =>
      (await api.get('/trips/active', {signal})).trip ?? null,
  });
}

export function createCamerasQuery({api}: Session, bounds: MapBounds) {
  // A map that is zoomed far out reports longitudes beyond the antimeridian.
  const query = {
    ...bounds,
    west: Math.max(bounds.west, -180),
    east: Math.min(bounds.east, 180),
  };
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['cameras', query],
    queryFn: ({signal}) => api.get('/cameras', {query, signal}),
    placeholderData: keepPreviousData,
  });
}
