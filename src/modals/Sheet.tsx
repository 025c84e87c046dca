import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {NavigationContainerRefContext} from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import {useBackButton} from '@/hooks/useBackButton';
import {useColors} from '@/hooks/useColors';

interface Props {
  title: string;
  onClose(): void;
}

function renderBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function useRouteChange(onChange: () => void) {
  const navigation = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const routeKey = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) {
        handleChange();
      }
    });
  }, [navigation]);
}

/** A bottom sheet that is open for as long as it is mounted. A form belongs on its own screen. */
export default function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useBackButton(onClose);
  // A sheet is above the navigator, so it would cover the screen that an SOS or a link opens.
  useRouteChange(onClose);
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    // A BottomSheetModal that unmounts before its animation starts stays on screen for good,
    // unless `dismiss` precedes the cleanup of its passive effects.
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      // The default makes the sheet one element, which hides its controls from VoiceOver.
      accessible={false}
      topInset={insets.top}
      backdropComponent={renderBackdrop}
      backgroundStyle={{backgroundColor: colors.surface}}
      handleIndicatorStyle={{backgroundColor: colors.border}}
      // The closing animation outlasts the unmount, and must not close the caller's next sheet.
      onDismiss={() => sheetRef.current && onClose()}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-5"
          style={{paddingBottom: insets.bottom + 16}}>
          <View className="-mr-2 flex-row items-center">
            <Text variant="heading" className="flex-1 text-xl">
              {title}
            </Text>
            <IconButton icon={XIcon} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
