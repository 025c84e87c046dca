import {useQuery} from '@tanstack/react-query';

import {createCircleQuery} from '@/api/circle';
import type {CircleMember} from '@/api/generated';
import {useSession} from '@/runtime/SessionProvider';

const NO_MEMBERS: CircleMember[] = [];

/** The session keeps this query current, so mounting it causes no request. */
export function useCircle() {
  const query = createCircleQuery(useSession());
  return useQuery({...query, refetchOnMount: false, retryOnMount: false});
}

/** Includes the current user. Empty without a circle. */
export function useCircleMembers(): CircleMember[] {
  return useCircle().data?.members ?? NO_MEMBERS;
}
