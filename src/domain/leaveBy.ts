import dayjs from 'dayjs';

import {formatTime, type Instant} from './formatTime';

export function describeLeaveBy(leaveBy: Instant, now: Instant) {
  return dayjs(leaveBy).isAfter(now)
    ? ({label: `Leave by ${formatTime(leaveBy)}`, tone: 'primary'} as const)
    : ({label: 'Leave now', tone: 'elevated'} as const);
}
