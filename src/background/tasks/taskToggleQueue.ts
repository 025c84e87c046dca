import type {Task} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import type {QueueDefinition} from '@/outbox/types';

export const TASK_TOGGLE_QUEUE: QueueDefinition<Pick<Task, 'id' | 'done'>> = {
  name: 'taskToggles',
  waitsFor: ['sos'],
  // A refusal means that the task is no longer in the user's list.
  discardsFailures: true,
  async send(toggles, {api, queryClient}) {
    for (const {id, done} of toggles) {
      await api.put('/tasks/{id}/done', {path: {id}, body: {done}});
    }
    // The queued state stays on screen until the server's copy has arrived.
    await refetchResource(queryClient, 'tasks');
  },
};
