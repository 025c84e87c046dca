import {
  createCurrentUserQuery,
  getCurrentUser,
  setCurrentUser,
} from '@/api/currentUser';
import {observeQuery} from '@/api/queryCache';
import {isPausedAtom} from '@/atoms/location';
import type {QueueDefinition} from '@/outbox/types';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

export const PAUSE_QUEUE: QueueDefinition<boolean> = {
  name: 'pause',
  async send(states, session) {
    for (const paused of states) {
      await session.api.put('/me/pause', {body: {paused}});
      // A profile that was requested earlier would restore the previous state.
      await session.queryClient.cancelQueries(createCurrentUserQuery(session));
      setCurrentUser(session, {...getCurrentUser(session), paused});
    }
  },
  maxLength: 1,
  discardsFailures: true,
};

/** Takes effect on this phone at once, and on the server when it can be reached. */
export function setPaused({outbox}: Session, isPaused: boolean): void {
  outbox.getQueue(PAUSE_QUEUE).enqueue(isPaused);
}

export const trackPause: SessionTask = session => {
  const {outbox, queryClient, store} = session;
  const queue = outbox.getQueue(PAUSE_QUEUE);
  const updateAtom = () =>
    store.set(
      isPausedAtom,
      queue.getItems()[0]?.payload ?? getCurrentUser(session).paused,
    );
  return combineSubscriptions(
    queue.changes.subscribe(updateAtom),
    observeQuery(queryClient, createCurrentUserQuery(session), updateAtom),
  );
};
