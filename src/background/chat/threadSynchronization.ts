import {
  createThreadsQuery,
  getHistory,
  getHistoryKey,
  retainHistories,
  updateHistory,
} from '@/api/chat';
import {observeQuery, refetchResource} from '@/api/queryCache';
import {applyReadProgress, mergeMessages} from '@/domain/chat/history';
import type {SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

/** Applies frames to the cached histories, and keeps the thread list and the share targets current. */
export const synchronizeThreads: SessionTask = session => {
  const {queryClient, realtime, services} = session;
  const refetchList = () =>
    void refetchResource(queryClient, 'threads', 'list');

  return combineSubscriptions(
    observeQuery(queryClient, createThreadsQuery(session), threads => {
      retainHistories(
        session,
        threads.map(thread => thread.id),
      );
      services.shareTargets.publishTargets(
        threads
          .filter(thread => thread.canSend)
          .map(({id, title}) => ({threadId: id, title})),
      );
    }),

    realtime.subscribe('message:send', ({data: message}) => {
      if (getHistory(session, message)) {
        updateHistory(session, message, history =>
          mergeMessages(history, [message]),
        );
      } else {
        // A first request in flight may predate the message.
        const [, ...subkey] = getHistoryKey(message);
        void refetchResource(queryClient, 'threads', ...subkey);
      }
      refetchList();
    }),

    realtime.subscribe('message:read', ({data: progress}) => {
      updateHistory(session, progress, history =>
        applyReadProgress(history, progress),
      );
      if (progress.userId === session.userId) {
        refetchList();
      }
    }),
  );
};
