import {useEffect, useState} from 'react';
import {Keyboard, type KeyboardEvent, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * The height that the keyboard or the system's bar covers at the bottom of an edge-to-edge window.
 * KeyboardAvoidingView misses a keyboard that stays open from the previous screen.
 */
export function useBottomInset(): number {
  const barHeight = useSafeAreaInsets().bottom;
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    const updateHeight = () => setKeyboardHeight(getKeyboardHeight());
    function animateHeight(event: KeyboardEvent, height: number) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(height);
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', updateHeight),
      Keyboard.addListener('keyboardDidHide', updateHeight),
      // Only iOS emits these.
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event =>
        animateHeight(event, 0),
      ),
    ];
    updateHeight();
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android measures the keyboard from the top of the navigation bar.
  return Platform.OS === 'android'
    ? keyboardHeight + barHeight
    : Math.max(keyboardHeight, barHeight);
}
