import {refetchResource} from '@/api/queryCache';
import type {Session} from '@/runtime/Session';

/** Refetches every resource, since pins, threads and contacts all depend on the membership. */
export async function removeMember(
  {api, queryClient}: Session,
  userId: string,
): Promise<void> {
  await api.delete('/circle/members/{userId}', {path: {userId}});
  await refetchResource(queryClient);
}
