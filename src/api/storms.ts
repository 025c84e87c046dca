import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

export function createStormsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['storms'],
    queryFn: ({signal}) => api.get('/storms', {signal}),
  });
}

export function createSafetyCheckQuery({api}: Session) {
  return queryOptions({
    queryKey: ['safetyCheck'],
    queryFn: ({signal}) => api.get('/safety-check', {signal}),
  });
}
