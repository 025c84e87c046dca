import {View} from 'react-native';

import Chip from '@/components/Chip';
import InstantFields from '@/components/InstantFields';
import {formatDuration} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';

import {computeTimeoutS, type ReturnTime} from '../returnTime';

const PRESETS_S = [2 * 3600, 4 * 3600, 8 * 3600, null];

interface Props {
  value: ReturnTime | null;
  error?: string;
  onChange(value: ReturnTime | null): void;
}

export default function ReturnTimeField({value, error, onChange}: Props) {
  const now = useNow(10_000);
  const deadline =
    value === null ? null : new Date(now + computeTimeoutS(value, now) * 1000);
  return (
    <View className="mt-2 gap-4">
      <View
        role="radiogroup"
        aria-label="Time until you're back"
        className="flex-row flex-wrap gap-2">
        {PRESETS_S.map(durationS => (
          <Chip
            key={String(durationS)}
            label={durationS === null ? 'None' : formatDuration(durationS)}
            isSelected={value === durationS}
            onPress={() => onChange(durationS)}
          />
        ))}
      </View>
      {deadline && (
        <InstantFields
          label="Return"
          hasTime
          value={deadline}
          error={error}
          onChange={onChange}
        />
      )}
    </View>
  );
}
