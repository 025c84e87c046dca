import {View} from 'react-native';
import {match} from 'ts-pattern';

import Avatar from '@/components/Avatar';
import Text from '@/components/Text';
import type {MessageRow} from '@/domain/chat/messageRows';
import {formatDayAndTime} from '@/domain/formatTime';
import {useSession} from '@/runtime/SessionProvider';
import {mergeClasses} from '@/utils/mergeClasses';

import MessageBubble from './MessageBubble';

interface Props {
  row: MessageRow;
  showsSender: boolean;
  isHighlighted: boolean;
  onSelect(): void;
}

export default function MessageItem({
  row,
  showsSender,
  isHighlighted,
  onSelect,
}: Props) {
  const isOwn = row.senderId === useSession().userId;
  const hasSenderColumn = showsSender && !isOwn;
  const statusText = formatStatus(row);
  return (
    <View className={row.startsGroup ? 'pt-2' : 'pt-0'}>
      {row.hasTimeSeparator && (
        <Text variant="footnote" className="pb-3 pt-1 text-center">
          {formatDayAndTime(row.sentAt)}
        </Text>
      )}
      {hasSenderColumn && row.startsGroup && (
        <Text
          variant="footnote"
          numberOfLines={1}
          className="pb-0.5 pl-16 pr-5">
          {row.senderName}
        </Text>
      )}
      <View
        className={mergeClasses(
          'flex-row gap-2 px-5 py-0.5',
          isOwn ? 'justify-end' : 'justify-start',
          isHighlighted ? 'bg-moderate-tint' : 'bg-surface',
        )}>
        {hasSenderColumn && (
          <View className="w-7 pt-2">
            {row.startsGroup && (
              <Avatar name={row.senderName} userId={row.senderId} size={28} />
            )}
          </View>
        )}
        <MessageBubble message={row} isOwn={isOwn} onSelect={onSelect} />
      </View>
      {statusText ? (
        <Text
          variant="footnote"
          className={mergeClasses(
            'px-5 py-0.5 text-right',
            row.state === 'failed' && 'text-danger',
          )}>
          {statusText}
        </Text>
      ) : null}
    </View>
  );
}

function formatStatus(row: MessageRow): string | undefined {
  return match(row.state)
    .with('sending', () => 'Sending…')
    .with('held', () => 'Sends when they park, within an hour')
    .with('failed', () => `Not sent. ${row.failureMessage}`)
    .otherwise(() => row.receiptText);
}
