import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useColors} from '@/hooks/useColors';

import {HOLD_DURATION_MS} from './useHoldGesture';

const STROKE_WIDTH = 8;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills once, from the moment it mounts. */
export default function HoldRing({size}: {size: number}) {
  const colors = useColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        // A ring that filled at once would tell the user to let go too early.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View className="pointer-events-none absolute -rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors['danger-tint']} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.danger}
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
