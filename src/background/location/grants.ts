import type {ShareGrantUpdate} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {createGrantsQuery} from '@/api/sharing';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';

export const GRANT_QUEUE: QueueDefinition<ShareGrantUpdate> = {
  name: 'grants',
  async send(updates, session) {
    const {api, queryClient} = session;
    for (const update of updates) {
      await api.put('/grants', {body: update});
      queryClient.setQueryData(createGrantsQuery(session).queryKey, grants =>
        grants?.map(grant =>
          grant.toUserId === update.toUserId ? {...grant, ...update} : grant,
        ),
      );
    }
    void refetchResource(queryClient, 'grants');
  },
  // The only refusal is for a member who has left, and who then has no grant to show.
  discardsFailures: true,
};

/** Replaces a queued change for the same member, so that "on, then off" never shares. */
export function setGrant({outbox}: Session, update: ShareGrantUpdate): void {
  const queue = outbox.getQueue(GRANT_QUEUE);
  queue.removeItems(({payload}) => payload.toUserId === update.toUserId);
  queue.enqueue(update);
}
