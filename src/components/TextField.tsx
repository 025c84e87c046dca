import {useImperativeHandle, useRef, useState} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';

import {type TextSchemaName, validateText} from '@/api/formRules';
import {useColors} from '@/hooks/useColors';
import {useVisibleField} from '@/hooks/useVisibleField';
import {mergeClasses} from '@/utils/mergeClasses';

import FieldFrame from './FieldFrame';
import {MAX_FONT_SCALE} from './Text';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** The contract's schema for this value, which the server enforces too. */
  schema?: TextSchemaName;
  /** Cleans up typed or pasted text before the form stores it. */
  normalizeText?(text: string): string;
}

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  schema,
  normalizeText = text => text,
  className,
  ...inputProps
}: Props<Values>) {
  const colors = useColors();
  const {field, fieldState} = useController({
    control,
    name,
    rules: schema && {validate: text => validateText(schema, text)},
  });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const handleLayout = useVisibleField(inputRef, isFocused);

  useImperativeHandle(field.ref, () => inputRef.current);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={field.value}
        onChangeText={text => field.onChange(normalizeText(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
        onLayout={handleLayout}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={mergeClasses(
          'min-h-14 rounded-lg border bg-fill px-4 py-3 font-normal text-[16px] text-text',
          fieldState.invalid
            ? 'border-danger focus:border-danger'
            : 'border-border focus:border-primary',
          className,
        )}
        {...inputProps}
      />
    </FieldFrame>
  );
}
