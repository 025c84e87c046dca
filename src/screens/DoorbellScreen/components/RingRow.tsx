import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import HouseIcon from 'lucide-react-native/icons/house';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import type {DoorbellRing} from '@/api/generated';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {formatList} from '@/domain/formatText';
import {formatDayAndTime} from '@/domain/formatTime';
import {useCircleMembers} from '@/hooks/useCircle';
import {useMemberName} from '@/hooks/useMemberName';
import {useSession} from '@/runtime/SessionProvider';

const PRESENCE_GROUPS = [
  {status: 'home', label: 'Home', icon: HouseIcon, color: 'low'},
  {
    status: 'nearly_home',
    label: 'Nearly home',
    icon: NavigationIcon,
    color: 'primary',
  },
  {status: 'away', label: 'Away', icon: MapPinIcon, color: 'muted'},
  {
    status: 'unknown',
    label: 'Unknown',
    icon: CircleQuestionMarkIcon,
    color: 'moderate',
  },
] as const;

interface Props {
  ring: DoorbellRing;
  showsOwner: boolean;
}

export default function RingRow({ring, showsOwner}: Props) {
  const {userId} = useSession();
  const ownerName = useMemberName(ring.ownerId) ?? 'A member';
  const members = [
    ...useCircleMembers().filter(member => member.userId !== userId),
    {userId, displayName: 'you'},
  ];
  const statusByUser = new Map(
    ring.presences.map(presence => [presence.userId, presence.status]),
  );

  return (
    <View accessible className="gap-1.5 border-b border-border py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{formatDayAndTime(ring.rangAt)}</Text>
        {showsOwner && (
          <Text variant="caption">
            {ring.ownerId === userId
              ? 'Your doorbell'
              : `${ownerName}'s doorbell`}
          </Text>
        )}
      </View>
      {PRESENCE_GROUPS.map(({status, label, ...iconProps}) => {
        const names = members
          .filter(member => statusByUser.get(member.userId) === status)
          .map(member => member.displayName);
        return names.length === 0 ? null : (
          <View key={status} className="flex-row items-center gap-2">
            <Icon {...iconProps} size={16} />
            <Text className="flex-1 text-sm">{`${label}: ${formatList(names)}`}</Text>
          </View>
        );
      })}
    </View>
  );
}
