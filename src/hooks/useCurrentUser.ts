import {useQuery} from '@tanstack/react-query';

import {createCurrentUserQuery} from '@/api/currentUser';
import type {Feature, User} from '@/api/generated';
import {useSession} from '@/runtime/SessionProvider';

/** The session keeps this query current, so mounting it causes no request. */
export function useCurrentUser(): User {
  const query = createCurrentUserQuery(useSession());
  return useQuery({...query, refetchOnMount: false}).data;
}

export function useHasFeature(feature: Feature): boolean {
  return useCurrentUser().features.includes(feature);
}
