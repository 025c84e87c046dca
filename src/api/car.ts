import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

export function createCarQuery({api}: Session) {
  return queryOptions({
    queryKey: ['car'],
    queryFn: ({signal}) => api.get('/car', {signal}),
  });
}
