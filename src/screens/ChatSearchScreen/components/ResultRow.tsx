import {useNavigation} from '@react-navigation/native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import {Image, View} from 'react-native';

import {buildMessagePhotoPath} from '@/api/chat';
import type {Message} from '@/api/generated';
import {resolveImage} from '@/api/remoteImage';
import IconTile from '@/components/IconTile';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {formatTimeOrDay} from '@/domain/chat/formatTimeOrDay';
import {useMemberName} from '@/hooks/useMemberName';
import {useThreads} from '@/hooks/useThreads';
import {useSession} from '@/runtime/SessionProvider';

export default function ResultRow({message}: {message: Message}) {
  const {id, threadId, sequence, payload, body} = message;
  const navigation = useNavigation();
  const session = useSession();
  const senderName = useMemberName(message.senderId);
  const thread = useThreads().data?.find(other => other.id === threadId);
  const details = new Set([
    senderName,
    thread?.title,
    formatTimeOrDay(message.sentAt),
  ]);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Thread', {threadId, focusSequence: sequence})
      }
      className="min-h-14 flex-row items-center gap-3 py-2">
      {payload.photo ? (
        <Image
          source={resolveImage(session, buildMessagePhotoPath(id, 'thumbnail'))}
          className="size-10 rounded-xl bg-fill"
        />
      ) : (
        <IconTile icon={payload.place ? MapPinIcon : MessageCircleIcon} />
      )}
      <View className="flex-1">
        <Text numberOfLines={2}>
          {(payload.place ?? payload.storm)?.name ?? body}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {[...details].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}
