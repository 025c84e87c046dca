import {View} from 'react-native';

/** Its tip marks the center of the map that it covers. */
export default function CenterPin() {
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-1/2 items-center justify-end">
      <View className="size-9 items-center justify-center rounded-full bg-primary">
        <View className="size-3 rounded-full bg-surface" />
      </View>
      <View className="h-4 w-[3px] bg-primary" />
    </View>
  );
}
