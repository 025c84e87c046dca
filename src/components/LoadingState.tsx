import {ActivityIndicator, View} from 'react-native';

import {useColors} from '@/hooks/useColors';

export default function LoadingState() {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
      />
    </View>
  );
}
