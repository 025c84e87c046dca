import dayjs from 'dayjs';
import ClockIcon from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {View} from 'react-native';

import Chip from '@/components/Chip';
import {formatTime} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';
import {useServices} from '@/services/ServicesProvider';
import {showToast} from '@/utils/toast';

const PRESET_HOURS = [21, 23];
const PICKER_TITLE = 'Pick a time';

interface Props {
  /** Undefined means now. */
  value: Date | undefined;
  onChange(value: Date | undefined): void;
}

/** Chooses a time from now to 23:59 tonight. */
export default function TimeChips({value, onChange}: Props) {
  const {DateTimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = dayjs(useNow());
  const presets = PRESET_HOURS.map(hour =>
    now.hour(hour).startOf('hour'),
  ).filter(preset => preset.isAfter(now));
  const isCustom =
    value !== undefined && !presets.some(preset => preset.isSame(value));

  function confirmTime(selection: Date) {
    setIsPickerOpen(false);
    const time = dayjs(selection).startOf('minute');
    if (time.isBefore(now, 'minute')) {
      const endOfDay = formatTime(now.endOf('day').toDate());
      showToast(`Pick a time between now and ${endOfDay}.`);
    } else {
      onChange(time.toDate());
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label="Time"
      className="-mx-4 flex-row flex-wrap justify-center gap-1.5">
      <Chip
        label="Now"
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {presets.map(preset => (
        <Chip
          key={preset.hour()}
          label={formatTime(preset.toDate())}
          isSelected={preset.valueOf() === value?.getTime()}
          onPress={() => onChange(preset.toDate())}
        />
      ))}
      <Chip
        icon={ClockIcon}
        label={isCustom ? formatTime(value) : PICKER_TITLE}
        isSelected={isCustom}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={PICKER_TITLE}
          mode="time"
          value={value ?? now.toDate()}
          minimumDate={now.startOf('minute').toDate()}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
