import type {Dayjs} from 'dayjs';
import {View} from 'react-native';

import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {formatCount} from '@/domain/formatText';
import {mergeClasses} from '@/utils/mergeClasses';

/** Seven columns leave no room for larger text. */
export const GRID_FONT_SCALE = 1.3;
const MAX_DOT_COUNT = 3;

interface Props {
  day: Dayjs;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export default function DayCell({
  day,
  eventCount,
  isToday,
  isSelected,
  onPress,
}: Props) {
  const label = [
    isToday && 'Today',
    day.format('dddd, MMMM D'),
    eventCount > 0 && formatCount(eventCount, 'event'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-1 items-center">
      <View
        className={mergeClasses(
          'size-11 items-center justify-center rounded-full bg-surface',
          isToday && 'bg-primary-tint',
          isSelected && 'bg-primary',
        )}>
        <Text
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          className={mergeClasses(
            isToday && 'font-bold text-primary',
            isSelected && 'font-bold text-surface',
          )}>
          {day.date()}
        </Text>
        <View className="absolute bottom-1.5 flex-row gap-0.5">
          {Array.from(
            {length: Math.min(eventCount, MAX_DOT_COUNT)},
            (_, index) => (
              <View
                key={index}
                className={mergeClasses(
                  'size-[5px] rounded-full',
                  isSelected ? 'bg-surface' : 'bg-primary',
                )}
              />
            ),
          )}
        </View>
      </View>
    </Touchable>
  );
}
