import type {Control, FieldPath} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import TextField from '@/components/TextField';

export default function EmailField<Values extends {email: string}>(
  props: TextInputProps & {control: Control<Values>},
) {
  return (
    <TextField
      name={'email' as FieldPath<Values>}
      label="Email"
      schema="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS offers and saves a password only beside a username field.
      textContentType="username"
      {...props}
    />
  );
}
