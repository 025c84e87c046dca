import SearchIcon from 'lucide-react-native/icons/search';
import {useState} from 'react';

import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import SearchField from '@/components/SearchField';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

import SearchResults from './sections/SearchResults';

export default function ChatSearchScreen() {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen title="Search">
      <SearchField
        placeholder="Messages, photos, places"
        value={text}
        onChange={setText}
      />
      {searchText === '' ? (
        <EmptyState
          icon={SearchIcon}
          title="Search all your chats"
          message="Type a word from a message, a photo's caption or a place's name."
        />
      ) : (
        <SearchResults text={searchText} />
      )}
    </Screen>
  );
}
