import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';

import OptionalDateField from '@/components/OptionalDateField';
import ToggleRow from '@/components/ToggleRow';

import type {EventFormValues} from '../formValues';

export default function RepeatFields({
  control,
}: {
  control: Control<EventFormValues>;
}) {
  const {field} = useController({control, name: 'repeatsWeekly'});
  return (
    <View>
      <ToggleRow
        title="Repeat every week"
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <OptionalDateField
          control={control}
          name="repeatsUntil"
          label="Last day (optional)"
          clearLabel="Remove the last day"
        />
      )}
    </View>
  );
}
