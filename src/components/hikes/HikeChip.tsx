import {useNavigation} from '@react-navigation/native';
import MountainIcon from 'lucide-react-native/icons/mountain';

import Icon from '@/components/Icon';
import MapChip from '@/components/map/MapChip';
import {useHikeStatus} from '@/hooks/useHikeStatus';

/** The Map's way back to a hike in progress. */
export default function HikeChip() {
  const navigation = useNavigation();
  const status = useHikeStatus();
  if (status === null) {
    return null;
  }
  return (
    <MapChip
      label={status}
      leading={<Icon icon={MountainIcon} color="primary" size={18} />}
      onPress={() => navigation.navigate('Hikes')}
    />
  );
}
