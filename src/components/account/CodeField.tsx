import type {Control, FieldPath} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import TextField from '@/components/TextField';

export default function CodeField<Values extends {code: string}>(
  props: TextInputProps & {control: Control<Values>},
) {
  return (
    <TextField
      name={'code' as FieldPath<Values>}
      label="6-digit code"
      schema="OneTimeCode"
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      className="font-bold text-[24px] tracking-[6px]"
      {...props}
    />
  );
}
