import {View} from 'react-native';

import {type Tone, TONE_CLASSES} from '@/constants/tones';
import {mergeClasses} from '@/utils/mergeClasses';

import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export default function Badge({label, tone = 'primary'}: Props) {
  const {text, tint} = TONE_CLASSES[tone];
  return (
    <View className={mergeClasses('max-w-full rounded-md px-2 py-1', tint)}>
      <Text className={mergeClasses('font-semibold text-sm', text)}>
        {label}
      </Text>
    </View>
  );
}
