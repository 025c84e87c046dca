import {getBoundsOfDistance} from 'geolib';
import HouseIcon from 'lucide-react-native/icons/house';
import {View} from 'react-native';

import type {Coordinate} from '@/api/generated';
import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

interface Props {
  home: Coordinate;
  radiusM: number;
}

export default function HomeMap({home, radiusM}: Props) {
  const {Circle} = useServices().map;
  const {primary} = useColors();
  const corners = getBoundsOfDistance(home, radiusM).map(
    ({latitude, longitude}) => ({lat: latitude, lng: longitude}),
  );
  return (
    <View className="min-h-40 grow overflow-hidden rounded-xl border border-border">
      <FittedMap
        accessibilityLabel="Map of Home"
        points={corners}
        isInteractive={false}>
        <Circle
          center={home}
          radiusM={radiusM}
          fillColor={`${primary}26`}
          strokeColor={primary}
        />
        <IconMarker
          icon={HouseIcon}
          position={home}
          accessibilityLabel="Home"
        />
      </FittedMap>
    </View>
  );
}
