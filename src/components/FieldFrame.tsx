import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import Text from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control's label, with its hint or its error below. */
export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <View className="gap-1.5">
      <Text className="font-semibold text-sm">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" className="text-sm text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
