import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import {hasErrorCode} from './ApiError';

/** Its data is null for a user without a circle. */
export function createCircleQuery({api}: Session) {
  return queryOptions({
    queryKey: ['circle'],
    queryFn: async ({signal}) => {
      try {
        return await api.get('/circle', {signal});
      } catch (error) {
        if (hasErrorCode(error, 'no_circle')) {
          return null;
        }
        throw error;
      }
    },
    gcTime: Infinity,
  });
}
