import {View} from 'react-native';

import Text from '@/components/Text';
import type {Tone} from '@/constants/tones';
import {useColors} from '@/hooks/useColors';

interface Props {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
}

/** A labeled bar. The text carries the meaning, so screen readers get only that. */
export default function MeterRow({label, valueText, fraction, tone}: Props) {
  const colors = useColors();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="caption" className="shrink">
          {valueText}
        </Text>
      </View>
      <View className="h-1.5 rounded-full bg-border">
        <View
          className="h-1.5 rounded-full"
          style={{width: `${fraction * 100}%`, backgroundColor: colors[tone]}}
        />
      </View>
    </View>
  );
}
