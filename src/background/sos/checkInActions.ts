import {v4 as generateUuid} from 'uuid';

import {hasErrorCode} from '@/api/ApiError';
import type {CheckInKind, CheckInRequest} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {pendingCheckInsAtom} from '@/atoms/sos';
import type {PendingCheckIn} from '@/domain/checkIn';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';

import {
  getCurrentPosition,
  MAX_EMERGENCY_RETRY_DELAY_MS,
  SOS_QUEUE,
  startSos,
} from './sosActions';

type CheckInAction =
  | {action: 'create'; id: string; request: Omit<CheckInRequest, 'id'>}
  | {action: 'extend'; id: string; timeoutS: number}
  | {action: 'confirm'; id: string};

const ENDED_ERROR_CODES = ['check_in_not_found', 'check_in_ended'];

export const CHECK_IN_QUEUE: QueueDefinition<CheckInAction> = {
  name: 'checkIns',
  maxRetryDelayMs: MAX_EMERGENCY_RETRY_DELAY_MS,
  // A late "I'm OK" must arrive after the SOS that it withdraws.
  waitsFor: ['sos'],
  async send(payloads, session) {
    try {
      for (const payload of payloads) {
        await sendAction(session, payload);
      }
    } catch (error) {
      if (!ENDED_ERROR_CODES.some(code => hasErrorCode(error, code))) {
        throw error;
      }
    }
    void refetchResource(session.queryClient, 'checkIns');
  },
};

interface CheckInOptions {
  kind: CheckInKind;
  /** Whole seconds, up to 7 days. */
  timeoutS: number;
  /** Shown to the contacts if the check-in is missed. */
  note?: string;
}

/** The server alerts the contacts unless `confirmCheckIn` reaches it in time. Returns the ID. */
export function startCheckIn(
  session: Session,
  {kind, timeoutS, note = ''}: CheckInOptions,
): string {
  const id = generateUuid();
  const startedAtMs = Date.now();
  const startedAt = new Date(startedAtMs).toISOString();
  const deadlineMs = startedAtMs + timeoutS * 1000;
  const position = getCurrentPosition(session);
  session.outbox.getQueue(CHECK_IN_QUEUE).enqueue({
    action: 'create',
    id,
    request: {kind, timeoutS, note, startedAt, ...position},
  });
  session.store.set(pendingCheckInsAtom, checkIns => [
    ...checkIns,
    {id, kind, note, startedAtMs, deadlineMs, position, hasLeftHome: false},
  ]);
  return id;
}

/** Adds `extensionS` to the deadline, or to the current time if the deadline has passed. */
export function extendCheckIn(
  session: Session,
  {id, startedAtMs, deadlineMs}: PendingCheckIn,
  extensionS: number,
): void {
  const elapsedMs = Math.max(deadlineMs, Date.now()) - startedAtMs;
  const timeoutS = Math.ceil(elapsedMs / 1000) + extensionS;
  const queue = session.outbox.getQueue(CHECK_IN_QUEUE);
  // With its old timeout, a queued creation could be overdue on arrival.
  for (const item of queue.getItems()) {
    if (item.payload.id === id && item.payload.action === 'create') {
      const request = {...item.payload.request, timeoutS};
      queue.updateItems(other => other === item, {
        payload: {...item.payload, request},
      });
    }
  }
  queue.enqueue({action: 'extend', id, timeoutS});
  updateCheckIn(session, id, {deadlineMs: startedAtMs + timeoutS * 1000});
}

/** "I'm OK". After the deadline, it resolves the SOS that the check-in raised. */
export function confirmCheckIn(session: Session, id: string): void {
  const queue = session.outbox.getQueue(CHECK_IN_QUEUE);
  const isCreationQueued = queue
    .getItems()
    .some(({payload}) => payload.id === id && payload.action === 'create');
  // A queued creation is never uploaded. The confirmation still is, for a lost response.
  queue.removeItems(item => item.payload.id === id);
  // Without its check-in, the server could not resolve an SOS that the countdown has queued.
  if (isCreationQueued) {
    session.outbox
      .getQueue(SOS_QUEUE)
      .removeItems(
        ({payload}) => payload.id === id && payload.action === 'raise',
      );
  }
  queue.enqueue({action: 'confirm', id});
  removeCheckIn(session, id);
}

/** "Need help", or no answer. The SOS has the check-in's ID, as the server's own would. */
export function escalateCrash(session: Session, checkIn: PendingCheckIn): void {
  const {id, startedAtMs, position} = checkIn;
  startSos(session, {id, type: 'crash', startedAtMs, position});
  removeCheckIn(session, id);
}

export function updateCheckIn(
  {store}: Session,
  id: string,
  change: Partial<PendingCheckIn>,
): void {
  store.set(pendingCheckInsAtom, checkIns =>
    checkIns.map(checkIn =>
      checkIn.id === id ? {...checkIn, ...change} : checkIn,
    ),
  );
}

function removeCheckIn({store}: Session, id: string): void {
  store.set(pendingCheckInsAtom, checkIns =>
    checkIns.filter(checkIn => checkIn.id !== id),
  );
}

function sendAction({api}: Session, payload: CheckInAction): Promise<unknown> {
  const {id} = payload;
  switch (payload.action) {
    case 'create':
      return api.post('/check-ins', {
        body: {id, ...payload.request, sentAt: new Date().toISOString()},
      });
    case 'extend':
      return api.post('/check-ins/{id}/extend', {
        path: {id},
        body: {timeoutS: payload.timeoutS},
      });
    case 'confirm':
      return api.post('/check-ins/{id}/confirm', {path: {id}});
  }
}
