import {keepPreviousData, queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {Coordinate} from './generated';
import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

export function createPlaceSearchQuery(
  {api}: Session,
  text: string,
  origin: Coordinate | null,
) {
  const query = {q: text, lat: origin?.lat, lng: origin?.lng};
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['placeSearch', query],
    queryFn: ({signal}) => api.get('/places/search', {query, signal}),
    placeholderData: keepPreviousData,
  });
}

export function createPlaceNameQuery({api}: Session, {lat, lng}: Coordinate) {
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['placeName', lat, lng],
    queryFn: ({signal}) =>
      api.get('/places/reverse', {query: {lat, lng}, signal}),
  });
}
