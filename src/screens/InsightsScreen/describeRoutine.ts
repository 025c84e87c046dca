import dayjs from 'dayjs';

import type {ArrivalRoutine} from '@/api/generated';
import {formatList} from '@/domain/formatText';
import {formatTime} from '@/domain/formatTime';

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '': 'Some days',
  '0,6': 'Weekends',
  '1,2,3,4,5': 'Weekdays',
  '0,1,2,3,4,5,6': 'Daily',
};

/** "Tue and Thu around 5:30 PM". */
export function describeRoutine({
  weekdays,
  minuteOfDay,
}: ArrivalRoutine): string {
  const days =
    WEEKDAY_SET_NAMES[weekdays.join()] ??
    formatList(weekdays.map(weekday => dayjs().day(weekday).format('ddd')));
  return `${days} around ${formatTime(new Date(2000, 0, 1, 0, minuteOfDay))}`;
}
