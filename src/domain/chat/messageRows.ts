import dayjs from 'dayjs';

import type {Message, ThreadParticipant} from '@/api/generated';
import type {OutboxItem} from '@/outbox/types';

import {formatList} from '../formatText';
import type {Instant} from '../formatTime';
import type {OutgoingMessage} from './draft';
import type {ThreadHistory} from './history';

const SEPARATOR_GAP_MS = 60 * 60_000;

/** A message from the server or from the outbox. */
export interface ChatMessage extends OutgoingMessage {
  senderId: string;
  sentAt: Instant;
  state: 'sending' | 'failed' | 'held' | 'sent' | 'deleted';
  /** Why the server refused a failed message. */
  failureMessage?: string;
}

export interface MessageRow extends ChatMessage {
  senderName: string;
  /** The first message of a day, or after an hour without one. */
  hasTimeSeparator: boolean;
  /** The first of a run by one sender. */
  startsGroup: boolean;
  /** "Sent" or "Read by Leo", on the user's latest delivered message. */
  receiptText?: string;
}

export function buildMessageRows(
  history: ThreadHistory | undefined,
  outboxItems: readonly OutboxItem<OutgoingMessage>[],
  userId: string,
): MessageRow[] {
  const {messages = [], heldMessages = [], participants = []} = history ?? {};
  const storedMessages = [...messages, ...heldMessages].map(toChatMessage);
  const storedIds = new Set(storedMessages.map(message => message.id));
  const queuedMessages = outboxItems
    .filter(item => !storedIds.has(item.payload.id))
    .map(item => toQueuedMessage(item, userId));
  const latestOwn = messages
    .filter(message => message.senderId === userId && !message.isDeleted)
    .at(-1);

  return [...storedMessages, ...queuedMessages].map((message, index, all) => {
    const previous = all[index - 1];
    const hasTimeSeparator = !previous || isSeparated(previous, message);
    return {
      ...message,
      senderName:
        participants.find(sender => sender.userId === message.senderId)
          ?.displayName ?? '',
      hasTimeSeparator,
      startsGroup: hasTimeSeparator || previous.senderId !== message.senderId,
      receiptText:
        message.id === latestOwn?.id
          ? formatReceipt(latestOwn, participants)
          : undefined,
    };
  });
}

function toChatMessage(message: Message): ChatMessage {
  const state = message.sequence === 0 ? 'held' : 'sent';
  return {...message, state: message.isDeleted ? 'deleted' : state};
}

function toQueuedMessage(
  {payload, enqueuedAtMs, failure}: OutboxItem<OutgoingMessage>,
  senderId: string,
): ChatMessage {
  return {
    ...payload,
    senderId,
    sentAt: enqueuedAtMs,
    state: failure ? 'failed' : 'sending',
    failureMessage: failure?.message,
  };
}

function isSeparated(previous: ChatMessage, message: ChatMessage): boolean {
  const sentAt = dayjs(message.sentAt);
  return (
    sentAt.diff(previous.sentAt) >= SEPARATOR_GAP_MS ||
    sentAt.date() !== dayjs(previous.sentAt).date()
  );
}

// `readBy` dates from when the message was fetched, whereas the participants stay current.
function formatReceipt(
  {sequence, senderId}: Message,
  participants: ThreadParticipant[],
): string {
  const readerNames = participants
    .filter(
      reader =>
        reader.userId !== senderId &&
        reader.joinSequence < sequence &&
        sequence <= reader.readSequence,
    )
    .map(reader => reader.displayName);
  return readerNames.length > 0 ? `Read by ${formatList(readerNames)}` : 'Sent';
}
