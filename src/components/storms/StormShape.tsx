import {memo} from 'react';
import {View} from 'react-native';

import type {Coordinate, StormFeature} from '@/api/generated';
import IconMarker from '@/components/map/IconMarker';
import {LIGHT_COLORS} from '@/constants/theme';
import {formatDayAndTime} from '@/domain/formatTime';
import {formatStormName, getStormTone} from '@/domain/storms';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

import {getStormIcon} from './getStormIcon';

// A cone or a watch can cover the whole map, which must stay readable under it.
const FILL_ALPHAS = {
  warning: '2E',
  forecast: '1A',
  watch: '14',
  advisory: '14',
};

interface Props {
  storm: StormFeature;
  onPress?(stormId: string): void;
}

/** Returns each polygon's rings, the outer one first. */
export function listStormPolygons({geometry}: StormFeature): Coordinate[][][] {
  return geometry.coordinates.map(rings =>
    rings.map(ring => ring.map(([lng = 0, lat = 0]) => ({lat, lng}))),
  );
}

/** One storm's area, path, position and forecast points. Render it inside a MapView. */
export default memo(function StormShape({storm, onPress}: Props) {
  const {Marker, Polygon, Polyline} = useServices().map;
  const tone = getStormTone(storm);
  const color = useColors()[tone];
  const [center, ...predictedPoints] = storm.track;
  const forecastPoints = storm.kind === 'cone' ? predictedPoints : [];
  const handlePress = onPress && (() => onPress(storm.id));

  return (
    <>
      {listStormPolygons(storm).map(([outerRing = [], ...holes], index) => (
        <Polygon
          key={index}
          points={outerRing}
          holes={holes}
          strokeColor={color}
          fillColor={color + FILL_ALPHAS[storm.level]}
        />
      ))}
      {predictedPoints.length > 0 && (
        <Polyline points={storm.track} color={color} width={2} isDashed />
      )}
      {forecastPoints.map(point => (
        <Marker
          key={point.at}
          position={point}
          contentKey={color}
          onPress={handlePress}
          accessibilityLabel={`Forecast for ${formatDayAndTime(point.at)}`}>
          <View
            className="size-3.5 rounded-full border-2 border-white"
            style={{backgroundColor: color}}
          />
        </Marker>
      ))}
      {center && (
        <IconMarker
          position={center}
          size={36}
          icon={getStormIcon(storm.name)}
          backgroundColor={LIGHT_COLORS[tone]}
          onPress={handlePress}
          accessibilityLabel={`${formatStormName(storm)}: last reported position`}
        />
      )}
    </>
  );
});
