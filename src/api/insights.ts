import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

const REFETCH_INTERVAL_MS = 60_000;

export function createInsightConsentQuery({api, queryClient}: Session) {
  return queryOptions({
    queryKey: ['insightConsent'],
    async queryFn({signal}) {
      const {enabled} = await api.get('/insights/consent', {signal});
      // An opt-out, from any device, also deletes this phone's saved copy.
      if (!enabled) {
        queryClient.removeQueries({queryKey: ['insights']});
      }
      return enabled;
    },
  });
}

export function createInsightsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['insights'],
    queryFn: ({signal}) => api.get('/insights', {signal}),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
