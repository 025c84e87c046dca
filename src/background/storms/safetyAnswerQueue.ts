import type {SafetyCheckAnswer} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import type {QueueDefinition} from '@/outbox/types';

export const SAFETY_ANSWER_QUEUE: QueueDefinition<
  Omit<SafetyCheckAnswer, 'userId'>
> = {
  name: 'safetyAnswers',
  waitsFor: ['sos'],
  // A new answer replaces an unsent or refused one.
  maxLength: 1,
  async send(answers, {api, queryClient}) {
    for (const body of answers) {
      await api.put('/safety-check/answer', {body});
    }
    // The queued answer stays on screen until the server's copy has arrived.
    await refetchResource(queryClient, 'safetyCheck');
  },
};
