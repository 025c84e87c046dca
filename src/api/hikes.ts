import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import {TRANSIENT_QUERY_OPTIONS} from './queryCache';

export function createHikesQuery({api}: Session) {
  return queryOptions({
    queryKey: ['hikes'],
    queryFn: async ({signal}) => (await api.get('/hikes', {signal})).hikes,
  });
}

/** A saved hike never changes, so it is never refetched. */
export function createHikeQuery({api}: Session, id: string) {
  return queryOptions({
    queryKey: ['hikes', id],
    queryFn: ({signal}) => api.get('/hikes/{id}', {path: {id}, signal}),
    staleTime: 'static',
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
