import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '@/hooks/useBottomInset';
import {mergeClasses} from '@/utils/mergeClasses';

import FontScaleLimit from './FontScaleLimit';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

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
  const bottomInset = useBottomInset();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : bottomInset,
  };
  return (
    <View testID="screen" className="flex-1 bg-surface" style={padding}>
      {title !== undefined && (
        <FontScaleLimit>
          <ScreenHeader title={title} isTab={isTab} trailing={headerTrailing} />
        </FontScaleLimit>
      )}
      {isScrollable ? (
        <ScreenScrollView className={contentClassName}>
          {children}
        </ScreenScrollView>
      ) : (
        <View className={mergeClasses('flex-1', contentClassName)}>
          {children}
        </View>
      )}
      {footer ? (
        <View className="shrink gap-2 px-5 py-3">
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      ) : null}
    </View>
  );
}
