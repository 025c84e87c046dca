import {Image, View} from 'react-native';

import {resolveImage} from '@/api/remoteImage';
import {AVATAR_COLORS} from '@/constants/theme';
import {getInitial} from '@/domain/formatText';
import {useCircleMembers} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useSession} from '@/runtime/SessionProvider';

import Text from './Text';

interface Props {
  name: string;
  /** Selects the photo and color of the current user or a circle member. */
  userId?: string;
  size?: number;
  onPhotoLoad?(): void;
}

export default function Avatar({name, userId, size = 40, onPhotoLoad}: Props) {
  const session = useSession();
  const currentUser = useCurrentUser();
  const members = useCircleMembers();
  const memberIndex = members.findIndex(member => member.userId === userId);
  const photoPath =
    userId === currentUser.id
      ? currentUser.avatarUrl
      : members[memberIndex]?.avatarUrl;
  const dimensions = {width: size, height: size};
  const backgroundColor = AVATAR_COLORS[memberIndex] ?? AVATAR_COLORS[0];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{...dimensions, backgroundColor}}>
      <Text
        allowFontScaling={false}
        className="font-bold text-white"
        style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
        {getInitial(name)}
      </Text>
      {photoPath ? (
        <Image
          source={resolveImage(session, photoPath)}
          onLoad={onPhotoLoad}
          // A map marker is captured as a bitmap as soon as the photo loads.
          fadeDuration={0}
          className="absolute"
          style={dimensions}
        />
      ) : null}
    </View>
  );
}
