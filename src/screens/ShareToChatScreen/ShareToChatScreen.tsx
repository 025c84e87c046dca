import {useAtomValue} from 'jotai';
import FileXIcon from 'lucide-react-native/icons/file-x';
import {useEffect} from 'react';

import {appendToDraftAtom, pendingSharesAtom} from '@/atoms/chat';
import {
  acceptShare,
  discardPendingShares,
} from '@/background/chat/incomingShares';
import Banner from '@/components/Banner';
import ThreadList from '@/components/chat/ThreadList';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

const SUPPORTED_CONTENT = 'Chats take text, links and photos.';

export default function ShareToChatScreen({
  navigation,
  route: {params: attachment},
}: StackScreenProps<'ShareToChat'>) {
  const session = useSession();
  const shares = useAtomValue(pendingSharesAtom);
  const unsupportedCount = shares.filter(
    share => share.content.kind === 'unsupported',
  ).length;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        discardPendingShares(session),
      ),
    [navigation, session],
  );

  function openThread(threadId: string) {
    if (attachment) {
      const addition = {attachments: [attachment]};
      session.store.set(appendToDraftAtom, threadId, addition);
    }
    shares.forEach(share => acceptShare(session, share, threadId));
    navigation.replace('Thread', {threadId});
  }

  if (unsupportedCount > 0 && unsupportedCount === shares.length) {
    return (
      <Screen title="Share to a chat">
        <EmptyState
          icon={FileXIcon}
          title="That file can't be shared"
          message={SUPPORTED_CONTENT}
          action={{label: 'OK', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Share to a chat">
      {unsupportedCount > 0 && (
        <Banner
          tone="moderate"
          message={`Some files were left out. ${SUPPORTED_CONTENT}`}
        />
      )}
      <ThreadList onSelect={openThread} filter={thread => thread.canSend} />
    </Screen>
  );
}
