import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';

import {FLOATING_SHADOW} from '@/constants/theme';
import {useBackButton} from '@/hooks/useBackButton';
import {useColors} from '@/hooks/useColors';

import {selectionAtom} from '../atoms';

const MAX_HEIGHT_FRACTION = 0.55;
const HANDLE_HEIGHT = 24;

interface Props {
  onHeightChange(height: number): void;
}

/** Unlike Sheet it has no backdrop, so the map and the SOS button above it stay usable. */
export default function MapSheet({
  onHeightChange,
  children,
}: PropsWithChildren<Props>) {
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const setSelection = useSetAtom(selectionAtom);
  const closeSheet = () => setSelection(null);
  useBackButton(closeSheet, useIsFocused());

  return (
    <BottomSheet
      enablePanDownToClose
      // The default makes the sheet one element, which hides its controls from VoiceOver.
      accessible={false}
      maxDynamicContentSize={maxHeight}
      backgroundStyle={[FLOATING_SHADOW, {backgroundColor: colors.surface}]}
      handleIndicatorStyle={{backgroundColor: colors.border}}
      onClose={closeSheet}>
      <BottomSheetScrollView
        onContentSizeChange={(_width: number, height: number) =>
          onHeightChange(Math.min(height + HANDLE_HEIGHT, maxHeight))
        }>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
