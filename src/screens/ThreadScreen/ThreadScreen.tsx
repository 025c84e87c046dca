import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import SearchIcon from 'lucide-react-native/icons/search';

import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {useThreads} from '@/hooks/useThreads';
import type {StackScreenProps} from '@/navigation/types';

import Composer from './sections/Composer';
import MessageList from './sections/MessageList';

export default function ThreadScreen({
  navigation,
  route,
}: StackScreenProps<'Thread'>) {
  const {threadId, userId, focusSequence} = route.params;
  const threadsQuery = useThreads();
  const thread = threadsQuery.data?.find(({id, peerId}) =>
    userId ? peerId === userId : id === threadId,
  );
  const showLatest = () => navigation.setParams({focusSequence: undefined});

  if (!thread) {
    return (
      <Screen title="Chat">
        <QueryView query={threadsQuery}>
          {() => (
            <EmptyState
              icon={MessageCircleOffIcon}
              title="This chat is no longer available"
              message="Chats belong to a circle and close when you leave it."
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={thread.title}
      isScrollable={false}
      headerTrailing={
        <IconButton
          icon={SearchIcon}
          label="Search chats"
          onPress={() => navigation.navigate('ChatSearch')}
        />
      }
      footer={
        thread.canSend ? (
          <Composer key={thread.id} thread={thread} onSend={showLatest} />
        ) : (
          <Banner
            tone="muted"
            message="This person is no longer in your circle."
          />
        )
      }>
      <MessageList
        key={`${thread.id}/${focusSequence}`}
        thread={thread}
        focusSequence={focusSequence}
        onShowLatest={showLatest}
      />
    </Screen>
  );
}
