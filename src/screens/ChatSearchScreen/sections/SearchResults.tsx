import {useQuery} from '@tanstack/react-query';
import SearchXIcon from 'lucide-react-native/icons/search-x';

import {createMessageSearchQuery} from '@/api/chat';
import type {Message, MessageKind} from '@/api/generated';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import {useSession} from '@/runtime/SessionProvider';

import ResultRow from '../components/ResultRow';

const SECTIONS: {title: string; kinds: MessageKind[]}[] = [
  {title: 'Places', kinds: ['place']},
  {title: 'Photos', kinds: ['photo']},
  {title: 'Messages', kinds: ['text', 'storm']},
];

export default function SearchResults({text}: {text: string}) {
  const query = useQuery(createMessageSearchQuery(useSession(), text));
  return (
    <QueryView query={query}>
      {({messages}) =>
        messages.length > 0 ? (
          groupByKind(messages).map(({title, matches}) => (
            <Section key={title} title={title}>
              {matches.map(message => (
                <ResultRow key={message.id} message={message} />
              ))}
            </Section>
          ))
        ) : (
          <EmptyState
            icon={SearchXIcon}
            title="Nothing found"
            message="Try fewer words, or just the start of one."
          />
        )
      }
    </QueryView>
  );
}

function groupByKind(messages: Message[]) {
  return SECTIONS.map(({title, kinds}) => ({
    title,
    matches: messages.filter(message => kinds.includes(message.kind)),
  })).filter(({matches}) => matches.length > 0);
}
