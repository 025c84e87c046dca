import {View} from 'react-native';

import Card from '@/components/Card';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {formatCount} from '@/domain/formatText';
import {formatTime} from '@/domain/formatTime';
import {mergeClasses} from '@/utils/mergeClasses';

const AXIS_HOURS = [0, 6, 12, 18];

function formatHour(hour: number): string {
  return formatTime(new Date(2000, 0, 1, hour));
}

interface Props {
  /** One count for each hour of the day. */
  counts: number[];
  selectedHour: number | null;
}

export default function HourChart({counts, selectedHour}: Props) {
  const maxCount = Math.max(...counts);
  const describeHour = (hour: number) =>
    `${formatHour(hour)} (${formatCount(counts[hour] ?? 0, 'report')})`;
  return (
    <Section
      title="When it happens"
      description={`Busiest hour: ${describeHour(counts.indexOf(maxCount))}`}>
      <Card className="mt-1 gap-2">
        <View
          accessible
          role="img"
          aria-label={`Reports by hour: ${counts.map((_, hour) => describeHour(hour)).join(', ')}`}
          className="h-24 flex-row items-end gap-0.5">
          {counts.map((count, hour) => (
            <View
              key={hour}
              style={{height: `${(100 * count) / maxCount}%`}}
              className={mergeClasses(
                'min-h-0.5 flex-1 rounded-t-[3px] bg-primary',
                hour === selectedHour ? 'opacity-100' : 'opacity-60',
              )}
            />
          ))}
        </View>
        <View aria-hidden className="flex-row">
          {AXIS_HOURS.map(hour => (
            <Text key={hour} variant="footnote" className="flex-1">
              {formatHour(hour)}
            </Text>
          ))}
        </View>
        {selectedHour !== null && (
          <View className="flex-row items-center gap-2">
            <View className="size-2.5 rounded-full bg-primary" />
            <Text variant="caption">{describeHour(selectedHour)}</Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
