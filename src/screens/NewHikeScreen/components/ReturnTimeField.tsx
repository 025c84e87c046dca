import dayjs from 'dayjs';
import {View} from 'react-native';

import Chip from '@/components/Chip';
import DateTimeField from '@/components/DateTimeField';
import {formatDuration} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';

import {computeTimeoutS, type ReturnTime} from '../returnTime';

const PRESETS_S = [2 * 3600, 4 * 3600, 8 * 3600, null];

interface Props {
  value: ReturnTime | null;
  error?: string;
  onChange(value: ReturnTime | null): void;
}

export default function ReturnTimeField({value, error, onChange}: Props) {
  const now = useNow(10_000);
  const deadline =
    value === null ? null : new Date(now + computeTimeoutS(value, now) * 1000);
  return (
    <View className="mt-2 gap-4">
      <View
        role="radiogroup"
        aria-label="Time until you're back"
        className="flex-row flex-wrap gap-2">
        {PRESETS_S.map(durationS => (
          <Chip
            key={String(durationS)}
            label={durationS === null ? 'None' : formatDuration(durationS)}
            isSelected={value === durationS}
            onPress={() => onChange(durationS)}
          />
        ))}
      </View>
      {deadline && (
        <View className="flex-row flex-wrap gap-3">
          <View className="grow basis-36">
            <DateTimeField
              mode="date"
              label="Day"
              value={deadline}
              minimumDate={new Date(now)}
              onChange={day => onChange(combineDayAndTime(day, deadline))}
            />
          </View>
          <View className="grow basis-36">
            <DateTimeField
              mode="time"
              label="Back by"
              value={deadline}
              error={error}
              onChange={time => onChange(combineDayAndTime(deadline, time))}
            />
          </View>
        </View>
      )}
    </View>
  );
}

function combineDayAndTime(day: Date, time: Date): Date {
  return dayjs(day)
    .hour(time.getHours())
    .minute(time.getMinutes())
    .startOf('minute')
    .toDate();
}
