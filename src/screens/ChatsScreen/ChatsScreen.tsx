import {useNavigation} from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';

import ThreadList from '@/components/chat/ThreadList';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import {useThreads} from '@/hooks/useThreads';

export default function ChatsScreen() {
  const navigation = useNavigation();
  const hasThreads = Boolean(useThreads().data?.length);
  return (
    <Screen
      title="Chats"
      headerTrailing={
        hasThreads && (
          <IconButton
            icon={SearchIcon}
            label="Search chats"
            onPress={() => navigation.navigate('ChatSearch')}
          />
        )
      }>
      <ThreadList
        onSelect={threadId => navigation.navigate('Thread', {threadId})}
      />
    </Screen>
  );
}
