import {useQuery} from '@tanstack/react-query';

import {createReceiptsQuery} from '@/api/chat';
import Avatar from '@/components/Avatar';
import ListRow from '@/components/ListRow';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {formatDayAndTime} from '@/domain/formatTime';
import {useSession} from '@/runtime/SessionProvider';

export default function ReceiptList({messageId}: {messageId: string}) {
  const session = useSession();
  const query = useQuery(createReceiptsQuery(session, messageId));
  return (
    <QueryView query={query}>
      {({receipts}) =>
        receipts.length > 0 ? (
          receipts.map(({userId, displayName, readAt}) => (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} userId={userId} />}
              title={`Read by ${userId === session.userId ? 'you' : displayName}`}
              subtitle={formatDayAndTime(readAt)}
            />
          ))
        ) : (
          <Text className="mb-2 text-muted">Nobody has read this yet.</Text>
        )
      }
    </QueryView>
  );
}
