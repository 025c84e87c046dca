import {useNavigation} from '@react-navigation/native';
import HouseIcon from 'lucide-react-native/icons/house';

import type {StormHome} from '@/api/generated';
import ListRow, {type ListRowProps} from '@/components/ListRow';

export default function HomeZoneRow({home}: {home: StormHome | undefined}) {
  const navigation = useNavigation();
  return home ? (
    <ListRow icon={HouseIcon} {...describeZone(home)} />
  ) : (
    <ListRow
      icon={HouseIcon}
      title="Set your Home"
      subtitle="See its evacuation zone and when a storm would reach it."
      onPress={() => navigation.navigate('Home')}
    />
  );
}

function describeZone({evacuationZone, hasZoneData}: StormHome): ListRowProps {
  if (evacuationZone !== null) {
    return {
      title: `Home is in Zone ${evacuationZone}`,
      subtitle: "That isn't an order to leave. Go if officials call your zone.",
    };
  }
  return {
    tone: 'muted',
    title: hasZoneData
      ? 'Home is outside the mapped zones'
      : 'No evacuation zone map for Home',
    subtitle: 'Check with your county. Officials can order any area to leave.',
  };
}
