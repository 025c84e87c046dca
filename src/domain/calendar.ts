import dayjs, {type Dayjs} from 'dayjs';

import type {CalendarEvent} from '@/api/generated';

import {
  formatDay,
  formatDayAndTime,
  formatTime,
  type Instant,
} from './formatTime';
import type {NamedPlace} from './geo';

/** "2026-06-10". dayjs parses it as local midnight, whereas `new Date` would use UTC. */
export function formatIsoDate(day: Dayjs | Date): string {
  return dayjs(day).format('YYYY-MM-DD');
}

/** Returns the start of each day from `from` up to, but not including, `to`. */
export function listDays(from: Dayjs, to: Dayjs): Dayjs[] {
  const days = [];
  let day = from.startOf('day');
  while (day.isBefore(to)) {
    days.push(day);
    day = day.add(1, 'day').startOf('day');
  }
  return days;
}

/** Returns the first and the last ISO date on which the event shows on this phone. */
function computeDateRange(event: CalendarEvent) {
  return event.isAllDay
    ? {firstDate: event.startDate, lastDate: event.endDate}
    : {
        firstDate: formatIsoDate(dayjs(event.start)),
        lastDate: formatIsoDate(dayjs(event.end).subtract(1, 'millisecond')),
      };
}

/** Maps the ISO date of each of `days` to its events, all-day ones first. */
export function groupEventsByDate(events: CalendarEvent[], days: Dayjs[]) {
  const entries = [
    ...events.filter(event => event.isAllDay),
    ...events.filter(event => !event.isAllDay),
  ].map(event => ({event, ...computeDateRange(event)}));
  return new Map(
    days
      .map(formatIsoDate)
      .map(date => [
        date,
        entries
          .filter(
            ({firstDate, lastDate}) => firstDate <= date && date <= lastDate,
          )
          .map(({event}) => event),
      ]),
  );
}

/** The part of an event on `date`: "5 PM – 6 PM", "From 5 PM", "Until 9 AM" or "All day". */
export function describeHours(event: CalendarEvent, date: string): string {
  const {firstDate, lastDate} = computeDateRange(event);
  const [start, end] = [formatTime(event.start), formatTime(event.end)];
  if (event.isAllDay || (firstDate < date && date < lastDate)) {
    return 'All day';
  }
  if (firstDate === lastDate) {
    return `${start} – ${end}`;
  }
  return date === firstDate ? `From ${start}` : `Until ${end}`;
}

/** "Today, 5 PM – 6 PM", "Fri, Jun 12, all day" or "Today, 5 PM – Tomorrow, 9 AM". */
export function describePeriod(event: CalendarEvent, now: Instant): string {
  const {firstDate, lastDate} = computeDateRange(event);
  const firstDay = formatDay(firstDate, now);
  if (firstDate === lastDate) {
    return `${firstDay}, ${event.isAllDay ? 'all day' : describeHours(event, firstDate)}`;
  }
  return event.isAllDay
    ? `${firstDay} – ${formatDay(lastDate, now)}`
    : `${formatDayAndTime(event.start, now)} – ${formatDayAndTime(event.end, now)}`;
}

/** For the coming week: "5:30 PM" today, else "Fri 5:30 PM"; only the day for an all-day event. */
export function describeStart(event: CalendarEvent, now: Instant): string {
  if (event.isAllDay) {
    return formatDay(event.startDate, now);
  }
  return dayjs(event.start).isSame(now, 'day')
    ? formatTime(event.start)
    : `${dayjs(event.start).format('ddd')} ${formatTime(event.start)}`;
}

export function getEventPlace(event: CalendarEvent): NamedPlace | null {
  const {lat, lng, placeName: name = event.title, placeAddress} = event;
  return lat === undefined || lng === undefined
    ? null
    : {lat, lng, name, address: placeAddress};
}
