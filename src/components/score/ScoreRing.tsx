import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import Text from '@/components/Text';
import type {Tone} from '@/constants/tones';
import {useColors} from '@/hooks/useColors';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none'};

interface Props {
  score: number | null;
  tone: Tone;
  isCompact?: boolean;
}

export default function ScoreRing({score, tone, isCompact}: Props) {
  const colors = useColors();
  const size = isCompact ? 72 : 164;
  const trackColor = tone === 'muted' ? colors.border : colors[`${tone}-tint`];
  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? 'No Worry Score' : `Worry Score ${score} out of 10`
      }>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING_PROPS} stroke={trackColor} />
        {score !== null && (
          <Circle
            {...RING_PROPS}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 10, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          allowFontScaling={false}
          className={isCompact ? 'font-bold text-2xl' : 'font-bold text-6xl'}>
          {score ?? '?'}
        </Text>
        {score !== null && !isCompact && (
          <Text variant="caption" allowFontScaling={false}>
            out of 10
          </Text>
        )}
      </View>
    </View>
  );
}
