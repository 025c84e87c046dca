import {getBoundsOfDistance} from 'geolib';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {Coordinate} from '@/api/generated';

import FittedMap from './FittedMap';
import IconMarker from './IconMarker';
import RadiusCircle from './RadiusCircle';

interface Props {
  name: string;
  icon: LucideIcon;
  center: Coordinate;
  radiusM: number;
}

/** Shows the area of Home or a Spot. It takes the screen's spare height. */
export default function RadiusMap({name, icon, center, radiusM}: Props) {
  const corners = getBoundsOfDistance(center, radiusM).map(
    ({latitude, longitude}) => ({lat: latitude, lng: longitude}),
  );
  return (
    <View className="min-h-48 grow overflow-hidden rounded-xl border border-border">
      <FittedMap
        accessibilityLabel={`Map of ${name}`}
        points={corners}
        isInteractive={false}>
        <RadiusCircle center={center} radiusM={radiusM} />
        <IconMarker
          icon={icon}
          size={36}
          position={center}
          accessibilityLabel={name}
        />
      </FittedMap>
    </View>
  );
}
