import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {BRAND_COLORS} from '@/constants/theme';

const {amber, navy} = BRAND_COLORS;

/** A porch lantern. */
export default function Logo({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={navy} />
      <Circle cx={48} cy={51} r={34} fill={amber} opacity={0.14} />
      <Circle
        cx={48}
        cy={20}
        r={4.5}
        fill="none"
        stroke={amber}
        strokeWidth={3}
      />
      <Path d="M43 25h10l14 12H29z" fill={amber} />
      <Path d="M32 40h32l-6 31H38z" fill={amber} />
      <Path
        d="M48 46c4 5 6 8.5 6 12a6 6 0 0 1-12 0c0-3.5 2-7 6-12z"
        fill={navy}
      />
      <Rect x={36} y={74} width={24} height={4} rx={2} fill={amber} />
    </Svg>
  );
}
