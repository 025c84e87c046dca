import {View} from 'react-native';

import DateTimeField from '@/components/DateTimeField';

interface Props {
  label: string;
  hasTime: boolean;
  value: Date;
  error?: string;
  onChange(value: Date): void;
}

/** A date field and a time field for one value. */
export default function InstantFields({
  label,
  hasTime,
  error,
  ...valueProps
}: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow-[2] basis-[136px]">
        <DateTimeField
          mode="date"
          label={`${label} date`}
          error={error}
          {...valueProps}
        />
      </View>
      {hasTime && (
        <View className="grow basis-[136px]">
          <DateTimeField mode="time" label={`${label} time`} {...valueProps} />
        </View>
      )}
    </View>
  );
}
