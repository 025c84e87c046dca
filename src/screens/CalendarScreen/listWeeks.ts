import type {Dayjs} from 'dayjs';

/** Returns the rows of a month grid, padded with days of the adjacent months. Sunday is 0. */
export function listWeeks(month: Dayjs, firstWeekday: number): Dayjs[][] {
  const firstDay = month.startOf('month');
  const leadingDayCount = (firstDay.day() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingDayCount + month.daysInMonth()) / 7);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: 7}, (_day, dayIndex) =>
      firstDay.add(weekIndex * 7 + dayIndex - leadingDayCount, 'day'),
    ),
  );
}
