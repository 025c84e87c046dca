import {useQuery} from '@tanstack/react-query';

import type {CircleMember, ShareGrant} from '@/api/generated';
import {createGrantsQuery} from '@/api/sharing';
import {GRANT_QUEUE} from '@/background/location/grants';
import {useSession} from '@/runtime/SessionProvider';

import {useCircleMembers} from './useCircle';
import {useOutboxItems} from './useOutboxItems';

export interface MemberGrant extends ShareGrant {
  member: CircleMember;
  /** `enabled` has not reached the server yet. */
  isPending: boolean;
}

/** The user's grant to each other member, with queued changes applied. */
export function useGrants() {
  const query = useQuery({
    ...createGrantsQuery(useSession()),
    refetchOnMount: false,
  });
  const queuedItems = useOutboxItems(GRANT_QUEUE);
  const grants = useCircleMembers().flatMap((member): MemberGrant[] => {
    const stored = query.data?.find(({toUserId}) => toUserId === member.userId);
    const queued = queuedItems.find(
      ({payload}) => payload.toUserId === member.userId,
    );
    return stored
      ? [{...stored, ...queued?.payload, member, isPending: Boolean(queued)}]
      : [];
  });
  return {query, grants};
}
