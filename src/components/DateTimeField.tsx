import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import {useState} from 'react';

import {formatDay, formatTime} from '@/domain/formatTime';
import {useServices} from '@/services/ServicesProvider';

import type {FieldFrameProps} from './FieldFrame';
import PickerField from './PickerField';

const MODES = {
  date: {icon: CalendarIcon, format: formatDay, placeholder: 'Choose a date'},
  time: {icon: ClockIcon, format: formatTime, placeholder: 'Choose a time'},
};

interface Props extends FieldFrameProps {
  mode: keyof typeof MODES;
  value: Date | null;
  minimumDate?: Date;
  onChange(value: Date): void;
}

export default function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...frameProps
}: Props) {
  const {DateTimePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const {icon, format, placeholder} = MODES[mode];
  return (
    <>
      <PickerField
        {...frameProps}
        icon={icon}
        valueText={value ? format(value) : undefined}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={frameProps.label}
          mode={mode}
          value={value ?? new Date()}
          minimumDate={minimumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={selection => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      )}
    </>
  );
}
