import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import type {Session, SessionTask} from '@/runtime/Session';
import type {WatchCommand} from '@/services/companion';

import {confirmCheckIn} from '../sos/checkInActions';
import {startSos} from '../sos/sosActions';

const MAX_REMEMBERED_IDS = 50;
// After a longer delay the watch was out of range, so the phone was not where the SOS started.
const MAX_DIRECT_DELAY_MS = 60_000;

export const handledCommandIdsAtom = createPersistedAtom<string[]>(
  'handledWatchCommandIds',
  [],
);

export const handleWatchCommands: SessionTask = session => {
  const {services, store, userId} = session;
  return services.companion.subscribeToCommands(command => {
    const handledIds = store.get(handledCommandIdsAtom);
    if (command.userId === userId && !handledIds.includes(command.id)) {
      executeCommand(session, command);
      store.set(
        handledCommandIdsAtom,
        [...handledIds, command.id].slice(-MAX_REMEMBERED_IDS),
      );
    }
  });
};

function executeCommand(session: Session, command: WatchCommand): void {
  if (command.type === 'confirmCheckIn') {
    confirmCheckIn(session, command.checkInId);
    return;
  }
  const {id, createdAtMs} = command;
  const isLate = Date.now() - createdAtMs > MAX_DIRECT_DELAY_MS;
  startSos(
    session,
    isLate ? {id, startedAtMs: createdAtMs, position: null} : {id},
  );
}
