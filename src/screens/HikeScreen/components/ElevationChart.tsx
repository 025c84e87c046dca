import {View} from 'react-native';
import Svg, {Polygon, Polyline} from 'react-native-svg';

import Text from '@/components/Text';
import {formatElevation} from '@/domain/formatUnits';
import {useColors} from '@/hooks/useColors';

const WIDTH = 350;
const HEIGHT = 64;
const MARGIN = 4;
// On a smaller scale, GPS drift would look like hills.
const MIN_RANGE_M = 50;

export default function ElevationChart({altitudesM}: {altitudesM: number[]}) {
  const colors = useColors();
  const [lowestM, highestM] = [
    Math.min(...altitudesM),
    Math.max(...altitudesM),
  ];
  const scale =
    (HEIGHT - 2 * MARGIN) / Math.max(MIN_RANGE_M, highestM - lowestM);
  const line = altitudesM
    .map((altitudeM, index) => [
      (index * WIDTH) / (altitudesM.length - 1),
      HEIGHT - MARGIN - (altitudeM - lowestM) * scale,
    ])
    .join(' ');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="label">Elevation</Text>
        <Text variant="caption">
          {formatElevation(lowestM)} to {formatElevation(highestM)}
        </Text>
      </View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none">
        <Polygon
          points={`0,${HEIGHT} ${line} ${WIDTH},${HEIGHT}`}
          fill={colors['primary-tint']}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
