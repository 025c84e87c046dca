import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import Text from './Text';

const TOAST_CONFIG: ToastConfig = {
  info: ({text1, isVisible}) =>
    isVisible && (
      <View
        role="alert"
        aria-live="polite"
        className="mx-5 rounded-xl bg-text px-4 py-3">
        <Text className="font-semibold text-sm text-surface">{text1}</Text>
      </View>
    ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
