import {useNavigation} from '@react-navigation/native';
import MountainIcon from 'lucide-react-native/icons/mountain';

import type {HikeFields} from '@/api/generated';
import ListRow from '@/components/ListRow';
import {formatDay, formatDuration} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {getHikeTitle} from '@/domain/hike/getHikeTitle';

interface Props {
  hikeId: string;
  hike: HikeFields;
}

export default function HikeRow({hikeId, hike}: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MountainIcon}
      title={getHikeTitle(hike.name, hike.startedAt)}
      subtitle={[
        formatDay(hike.startedAt),
        formatDistance(hike.distanceM),
        formatDuration(hike.durationS),
      ].join(' · ')}
      onPress={() => navigation.navigate('Hike', {hikeId})}
    />
  );
}
