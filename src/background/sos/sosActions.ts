import {v4 as generateUuid} from 'uuid';

import {hasErrorCode} from '@/api/ApiError';
import type {Coordinate, SosEvent, SosType} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {applySosEvent} from '@/api/sos';
import {latestFixAtom} from '@/atoms/location';
import type {SosAction} from '@/domain/sos';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';

export const SOS_URL = 'porchlight://sos';
export const MAX_EMERGENCY_RETRY_DELAY_MS = 3000;
// The server dates this position with the start of the SOS. An older fix goes as a ping instead.
const MAX_FIX_AGE_MS = 60_000;

export const SOS_QUEUE: QueueDefinition<SosAction> = {
  name: 'sos',
  maxRetryDelayMs: MAX_EMERGENCY_RETRY_DELAY_MS,
  async send(payloads, session) {
    try {
      for (const payload of payloads) {
        applySosEvent(session, await sendAction(session, payload));
      }
    } catch (error) {
      if (!hasErrorCode(error, 'sos_not_found')) {
        throw error;
      }
      void refetchResource(session.queryClient, 'sos');
    }
  },
};

interface SosOptions {
  id?: string;
  type?: SosType;
  startedAtMs?: number;
  position?: Coordinate | null;
}

/** Alerts the user's contacts, now or as soon as the server can be reached. */
export function startSos(session: Session, options: SosOptions = {}): void {
  const {
    id = generateUuid(),
    type = 'sos',
    startedAtMs = Date.now(),
    position = getCurrentPosition(session),
  } = options;
  const startedAt = new Date(startedAtMs).toISOString();
  const queue = session.outbox.getQueue(SOS_QUEUE);
  queue.enqueue({action: 'raise', id, type, startedAt, ...position});
  queue.removeItems(item => item.failure !== null);
}

export function retrySos({outbox}: Session): void {
  outbox.getQueue(SOS_QUEUE).retryItems(item => item.failure !== null);
}

export function acknowledgeSos({outbox}: Session, id: string): void {
  outbox.getQueue(SOS_QUEUE).enqueue({action: 'acknowledge', id});
}

export function getCurrentPosition({store}: Session): Coordinate | null {
  const fix = store.get(latestFixAtom);
  return fix && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS
    ? {lat: fix.lat, lng: fix.lng}
    : null;
}

function sendAction({api}: Session, payload: SosAction): Promise<SosEvent> {
  const {id} = payload;
  switch (payload.action) {
    case 'raise': {
      const {type, startedAt, lat, lng} = payload;
      const sentAt = new Date().toISOString();
      return api.post('/sos', {body: {id, type, startedAt, sentAt, lat, lng}});
    }
    case 'acknowledge':
      return api.post('/sos/{id}/ack', {path: {id}});
    case 'stop':
      return api.post('/sos/{id}/stop', {path: {id}});
  }
}
