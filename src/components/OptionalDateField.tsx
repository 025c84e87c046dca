import dayjs from 'dayjs';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {formatIsoDate} from '@/domain/calendar';

import ClearableField from './ClearableField';
import DateTimeField from './DateTimeField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  clearLabel: string;
}

/** A form field whose value is an ISO date or null. */
export default function OptionalDateField<Values extends FieldValues>({
  control,
  name,
  label,
  clearLabel,
}: Props<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <ClearableField
      hasValue={field.value !== null}
      clearLabel={clearLabel}
      onClear={() => field.onChange(null)}>
      <DateTimeField
        mode="date"
        label={label}
        error={fieldState.error?.message}
        value={field.value ? dayjs(field.value).toDate() : null}
        onChange={date => field.onChange(formatIsoDate(date))}
      />
    </ClearableField>
  );
}
