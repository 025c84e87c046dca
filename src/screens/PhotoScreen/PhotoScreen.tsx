import DownloadIcon from 'lucide-react-native/icons/download';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {Image} from 'react-native';

import {buildMessagePhotoPath} from '@/api/chat';
import {resolveImage} from '@/api/remoteImage';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useSavePhoto} from '@/hooks/useSavePhoto';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import ZoomView from './components/ZoomView';

export default function PhotoScreen({route}: StackScreenProps<'Photo'>) {
  const {messageId, caption} = route.params;
  const session = useSession();
  const save = useSavePhoto(messageId);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen
      title="Photo"
      isScrollable={false}
      headerTrailing={
        <IconButton
          icon={DownloadIcon}
          label="Save photo"
          isDisabled={save.isPending}
          onPress={save.mutate}
        />
      }
      footer={
        caption && (
          <Text numberOfLines={4} className="text-center">
            {caption}
          </Text>
        )
      }>
      {hasFailed ? (
        <EmptyState
          icon={ImageOffIcon}
          title="That photo didn't load"
          message="Check your connection. The sender may also have deleted it."
          action={{label: 'Try again', onPress: () => setHasFailed(false)}}
        />
      ) : (
        <ZoomView>
          <Image
            alt={caption || 'Photo'}
            source={resolveImage(
              session,
              buildMessagePhotoPath(messageId, 'full'),
            )}
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            className="flex-1"
          />
        </ZoomView>
      )}
    </Screen>
  );
}
