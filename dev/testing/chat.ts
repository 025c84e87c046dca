import type {
  Message,
  MessageDraft,
  ThreadPage,
  ThreadSummary,
} from '@/api/generated';

import {createTestCircle, DANA_ID, MAYA_ID, START_TIME} from './fixtures';
import {TestPhone} from './TestPhone';

export const CIRCLE_THREAD: ThreadSummary = {
  id: 'circle-thread',
  kind: 'circle',
  title: 'Rivera family',
  canSend: true,
  unreadCount: 0,
};

/** A text from Maya in the circle's thread. */
export function createMessage(
  sequence: number,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: `message-${sequence}`,
    threadId: CIRCLE_THREAD.id,
    senderId: MAYA_ID,
    kind: 'text',
    body: `Text ${sequence}`,
    payload: {},
    sentAt: START_TIME,
    readBy: [],
    sequence,
    revision: sequence,
    isDeleted: false,
    ...overrides,
  };
}

export function createPage(
  messages: Message[],
  overrides: Partial<ThreadPage> = {},
): ThreadPage {
  return {
    messages,
    heldMessages: [],
    hasMore: false,
    lastSequence: messages.at(-1)?.revision ?? 0,
    participants: createTestCircle().members.map(({userId, displayName}) => ({
      userId,
      displayName,
      joinSequence: 0,
      readSequence: 0,
    })),
    ...overrides,
  };
}

export function createChatPhone(messages: Message[] = []): TestPhone {
  const phone = new TestPhone();
  phone.api.respond('GET /threads', {threads: [CIRCLE_THREAD]});
  phone.api.respond('GET /threads/{id}', createPage(messages));
  phone.api.respond('GET /threads/{id}/warnings', {warnings: []});
  return phone;
}

export function listSentDrafts({services}: TestPhone): MessageDraft[] {
  return services.socket.receivedFrames.flatMap(frame =>
    frame.type === 'message:send' ? [frame.data] : [],
  );
}

/** Makes the fake server store and echo each message that the phone sends. */
export function acknowledgeMessages({services: {socket}}: TestPhone): void {
  let sequence = 100;
  socket.clientFrames.subscribe(frame => {
    if (frame.type === 'message:send') {
      const fields = {...frame.data, senderId: DANA_ID};
      const data = createMessage(++sequence, fields);
      socket.sendFrame({type: 'message:send', data});
    }
  });
}
