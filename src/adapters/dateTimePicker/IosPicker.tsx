import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/Button';
import Sheet from '@/modals/Sheet';
import type {DateTimePickerProps} from '@/services/dateTimePicker';

export default function IosPicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="items-center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selection}
          minimumDate={minimumDate}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}
