import type {Control, FieldPath} from 'react-hook-form';

import TextField from '@/components/TextField';

interface Props<Values extends {phone: string}> {
  control: Control<Values>;
  label: string;
  hint?: string;
  /** `off` for another person's number. */
  autoComplete?: 'tel' | 'off';
}

// A number copied from Contacts carries invisible direction marks and non-breaking separators.
function normalizePhoneText(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ');
}

export default function PhoneField<Values extends {phone: string}>({
  control,
  ...fieldProps
}: Props<Values>) {
  return (
    <TextField
      control={control}
      name={'phone' as FieldPath<Values>}
      schema="PhoneNumber"
      autoComplete="tel"
      inputMode="tel"
      normalizeText={normalizePhoneText}
      {...fieldProps}
    />
  );
}
