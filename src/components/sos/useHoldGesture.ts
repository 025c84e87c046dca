import {useEffect, useRef, useState} from 'react';
import {useLongPressGesture} from 'react-native-gesture-handler';

import {useServices} from '@/services/ServicesProvider';

export const HOLD_DURATION_MS = 1500;
const HAPTIC_INTERVAL_MS = 400;
// A running or shaking user's finger leaves the button.
const MAX_DRIFT_POINTS = 150;

interface Options {
  onComplete(): void;
  onEarlyRelease(): void;
}

export function useHoldGesture({onComplete, onEarlyRelease}: Options) {
  const {haptics} = useServices();
  const [isHolding, setIsHolding] = useState(false);
  const clearTimers = useRef<(() => void) | null>(null);
  useEffect(() => () => clearTimers.current?.(), []);

  function endHold() {
    clearTimers.current?.();
    clearTimers.current = null;
    setIsHolding(false);
  }

  function beginHold() {
    clearTimers.current?.();
    const completionTimer = setTimeout(() => {
      endHold();
      onComplete();
      haptics.trigger('heavy');
    }, HOLD_DURATION_MS);
    const hapticTimer = setInterval(
      () => haptics.trigger('light'),
      HAPTIC_INTERVAL_MS,
    );
    clearTimers.current = () => {
      clearTimeout(completionTimer);
      clearInterval(hapticTimer);
    };
    setIsHolding(true);
  }

  const gesture = useLongPressGesture({
    testID: 'sosHold',
    runOnJS: true,
    minDuration: 0,
    maxDistance: MAX_DRIFT_POINTS,
    shouldCancelWhenOutside: false,
    onBegin: beginHold,
    onFinalize: () => {
      if (clearTimers.current) {
        endHold();
        onEarlyRelease();
      }
    },
  });
  return {gesture, isHolding};
}
