import {infiniteQueryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

export function createDrivesQuery({api}: Session) {
  return infiniteQueryOptions({
    queryKey: ['drives'],
    queryFn: ({pageParam, signal}) =>
      api.get('/drives', {query: {before: pageParam ?? undefined}, signal}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextBefore,
    select: ({pages}) => pages.flatMap(page => page.drives),
  });
}
