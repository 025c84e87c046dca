import {useMutation, useQuery} from '@tanstack/react-query';

import type {SafetyCheck, SafetyStatus} from '@/api/generated';
import {createSafetyCheckQuery} from '@/api/storms';
import {SAFETY_ANSWER_QUEUE} from '@/background/storms/safetyAnswerQueue';
import {useSession} from '@/runtime/SessionProvider';

import {useNow} from './useNow';
import {useOutboxItems} from './useOutboxItems';

/** The circle's open "Ask who's safe", and the user's own answer to it. */
export function useSafetyCheck() {
  const session = useSession();
  const nowMs = useNow();
  const query = useQuery(createSafetyCheckQuery(session));
  const queuedItems = useOutboxItems(SAFETY_ANSWER_QUEUE);

  const latestCheck = query.data?.check;
  const check: SafetyCheck | undefined =
    latestCheck && Date.parse(latestCheck.expiresAt) > nowMs
      ? latestCheck
      : undefined;
  const queuedItem = queuedItems.find(
    ({payload}) => payload.checkId === check?.id,
  );
  const sentAnswer = check?.answers.find(
    ({userId, checkId}) => userId === session.userId && checkId === check.id,
  );
  const queuedAnswer = queuedItem?.failure ? undefined : queuedItem?.payload;
  const ownStatus = (queuedAnswer ?? sentAnswer)?.status;

  function sendAnswer(status: SafetyStatus) {
    if (check) {
      const answeredAt = new Date().toISOString();
      session.outbox
        .getQueue(SAFETY_ANSWER_QUEUE)
        .enqueue({checkId: check.id, status, answeredAt});
    }
  }

  return {
    query,
    check,
    ownStatus,
    isAnswerQueued: queuedAnswer !== undefined,
    answerFailure: queuedItem?.failure?.message,
    needsAnswer:
      check !== undefined && check.requesterId !== session.userId && !ownStatus,
    canRequest: !check || Date.parse(check.repeatableAt) <= nowMs,
    sendAnswer,
  };
}

export function useRequestSafetyCheck() {
  const session = useSession();
  const {queryKey} = createSafetyCheckQuery(session);
  return useMutation({
    mutationFn: () => session.api.post('/safety-check'),
    onSuccess: result => session.queryClient.setQueryData(queryKey, result),
  });
}
