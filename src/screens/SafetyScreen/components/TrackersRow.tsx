import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import RadarIcon from 'lucide-react-native/icons/radar';

import {undismissedTrackersAtom} from '@/atoms/trackers';
import ListRow from '@/components/ListRow';
import LockedBadge from '@/components/plan/LockedBadge';
import {formatCount} from '@/domain/formatText';

export default function TrackersRow() {
  const navigation = useNavigation();
  const suspectCount = useAtomValue(undismissedTrackersAtom).length;
  return (
    <ListRow
      icon={RadarIcon}
      tone={suspectCount > 0 ? 'danger' : 'primary'}
      title="Trackers"
      subtitle={
        suspectCount > 0
          ? `${formatCount(suspectCount, 'device')} moved with you`
          : 'Find tags that follow you'
      }
      trailing={<LockedBadge feature="trackers" tierName="Core" />}
      onPress={() => navigation.navigate('Trackers')}
    />
  );
}
