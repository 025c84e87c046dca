import {useQuery} from '@tanstack/react-query';

import {createTasksQuery} from '@/api/calendar';
import type {Task} from '@/api/generated';
import {TASK_TOGGLE_QUEUE} from '@/background/tasks/taskToggleQueue';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {useSession} from '@/runtime/SessionProvider';

/** The circle's tasks with the user's unsent toggles applied. */
export function useTasks() {
  const session = useSession();
  const query = useQuery(createTasksQuery(session));
  const queuedToggles = new Map(
    useOutboxItems(TASK_TOGGLE_QUEUE).map(({payload}) => [payload.id, payload]),
  );
  return {
    query,
    tasks: (query.data?.tasks ?? []).map(task => ({
      ...task,
      ...queuedToggles.get(task.id),
    })),
    toggleTask: ({id, done}: Task) =>
      session.outbox.getQueue(TASK_TOGGLE_QUEUE).enqueue({id, done: !done}),
  };
}
