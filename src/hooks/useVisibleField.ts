import {type RefObject, use, useEffect, useState} from 'react';
import type {LayoutChangeEvent, TextInput, View} from 'react-native';

import {ScrollIntoViewContext} from '@/components/ScreenScrollView';

import {useFontScale} from './useFontScale';

// Two lines of a hint or an error.
const MESSAGE_HEIGHT = 46;

/**
 * While `isEnabled`, scrolls the Screen to a field and its message, and again when the keyboard
 * opens or the field grows. Returns the field's `onLayout`.
 */
export function useVisibleField(
  fieldRef: RefObject<View | TextInput | null>,
  isEnabled: boolean,
) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const messageHeight = MESSAGE_HEIGHT * useFontScale();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isEnabled && height > 0) {
      scrollIntoView(fieldRef.current, messageHeight);
    }
  }, [fieldRef, isEnabled, height, messageHeight, scrollIntoView]);

  return ({nativeEvent}: LayoutChangeEvent) =>
    setHeight(nativeEvent.layout.height);
}
