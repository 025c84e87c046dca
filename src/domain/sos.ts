import type {
  SosCause,
  SosEvent,
  SosPosition,
  SosRequest,
} from '@/api/generated';
import type {OutboxItem} from '@/outbox/types';

import {formatList, truncateName} from './formatText';
import {formatAge} from './formatTime';
import {formatDistance} from './formatUnits';

const CONFIRMATION_TIMEOUT_S = 10;
const MAX_PENDING_DELIVERY_S = 20;
const ANSWER_TIMEOUT_S = 120;
const MAX_LIVE_POSITION_AGE_MS = 60_000;
const MAX_PRECISE_ACCURACY_M = 50;

export type SosAction =
  | ({action: 'raise'; startedAt: string} & SosRequest)
  | {action: 'acknowledge' | 'stop'; id: string};

export type SosDelivery = 'queued' | 'failed' | 'sent' | 'acknowledged';

type SosProblem =
  'failed' | 'unconfirmed' | 'noContacts' | 'unreached' | 'unanswered';

export interface OwnSos {
  delivery: SosDelivery;
  startedAt: string;
  /** When it was queued or, once sent, when the contacts were alerted. */
  waitingSinceMs: number;
  /** Null until the server has confirmed one. */
  event: SosEvent | null;
}

type UnsentItems = readonly OutboxItem<SosAction>[];

const HEADLINE_SUFFIXES: Record<SosCause, string> = {
  manual: 'sent an SOS',
  crash: 'may have been in a crash',
  timer: 'missed a safety check-in',
  hike: 'is overdue from a hike',
};

/** Applies the unsent actions to the server's last known `openEvent`. */
export function deriveOwnSos(
  openEvent: SosEvent | null,
  items: UnsentItems,
): OwnSos | null {
  const event =
    openEvent && !isActionQueued(items, 'stop', openEvent) ? openEvent : null;
  const raiseItem = items
    .filter(item => item.payload.action === 'raise')
    .at(-1);
  if (raiseItem?.payload.action === 'raise') {
    const delivery = raiseItem.failure ? 'failed' : 'queued';
    return {
      delivery,
      startedAt: raiseItem.payload.startedAt,
      waitingSinceMs: raiseItem.enqueuedAtMs,
      event,
    };
  }
  if (!event) {
    return null;
  }
  const delivery = event.state === 'acknowledged' ? 'acknowledged' : 'sent';
  return {
    delivery,
    startedAt: event.startedAt,
    waitingSinceMs: Date.parse(event.alertedAt),
    event,
  };
}

export function isActionQueued(
  items: UnsentItems,
  action: SosAction['action'],
  event: SosEvent,
): boolean {
  return items.some(
    ({payload, failure}) =>
      !failure && payload.action === action && payload.id === event.id,
  );
}

/** An event returns to `active` when a later trigger joins it, which needs a new answer. */
export function isResponding(event: SosEvent, contactId: string): boolean {
  return (
    event.state === 'acknowledged' &&
    event.acks.some(ack => ack.contactId === contactId)
  );
}

/** Differs for each series of alerts of `event`. */
export function getAlertKey(event: SosEvent): string {
  return `${event.id}/${Date.parse(event.alertedAt)}`;
}

export function formatSosHeadline(event: SosEvent): string {
  return `${truncateName(event.displayName)} ${HEADLINE_SUFFIXES[event.cause]}`;
}

export function formatOwnSosTitle({delivery, event}: OwnSos): string {
  const responders =
    event?.recipients.filter(({contactId}) => isResponding(event, contactId)) ??
    [];
  return {
    queued: 'Sending your SOS',
    failed: "Your SOS didn't send",
    sent: 'SOS is active',
    acknowledged:
      responders.length === 1
        ? `${responders[0]?.name} is responding`
        : `${responders.length} people are responding`,
  }[delivery];
}

export function hasReachedNoOne(event: SosEvent): boolean {
  return event.recipients.every(({delivery}) => delivery === 'unreached');
}

/** "We couldn't reach Leo", or null if there is no such contact or someone is responding. */
export function describeUnreachedContacts(event: SosEvent): string | null {
  const names = event.recipients
    .filter(({delivery}) => delivery === 'unreached')
    .map(({name}) => truncateName(name));
  return names.length > 0 && event.state === 'active'
    ? `We couldn't reach ${formatList(names)}`
    : null;
}

/** Returns the reason to offer a text message, if there is one. */
export function findDeliveryProblem(
  {delivery, event, waitingSinceMs}: OwnSos,
  nowMs: number,
): SosProblem | null {
  const elapsedS = (nowMs - waitingSinceMs) / 1000;
  if (delivery === 'failed') {
    return 'failed';
  }
  if (delivery === 'queued') {
    return elapsedS >= CONFIRMATION_TIMEOUT_S ? 'unconfirmed' : null;
  }
  if (event?.recipients.length === 0) {
    return 'noContacts';
  }
  if (event && describeUnreachedContacts(event)) {
    return 'unreached';
  }
  // The server ends `pending` after 10 s, so this phone has lost its connection.
  if (event?.recipients.every(recipient => recipient.delivery === 'pending')) {
    return elapsedS >= MAX_PENDING_DELIVERY_S ? 'unconfirmed' : null;
  }
  return delivery === 'sent' && elapsedS >= ANSWER_TIMEOUT_S
    ? 'unanswered'
    : null;
}

export function describePosition(
  position: SosPosition | null,
  nowMs: number,
): {title: string; details: string} {
  if (!position) {
    return {title: 'No location yet', details: "Their phone hasn't sent one."};
  }
  const {accuracyM, address, at, battery} = position;
  const isLive = nowMs - Date.parse(at) < MAX_LIVE_POSITION_AGE_MS;
  const name = address || 'Address unknown';
  const details = [
    `Updated ${formatAge(at, nowMs)}`,
    accuracyM !== null &&
      accuracyM > MAX_PRECISE_ACCURACY_M &&
      `within ${formatDistance(accuracyM)}`,
    battery !== null && `battery ${battery}%`,
  ];
  return {
    title: isLive ? name : `Last known: ${name}`,
    details: details.filter(Boolean).join(' · '),
  };
}
