import {ownSosEventAtom} from '@/atoms/sos';
import type {Session} from '@/runtime/Session';

import {confirmCheckIn} from './checkInActions';
import {SOS_QUEUE} from './sosActions';

/** An SOS that is still queued is withdrawn with its crash check-in, so that it alerts no one later. */
export function stopSos(session: Session): void {
  const queue = session.outbox.getQueue(SOS_QUEUE);
  const openEvent = session.store.get(ownSosEventAtom);
  const requests = queue
    .getItems()
    .flatMap(({payload}) => (payload.action === 'raise' ? payload : []));

  queue.removeItems(
    ({payload, failure}) => payload.action === 'raise' || failure !== null,
  );
  // The server can have a queued SOS whose response was lost, so each ID is stopped.
  new Set(requests.map(({id}) => id).concat(openEvent?.id ?? [])).forEach(id =>
    queue.enqueue({action: 'stop', id}),
  );
  requests
    .filter(({type}) => type === 'crash')
    .forEach(({id}) => confirmCheckIn(session, id));
}
