import dayjs from 'dayjs';

import {formatDay, formatTime, type Instant} from '../formatTime';

/** "4:52 PM" for today, otherwise the day. */
export function formatTimeOrDay(instant: Instant): string {
  return dayjs().isSame(instant, 'day')
    ? formatTime(instant)
    : formatDay(instant);
}
