import dayjs from 'dayjs';
import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';

import InstantFields from '@/components/InstantFields';
import ToggleRow from '@/components/ToggleRow';

import type {EventFormValues} from '../formValues';

export default function PeriodFields({
  control,
}: {
  control: Control<EventFormValues>;
}) {
  const {field: isAllDay} = useController({control, name: 'isAllDay'});
  const {field: start} = useController({control, name: 'start'});
  const {field: end, fieldState: endState} = useController({
    control,
    name: 'end',
  });

  function moveEvent(newStart: Date) {
    const durationMs = end.value.getTime() - start.value.getTime();
    start.onChange(newStart);
    end.onChange(new Date(newStart.getTime() + durationMs));
  }

  function setAllDay(value: boolean) {
    const endOfDay = dayjs(start.value).endOf('day');
    // An event that ends at midnight would otherwise gain a second day.
    if (value && endOfDay.add(1, 'millisecond').isSame(end.value)) {
      end.onChange(endOfDay.startOf('minute').toDate());
    }
    isAllDay.onChange(value);
  }

  return (
    <View>
      <ToggleRow title="All day" value={isAllDay.value} onChange={setAllDay} />
      <View className="gap-4">
        <InstantFields
          label="Start"
          hasTime={!isAllDay.value}
          value={start.value}
          onChange={end.value > start.value ? moveEvent : start.onChange}
        />
        <InstantFields
          label="End"
          hasTime={!isAllDay.value}
          value={end.value}
          error={endState.error?.message}
          onChange={end.onChange}
        />
      </View>
    </View>
  );
}
