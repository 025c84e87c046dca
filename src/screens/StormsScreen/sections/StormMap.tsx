import HouseIcon from 'lucide-react-native/icons/house';
import {useWindowDimensions, View} from 'react-native';

import type {Coordinate, StormFeature} from '@/api/generated';
import FittedMap from '@/components/map/FittedMap';
import IconMarker from '@/components/map/IconMarker';
import StormShape, {listStormPolygons} from '@/components/storms/StormShape';
import {computeDistanceM} from '@/domain/geo';
import {formatStormName} from '@/domain/storms';

const HEIGHT_FRACTION = 0.28;
// A storm near a traveling member would shrink to a dot if a distant Home had to fit too.
const MAX_HOME_DISTANCES_M = {warning: 60_000, cone: 400_000};

interface Props {
  storm: StormFeature;
  home: Coordinate | undefined;
}

export default function StormMap({storm, home}: Props) {
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <View className="bg-fill" style={{height}}>
      <FittedMap
        accessibilityLabel={`Map of ${formatStormName(storm)}`}
        points={listFittedPoints(storm, home)}>
        <StormShape storm={storm} />
        {home && (
          <IconMarker
            position={home}
            icon={HouseIcon}
            size={36}
            zIndex={1}
            accessibilityLabel="Home"
          />
        )}
      </FittedMap>
    </View>
  );
}

function listFittedPoints(storm: StormFeature, home: Coordinate | undefined) {
  const points: Coordinate[] = [
    ...storm.track.slice(0, 1),
    ...listStormPolygons(storm).flat(2),
  ];
  const maxDistanceM = MAX_HOME_DISTANCES_M[storm.kind];
  if (
    home &&
    points.some(point => computeDistanceM(point, home) <= maxDistanceM)
  ) {
    points.unshift(home);
  }
  // Bounds around both sides of the antimeridian would span the globe.
  const referenceLng = points[0]?.lng ?? 0;
  return points.filter(({lng}) => Math.abs(lng - referenceLng) <= 180);
}
