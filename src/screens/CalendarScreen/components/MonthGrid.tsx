import dayjs from 'dayjs';
import {View} from 'react-native';

import type {CalendarEvent} from '@/api/generated';
import Text from '@/components/Text';
import {formatIsoDate} from '@/domain/calendar';
import {DEVICE_REGION} from '@/domain/locale';

import {listWeeks} from '../listWeeks';
import DayCell, {GRID_FONT_SCALE} from './DayCell';

const SUNDAY_FIRST_REGIONS = 'US PR CA MX BR JP KR TW PH IN IL ZA'.split(' ');
const FIRST_WEEKDAY = SUNDAY_FIRST_REGIONS.includes(DEVICE_REGION ?? 'US')
  ? 0
  : 1;

interface Props {
  today: string;
  selectedDate: string;
  eventsByDate: Map<string, CalendarEvent[]>;
  onSelect(date: string): void;
}

export default function MonthGrid({
  today,
  selectedDate,
  eventsByDate,
  onSelect,
}: Props) {
  const weeks = listWeeks(dayjs(selectedDate), FIRST_WEEKDAY);
  // The negative margin keeps each cell 44 wide on a screen of 320.
  return (
    <View className="-mx-3.5">
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map(day => (
          <Text
            key={day.day()}
            variant="footnote"
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            className="flex-1 text-center">
            {day.format('ddd')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map(day => {
            const date = formatIsoDate(day);
            return day.isSame(selectedDate, 'month') ? (
              <DayCell
                key={date}
                day={day}
                eventCount={eventsByDate.get(date)?.length ?? 0}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={date} className="flex-1" />
            );
          })}
        </View>
      ))}
    </View>
  );
}
