import {Image} from 'react-native';

import {buildMessagePhotoPath} from '@/api/chat';
import {resolveImage} from '@/api/remoteImage';
import type {ChatMessage} from '@/domain/chat/messageRows';
import {useSession} from '@/runtime/SessionProvider';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export default function PhotoCard({message}: {message: ChatMessage}) {
  const session = useSession();
  const {id, localPhoto, payload} = message;
  const width = payload?.photo?.widthPx ?? localPhoto?.width;
  const height = payload?.photo?.heightPx ?? localPhoto?.height;
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, width && height ? width / height : 1),
  );
  return (
    <Image
      aria-label="Photo"
      source={
        localPhoto
          ? {uri: localPhoto.uri}
          : resolveImage(session, buildMessagePhotoPath(id, 'thumbnail'))
      }
      className="w-full bg-fill"
      style={{aspectRatio}}
    />
  );
}
