import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {MapMember} from './generated';
import {refetchResource} from './queryCache';

/** Its data is the current user and each member who shares with them. Frames keep it current. */
export function createCircleMapQuery({api, queryClient}: Session) {
  return queryOptions({
    queryKey: ['circleMap'],
    queryFn: async ({queryKey, signal}): Promise<MapMember[]> => {
      const {members} = await api.get('/circle/map', {signal});
      // A frame that arrived during the request can be newer than the response.
      const cachedMembers = queryClient.getQueryData<MapMember[]>(queryKey);
      return members.map(
        member =>
          cachedMembers?.find(cached => isNewerPosition(cached, member)) ??
          member,
      );
    },
    gcTime: Infinity,
  });
}

/** A frame can arrive after a revocation, so only a refetch may add or resume a member. */
export function applyPingUpdate(session: Session, update: MapMember): void {
  const {queryClient} = session;
  const {queryKey} = createCircleMapQuery(session);
  const members = queryClient.getQueryData(queryKey) ?? [];
  const cached = members.find(member => member.userId === update.userId);
  if (!cached || cached.status === 'paused') {
    void refetchResource(queryClient, 'circleMap');
  } else if (!isNewerPosition(cached, update)) {
    queryClient.setQueryData(
      queryKey,
      members.map(member => (member === cached ? update : member)),
    );
  }
}

function isNewerPosition(candidate: MapMember, other: MapMember): boolean {
  return (
    candidate.userId === other.userId &&
    candidate.at !== undefined &&
    other.at !== undefined &&
    Date.parse(candidate.at) > Date.parse(other.at)
  );
}
