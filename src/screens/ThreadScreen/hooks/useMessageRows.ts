import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {
  createHistoryQuery,
  type HistoryScope,
  loadOlderMessages,
  updateHistory,
} from '@/api/chat';
import {messageQueue} from '@/background/chat/messageQueue';
import {trimHistory} from '@/domain/chat/history';
import {buildMessageRows} from '@/domain/chat/messageRows';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {useSession} from '@/runtime/SessionProvider';

// The whole query cache is saved at once, so a closed thread keeps only this many messages.
const OFFLINE_MESSAGE_COUNT = 100;

export function useMessageRows(scope: HistoryScope) {
  const {threadId} = scope;
  const session = useSession();
  const query = useQuery(createHistoryQuery(session, scope));
  const outboxItems = useOutboxItems(messageQueue);
  const olderPage = useMutation({
    mutationFn: () => loadOlderMessages(session, scope),
  });

  const rows = useMemo(
    () =>
      buildMessageRows(
        query.data,
        outboxItems.filter(item => item.payload.threadId === threadId),
        session.userId,
      ),
    [query.data, outboxItems, threadId, session.userId],
  );

  useEffect(
    () => () =>
      updateHistory(session, {threadId}, history =>
        trimHistory(history, OFFLINE_MESSAGE_COUNT),
      ),
    [session, threadId],
  );

  return {
    query,
    rows,
    isLoadingOlder: olderPage.isPending,
    loadOlder: () => {
      if (query.data?.hasOlder && !olderPage.isPending) {
        olderPage.mutate();
      }
    },
  };
}
