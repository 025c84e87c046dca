import {View} from 'react-native';

import Text from '@/components/Text';

export default function UnavailableMap() {
  return (
    <View className="absolute inset-0 items-center justify-center bg-fill px-10">
      <Text variant="caption" className="text-center">
        The map isn't available in this version of Porchlight.
      </Text>
    </View>
  );
}
