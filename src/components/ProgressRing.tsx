import Svg, {Circle} from 'react-native-svg';

import type {Tone} from '@/constants/tones';
import {useColors} from '@/hooks/useColors';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none'};

interface Props {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  tone: Tone;
}

export default function ProgressRing({fraction, size, tone}: Props) {
  const colors = useColors();
  const trackColor = tone === 'muted' ? colors.border : colors[`${tone}-tint`];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle {...RING_PROPS} stroke={trackColor} />
      {fraction > 0 && (
        <Circle
          {...RING_PROPS}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      )}
    </Svg>
  );
}
