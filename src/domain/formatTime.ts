import dayjs from 'dayjs';

import {USES_24_HOUR_CLOCK} from './locale';

/** An RFC 3339 string, a Date or milliseconds since the epoch. */
export type Instant = string | number | Date;

/** "5:30 PM", "11 PM"; or "17:30". */
export function formatTime(instant: Instant): string {
  const time = dayjs(instant);
  if (USES_24_HOUR_CLOCK) {
    return time.format('HH:mm');
  }
  return time.format(time.minute() === 0 ? 'h A' : 'h:mm A');
}

/** "Today", "Tomorrow", "Yesterday", "Mon, Jan 6" or "Jan 6, 2025". */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  const day = dayjs(instant);
  const today = dayjs(now);
  const relativeName = ['Yesterday', 'Today', 'Tomorrow'].find((_, index) =>
    day.isSame(today.add(index - 1, 'day'), 'day'),
  );
  return (
    relativeName ??
    day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY')
  );
}

/** "Today, 4:52 PM". */
export function formatDayAndTime(
  instant: Instant,
  now: Instant = Date.now(),
): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAge(instant: Instant, now: Instant = Date.now()): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'just now';
  }
  if (hours < 1) {
    return `${minutes} min ago`;
  }
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** "1 min" at least, then "1 h 5 min", and whole hours from 10 h. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 || hours >= 10
    ? `${hours} h`
    : `${hours} h ${minutes} min`;
}

/** A stopwatch or countdown: "1:24" or "1:02:05". */
export function formatTimer(durationS: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}
