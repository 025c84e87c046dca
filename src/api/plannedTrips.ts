import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {DepartureComparisonRequest} from './generated';
import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

export function createPlannedTripsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['plannedTrips'],
    queryFn: ({signal}) => api.get('/planned-trips', {signal}),
  });
}

export function createDeparturesQuery(
  {api}: Session,
  body: DepartureComparisonRequest,
) {
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['departures', body],
    queryFn: ({signal}) => api.post('/routes/departures', {body, signal}),
  });
}
