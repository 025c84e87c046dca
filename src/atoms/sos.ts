import {atom} from 'jotai';

import type {SosEvent} from '@/api/generated';
import type {PendingCheckIn} from '@/domain/checkIn';
import {
  deriveOwnSos,
  describeUnreachedContacts,
  type SosAction,
} from '@/domain/sos';
import type {OutboxItem} from '@/outbox/types';

import {createPersistedAtom} from './createPersistedAtom';

/** Saved on each change, because the query cache is saved only every few seconds. */
export const ownSosEventAtom = createPersistedAtom<SosEvent | null>(
  'ownSosEvent',
  null,
);

export const unsentSosItemsAtom = atom<readonly OutboxItem<SosAction>[]>([]);

/** The user's SOS from the press until Stop, whether or not it has reached the server. */
export const ownSosAtom = atom(get =>
  deriveOwnSos(get(ownSosEventAtom), get(unsentSosItemsAtom)),
);

export const unreachedNoticeAtom = atom(get => {
  const event = get(ownSosAtom)?.event;
  return event ? describeUnreachedContacts(event) : null;
});

/** The open events of people who have the user as a contact. */
export const incomingSosEventsAtom = atom<SosEvent[]>([]);

/** The `getAlertKey` of each incoming alert that the user has opened or dismissed. */
export const seenAlertKeysAtom = atom<string[]>([]);

export const pendingCheckInsAtom = createPersistedAtom<PendingCheckIn[]>(
  'pendingCheckIns',
  [],
);

export const crashCheckInAtom = atom(
  get => get(pendingCheckInsAtom).find(({kind}) => kind === 'crash') ?? null,
);

export const safetyTimerAtom = atom(
  get => get(pendingCheckInsAtom).find(({kind}) => kind === 'timer') ?? null,
);

export const isAccelerometerMissingAtom = atom(false);
