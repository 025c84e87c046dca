import {queryOptions} from '@tanstack/react-query';
import type {Dayjs} from 'dayjs';

import type {Session} from '@/runtime/Session';

import {hasErrorCode} from './ApiError';
import type {CalendarEventList, OccurrenceKey} from './generated';

/** Leave-by times follow the user's position, which causes no `resource:changed`. */
export const LEAVE_BY_REFRESH_INTERVAL_MS = 60_000;
const RANGE_QUERY_KEY = ['events', 'range'];

export function createEventsQuery({api}: Session, from: Dayjs, to: Dayjs) {
  // An all-day event keeps its date in every zone, so its instants can lie a day outside the range.
  const query = {
    from: from.subtract(1, 'day').toISOString(),
    to: to.add(1, 'day').toISOString(),
  };
  return queryOptions({
    queryKey: [...RANGE_QUERY_KEY, query],
    queryFn: ({signal}) => api.get('/events', {query, signal}),
    refetchInterval: LEAVE_BY_REFRESH_INTERVAL_MS,
  });
}

/** Its data is null for a deleted event. It starts from a cached range, so that it opens offline. */
export function createEventQuery(session: Session, key: OccurrenceKey) {
  const {id, occurrenceIndex} = key;
  return queryOptions({
    queryKey: ['events', 'occurrence', id, occurrenceIndex],
    queryFn: async ({signal}) => {
      try {
        return await session.api.get('/events/{id}', {
          path: {id},
          query: {occurrenceIndex},
          signal,
        });
      } catch (error) {
        if (hasErrorCode(error, 'event_not_found')) {
          return null;
        }
        throw error;
      }
    },
    initialData: () => findCachedEvent(session, key)?.event,
    initialDataUpdatedAt: () => findCachedEvent(session, key)?.updatedAtMs,
    refetchInterval: LEAVE_BY_REFRESH_INTERVAL_MS,
  });
}

export function createNextEventsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['events', 'next'],
    queryFn: ({signal}) => api.get('/circle/next-events', {signal}),
  });
}

export function createTasksQuery({api}: Session) {
  return queryOptions({
    queryKey: ['tasks'],
    queryFn: ({signal}) => api.get('/tasks', {signal}),
  });
}

function findCachedEvent({queryClient}: Session, key: OccurrenceKey) {
  return queryClient
    .getQueriesData<CalendarEventList>({queryKey: RANGE_QUERY_KEY})
    .map(([queryKey, list]) => ({
      updatedAtMs: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
      event: list?.events.find(
        ({id, occurrenceIndex}) =>
          id === key.id && occurrenceIndex === key.occurrenceIndex,
      ),
    }))
    .sort((a, b) => b.updatedAtMs - a.updatedAtMs)
    .find(({event}) => event);
}
