import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {createWarningsQuery} from '@/api/chat';
import type {RecipientWarning, ThreadSummary} from '@/api/generated';
import {useSession} from '@/runtime/SessionProvider';

// A score changes with the hour and a fix goes stale, both without a ping.
const REFETCH_INTERVAL_MS = 60_000;

export function useRecipientWarnings({
  id,
  peerId,
}: ThreadSummary): RecipientWarning[] {
  const session = useSession();
  const {data, isError, refetch} = useQuery({
    ...createWarningsQuery(session, id),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useEffect(
    () =>
      session.realtime.subscribe('ping:update', ({data: {userId}}) => {
        const isRecipient = peerId
          ? userId === peerId
          : userId !== session.userId;
        if (isRecipient && session.services.appState.isForeground()) {
          void refetch();
        }
      }),
    [session, peerId, refetch],
  );

  return isError ? [] : (data?.warnings ?? []);
}
