import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import {LEAVE_BY_REFRESH_INTERVAL_MS} from './calendar';

export function createFlightsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['flights'],
    queryFn: ({signal}) => api.get('/flights', {signal}),
    refetchInterval: LEAVE_BY_REFRESH_INTERVAL_MS,
  });
}
