import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClasses} from '@/utils/mergeClasses';

import ScreenHeader from './ScreenHeader';

interface Props {
  /** Without a title there is no header. */
  title?: string;
  headerTrailing?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is its own list or a map. It then gets no gutter. */
  isScrollable?: boolean;
  contentClassName?: string;
}

/** The frame of a screen: safe areas, header, scrolling and the keyboard. */
export default function Screen({
  title,
  headerTrailing,
  footer,
  isScrollable = true,
  contentClassName,
  children,
}: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View className="flex-1 bg-surface" style={safeAreaPadding}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {title !== undefined && (
          <ScreenHeader title={title} isTab={isTab} trailing={headerTrailing} />
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={mergeClasses(
              'grow gap-5 px-5 pb-6 pt-2',
              contentClassName,
            )}>
            {children}
          </ScrollView>
        ) : (
          <View className={mergeClasses('flex-1', contentClassName)}>
            {children}
          </View>
        )}
        {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
