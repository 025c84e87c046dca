import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

export function createGrantsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['grants'],
    queryFn: async ({signal}) => (await api.get('/grants', {signal})).grants,
    gcTime: Infinity,
  });
}

export function createAccessLogQuery({api}: Session) {
  return queryOptions({
    queryKey: ['accessLog'],
    queryFn: async ({signal}) =>
      (await api.get('/me/access-log', {signal})).entries,
  });
}
