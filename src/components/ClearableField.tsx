import XIcon from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useFontScale} from '@/hooks/useFontScale';

import IconButton from './IconButton';

const LABEL_LINE_HEIGHT = 20;

interface Props {
  hasValue: boolean;
  clearLabel: string;
  onClear(): void;
}

/** Puts a clear button beside an optional PickerField or DateTimeField. */
export default function ClearableField({
  hasValue,
  clearLabel,
  onClear,
  children,
}: PropsWithChildren<Props>) {
  const marginTop = LABEL_LINE_HEIGHT * useFontScale();
  return (
    <View className="flex-row gap-1">
      <View className="flex-1">{children}</View>
      {hasValue && (
        <View className="-mr-2 pt-3" style={{marginTop}}>
          <IconButton
            icon={XIcon}
            color="muted"
            label={clearLabel}
            onPress={onClear}
          />
        </View>
      )}
    </View>
  );
}
