import {useQuery} from '@tanstack/react-query';

import {devApi} from './devApi';

const POLL_INTERVAL_MS = 2000;

/** Polls the dev server's endpoint `/dev{path}`. */
export function useDevQuery<Data>(path: string) {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await devApi.get<Data>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
    // React Query's online state is global, and the app sets it from the fake network.
    networkMode: 'always',
    refetchIntervalInBackground: true,
  });
}
