import {v4 as createUuid} from 'uuid';

import {ApiError, createUnreachableError} from '@/api/ApiError';
import {REQUEST_TIMEOUT_MS} from '@/api/client';
import type {MessageDraft, ThreadSummary} from '@/api/generated';
import {
  type Draft,
  type OutgoingMessage,
  splitDraft,
} from '@/domain/chat/draft';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

export const messageQueue: QueueDefinition<OutgoingMessage> = {
  name: 'messages',
  waitsFor: ['sos'],
  async send(messages, session) {
    const {photos} = session.services;
    for (const {localPhoto, ...draft} of messages) {
      if (!session.realtime.isConnected) {
        throw createUnreachableError();
      }
      if (localPhoto) {
        await session.api.put('/messages/{id}/photo', {
          path: {id: draft.id},
          body: await photos.createUploadForm('photo', localPhoto),
        });
      }
      await sendDraftFrame(session, draft);
      if (localPhoto) {
        photos.deleteCopy(localPhoto).catch(console.warn);
      }
    }
  },
};

export function enqueueDraft(
  {outbox, services}: Session,
  {id: threadId, title}: ThreadSummary,
  draft: Draft,
  holdWhileDriving: boolean,
): void {
  for (const content of splitDraft(draft)) {
    outbox
      .getQueue(messageQueue)
      .enqueue({id: createUuid(), threadId, holdWhileDriving, ...content});
  }
  services.shareTargets.reportMessageSent({threadId, title});
}

/** Resolves when the server echoes the message. */
function sendDraftFrame({realtime}: Session, draft: MessageDraft) {
  return new Promise<void>((resolve, reject) => {
    function finish(error?: ApiError) {
      clearTimeout(timer);
      unsubscribe();
      return error ? reject(error) : resolve();
    }
    const failAsUnreachable = () => finish(createUnreachableError());
    const timer = setTimeout(failAsUnreachable, REQUEST_TIMEOUT_MS);
    const unsubscribe = combineSubscriptions(
      realtime.disconnections.subscribe(failAsUnreachable),
      realtime.subscribe('message:send', ({data}) => {
        if (data.id === draft.id) {
          finish();
        }
      }),
      realtime.subscribe('error', ({data}) => {
        if (data.id === draft.id) {
          finish(new ApiError(data.status, data));
        }
      }),
    );
    if (!realtime.send({type: 'message:send', data: draft})) {
      failAsUnreachable();
    }
  });
}
