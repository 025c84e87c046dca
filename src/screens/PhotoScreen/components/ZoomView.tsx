import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Pinch to zoom, and drag within the zoomed content. */
export default function ZoomView({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  function applyChange(scaleChange: number, changeX: number, changeY: number) {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(current.x + changeX, -maxX, maxX),
      y: clamp(current.y + changeY, -maxY, maxY),
    });
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      applyChange(event.scaleChange, 0, 0);
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      'worklet';
      applyChange(1, event.changeX, event.changeY);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
