import {useWindowDimensions, View} from 'react-native';

import type {Coordinate} from '@/api/generated';
import FittedMap from '@/components/map/FittedMap';
import PersonMarker from '@/components/map/PersonMarker';
import {BRAND_COLORS} from '@/constants/theme';
import {useServices} from '@/services/ServicesProvider';

// A smaller circle would lie under the marker.
const MIN_CIRCLE_RADIUS_M = 90;

interface Props {
  userId: string;
  name: string;
  position: Coordinate & {accuracyM: number | null};
}

export default function SosMap({userId, name, position}: Props) {
  const {Circle} = useServices().map;
  const window = useWindowDimensions();
  return (
    <View className="bg-fill" style={{height: window.height / 4}}>
      <FittedMap
        accessibilityLabel={`Map around ${name}`}
        points={[position]}
        isInteractive={false}>
        <Circle
          center={position}
          radiusM={Math.max(position.accuracyM ?? 0, MIN_CIRCLE_RADIUS_M)}
          fillColor={`${BRAND_COLORS.sos}2E`}
        />
        <PersonMarker
          people={[{userId, name}]}
          position={position}
          accessibilityLabel={name}
        />
      </FittedMap>
    </View>
  );
}
