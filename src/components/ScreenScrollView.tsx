import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useRef,
  useState,
} from 'react';
import {ScrollView, type TextInput, View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

const VISIBLE_MARGIN = 8;

/** Shows `target`, and as much of the `trailingHeight` below it as fits. */
type ScrollIntoView = (
  target: View | TextInput | null,
  trailingHeight?: number,
) => void;

/** The function changes with the visible height, so that an effect calls it again when the keyboard opens. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

export default function ScreenScrollView({
  className,
  children,
}: PropsWithChildren<{className?: string}>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollY = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(0);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (target, trailingHeight = 0) => {
      if (!contentRef.current || visibleHeight === 0) {
        return;
      }
      target?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const bottom = top + height + trailingHeight + VISIBLE_MARGIN;
          const y = Math.min(
            top,
            Math.max(scrollY.current, bottom - visibleHeight),
          );
          scrollViewRef.current?.scrollTo({y});
        },
      );
    },
    [visibleHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) =>
        (scrollY.current = nativeEvent.contentOffset.y)
      }
      onLayout={({nativeEvent}) => setVisibleHeight(nativeEvent.layout.height)}
      className="flex-1"
      contentContainerClassName="grow">
      <View
        ref={contentRef}
        collapsable={false}
        className={mergeClasses('grow gap-5 px-5 pb-6 pt-2', className)}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
