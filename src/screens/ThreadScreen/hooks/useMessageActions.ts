import {refetchResource} from '@/api/queryCache';
import {messageQueue} from '@/background/chat/messageQueue';
import type {ChatMessage} from '@/domain/chat/messageRows';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';

export function useMessageActions(message: ChatMessage) {
  const {id, threadId, kind, body, state, localPhoto} = message;
  const {api, outbox, queryClient, services, userId} = useSession();
  const queue = outbox.getQueue(messageQueue);
  const isQueued = state === 'sending' || state === 'failed';

  async function deleteFromOutbox() {
    queue.removeItems(item => item.payload.id === id);
    if (localPhoto) {
      await services.photos.deleteCopy(localPhoto);
    }
  }

  async function deleteFromServer() {
    await api.delete('/messages/{id}', {path: {id}});
    await refetchResource(queryClient, 'threads');
  }

  const deletion = useDestructiveAction({
    title: 'Delete this message?',
    message:
      state === 'sent'
        ? 'It will be removed for everyone in this chat.'
        : "It won't be sent.",
    confirmLabel: 'Delete',
    action: isQueued ? deleteFromOutbox : deleteFromServer,
  });

  return {
    canDelete: message.senderId === userId,
    deleteMessage: deletion.start,
    // The server delivers a held message when it is sent again without the hold.
    sendNow: () =>
      isQueued
        ? queue.retryItems(item => item.payload.id === id)
        : queue.enqueue({id, threadId, kind, body}),
  };
}
