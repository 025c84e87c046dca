import {View} from 'react-native';

import DateTimeField from '@/components/DateTimeField';
import {useFontScale} from '@/hooks/useFontScale';

const MIN_FIELD_WIDTH = 136;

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
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow-[2]" style={{flexBasis}}>
        <DateTimeField
          mode="date"
          label={`${label} date`}
          error={error}
          {...valueProps}
        />
      </View>
      {hasTime && (
        <View className="grow" style={{flexBasis}}>
          <DateTimeField mode="time" label={`${label} time`} {...valueProps} />
        </View>
      )}
    </View>
  );
}
