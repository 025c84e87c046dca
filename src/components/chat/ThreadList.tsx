import {useNavigation} from '@react-navigation/native';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import {View} from 'react-native';

import type {ThreadSummary} from '@/api/generated';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import {useThreads} from '@/hooks/useThreads';

import ThreadRow from './ThreadRow';

interface Props {
  onSelect(threadId: string): void;
  filter?(thread: ThreadSummary): boolean;
}

export default function ThreadList({onSelect, filter = () => true}: Props) {
  const navigation = useNavigation();
  return (
    <QueryView query={useThreads()}>
      {threads =>
        threads.length > 0 ? (
          <View>
            {threads.filter(filter).map(thread => (
              <ThreadRow
                key={thread.id}
                thread={thread}
                onPress={() => onSelect(thread.id)}
              />
            ))}
          </View>
        ) : (
          <EmptyState
            icon={MessageCircleIcon}
            title="Chat with your family"
            message="A circle comes with a group chat and a private chat with each person."
            action={{
              label: 'Create or join a circle',
              onPress: () => navigation.navigate('Circle'),
            }}
          />
        )
      }
    </QueryView>
  );
}
