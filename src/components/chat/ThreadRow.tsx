import UsersIcon from 'lucide-react-native/icons/users';
import {View} from 'react-native';

import type {ThreadSummary} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {formatTimeOrDay} from '@/domain/chat/formatTimeOrDay';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {useMemberName} from '@/hooks/useMemberName';
import {formatUnreadCount} from '@/hooks/useThreads';
import {mergeClasses} from '@/utils/mergeClasses';

interface Props {
  thread: ThreadSummary;
  onPress(): void;
}

export default function ThreadRow({thread, onPress}: Props) {
  const {kind, title, peerId, lastMessage, unreadCount} = thread;
  const senderName = useMemberName(lastMessage?.senderId);
  const prefix =
    senderName && lastMessage?.senderId !== peerId ? `${senderName}: ` : '';
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 2 : 1;
  const time = lastMessage && (
    <Text variant="footnote">{formatTimeOrDay(lastMessage.sentAt)}</Text>
  );
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      {kind === 'circle' ? (
        <View className="size-12 items-center justify-center rounded-full bg-primary-tint">
          <Icon icon={UsersIcon} color="primary" size={24} />
        </View>
      ) : (
        <Avatar name={title} userId={peerId} size={48} />
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={lineCount}>
          {title}
        </Text>
        <Text
          variant="caption"
          numberOfLines={lineCount}
          className={mergeClasses(
            unreadCount > 0 && 'font-semibold text-text',
          )}>
          {lastMessage ? prefix + lastMessage.text : 'No messages yet'}
        </Text>
        {isTextLarge && time}
      </View>
      <View className="items-end gap-1">
        {!isTextLarge && time}
        {unreadCount > 0 && (
          <View className="min-w-5 rounded-full bg-primary px-1.5 py-0.5">
            <Text
              aria-label={`${unreadCount} unread`}
              className="text-center font-bold text-xs text-surface">
              {formatUnreadCount(unreadCount)}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}
