import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {AVATAR_COLORS, BRAND_COLORS} from '@/constants/theme';

const {amber, navy, white} = BRAND_COLORS;
const WALL_COLOR = '#2A3F80';
const SHADOW_COLOR = '#0B1533';
const TREE_COLOR = '#1B2D62';

const STAR_POSITIONS = [
  [44, 70],
  [96, 34],
  [150, 88],
  [206, 46],
  [322, 128],
  [28, 168],
  [82, 136],
  [262, 164],
  [336, 30],
];

/** A house at night with its porch light on, and a family member's pin approaching it. */
export default function PorchIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 440"
      preserveAspectRatio="xMidYMid slice">
      {STAR_POSITIONS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.6} fill={white} opacity={0.7} />
      ))}
      <Path d="M286 36a22 22 0 1 0 20 31 18 18 0 0 1-20-31z" fill={white} />
      <Path
        d="M22 300l30-104 30 104zM282 300l26-84 26 84zM316 300l22-62 22 62z"
        fill={TREE_COLOR}
      />
      <Rect y={300} width={360} height={140} fill={SHADOW_COLOR} />

      <Path d="M96 300v-96l84-62 44 32v-26h20v41l20 15v96z" fill={WALL_COLOR} />
      <Path
        d="M82 212l98-73 98 73"
        fill="none"
        stroke={white}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={160} y={232} width={40} height={68} rx={3} fill={navy} />
      <G fill={amber}>
        <Circle cx={222} cy={246} r={62} opacity={0.1} />
        <Circle cx={222} cy={246} r={38} opacity={0.16} />
        <Circle cx={222} cy={246} r={20} opacity={0.24} />
        <Path d="M219 233h6l6 6h-18zM215 241h14l-3 16h-8z" />
        <Circle cx={192} cy={268} r={2.5} />
        <Rect x={112} y={232} width={32} height={34} rx={3} />
        <Circle cx={180} cy={192} r={11} />
        <Path d="M160 300h40l52 140H108z" opacity={0.12} />
      </G>
      <Path
        d="M128 232v34M112 249h32M180 181v22M169 192h22"
        stroke={WALL_COLOR}
        strokeWidth={3}
      />

      <Path
        d="M88 384c52 6 92-18 92-74"
        fill="none"
        stroke={amber}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 13"
      />
      <Circle
        cx={76}
        cy={382}
        r={22}
        fill={AVATAR_COLORS[1]}
        stroke={white}
        strokeWidth={3}
      />
      <Circle cx={76} cy={376} r={5.5} fill={white} />
      <Path d="M66 393a10 9 0 0 1 20 0z" fill={white} />
    </Svg>
  );
}
