import {useSyncExternalStore} from 'react';

import type {OutboxItem, QueueDefinition} from '@/outbox/types';
import {useSession} from '@/runtime/SessionProvider';

export function useOutboxItems<Payload>(
  definition: QueueDefinition<Payload>,
): readonly OutboxItem<Payload>[] {
  const queue = useSession().outbox.getQueue(definition);
  return useSyncExternalStore(queue.changes.subscribe, queue.getItems);
}
