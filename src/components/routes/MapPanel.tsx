import type {PropsWithChildren, ReactNode} from 'react';
import {type DimensionValue, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import FontScaleLimit from '@/components/FontScaleLimit';
import {FLOATING_SHADOW} from '@/constants/theme';

/** The map continues this far behind the panel's rounded corners. */
export const PANEL_OVERLAP = 20;

interface Props {
  maxHeight: DimensionValue;
  footer?: ReactNode;
}

/** A panel below a map. It is as high as its content, and scrolls beyond `maxHeight`. */
export default function MapPanel({
  maxHeight,
  footer,
  children,
}: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="rounded-t-3xl bg-surface pt-4"
      style={[
        FLOATING_SHADOW,
        {
          maxHeight,
          marginTop: -PANEL_OVERLAP,
          paddingBottom: insets.bottom + 12,
        },
      ]}>
      <FontScaleLimit>
        <ScrollView className="grow-0" contentContainerClassName="gap-2.5 px-5">
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
      </FontScaleLimit>
    </View>
  );
}
