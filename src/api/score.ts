import {keepPreviousData, queryOptions, skipToken} from '@tanstack/react-query';

import {isPausedAtom, latestFixAtom} from '@/atoms/location';
import {STALE_AGE_MS} from '@/domain/memberStatus';
import type {Session} from '@/runtime/Session';
import type {MapBounds} from '@/services/map';

import type {Coordinate} from './generated';
import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

/** The server refreshes its alerts at the same rate. */
const REFETCH_INTERVAL_MS = 60_000;

/** Without `at` it scores the present. */
export function createScoreQuery(
  {api}: Session,
  {lat, lng}: Coordinate,
  at?: Date,
) {
  const query = {lat, lng, at: at?.toISOString()};
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['score', query],
    queryFn: ({signal}) => api.get('/score', {query, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Its data is null without a recent fix, and while paused, when no position leaves the phone. */
export function createOwnScoreQuery(session: Session) {
  return queryOptions({
    queryKey: ['ownScore'],
    queryFn: ({signal}) => {
      const fix = session.store.get(latestFixAtom);
      const isRecent = fix && Date.now() - fix.timestampMs <= STALE_AGE_MS;
      if (!isRecent || session.store.get(isPausedAtom)) {
        return null;
      }
      const query = {lat: fix.lat, lng: fix.lng};
      return session.api.get('/score', {query, signal});
    },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function createThreatReportQuery(
  {api}: Session,
  {lat, lng}: Coordinate,
  at?: Date,
) {
  const query = {lat, lng, at: at?.toISOString()};
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['threatReport', query],
    queryFn: ({signal}) => api.get('/threat-report', {query, signal}),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Refetches each observed query that includes live alerts. */
export function refetchScores({queryClient}: Session): void {
  for (const name of ['score', 'ownScore', 'threatReport']) {
    void queryClient.invalidateQueries({queryKey: [name]});
  }
}

export function createCrimeHeatQuery(
  {api}: Session,
  bounds: MapBounds | undefined,
) {
  // A map that is zoomed far out reports bounds beyond the world's edges.
  const query = bounds && {
    south: Math.max(bounds.south, -90),
    west: Math.max(bounds.west, -180),
    north: Math.min(bounds.north, 90),
    east: Math.min(bounds.east, 180),
  };
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['crimeHeat', query],
    queryFn: query
      ? ({signal}) => api.get('/crime/heat', {query, signal})
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
