import {createEvent} from '@dev/testing/calendarFixtures';
import {START_TIME} from '@dev/testing/fixtures';
import dayjs from 'dayjs';

import type {CalendarEvent} from '@/api/generated';

import {
  describeHours,
  describePeriod,
  formatIsoDate,
  groupEventsByDate,
  listDays,
} from './calendar';

function describeDays(overrides: Partial<CalendarEvent>) {
  const june = listDays(dayjs('2026-06-01'), dayjs('2026-07-01'));
  return [...groupEventsByDate([createEvent(overrides)], june)].flatMap(
    ([date, events]) =>
      events.map(event => `${date} ${describeHours(event, date)}`),
  );
}

it('lists an event on each day that it covers', () => {
  expect(describeDays({end: '2026-06-12T13:00:00Z'})).toEqual([
    '2026-06-10 From 5 PM',
    '2026-06-11 All day',
    '2026-06-12 Until 9 AM',
  ]);
});

it('keeps an event that ends at midnight on one day', () => {
  expect(describeDays({end: '2026-06-11T04:00:00Z'})).toEqual([
    '2026-06-10 5 PM – 12 AM',
  ]);
});

it("lists a timed event from another zone on the phone's date", () => {
  expect(
    describeDays({
      timeZone: 'Asia/Tokyo',
      startDate: '2026-06-11',
      endDate: '2026-06-11',
    }),
  ).toEqual(['2026-06-10 5 PM – 6 PM']);
});

it('lists an all-day event from another zone on its own date', () => {
  expect(
    describeDays({
      isAllDay: true,
      timeZone: 'Asia/Tokyo',
      start: '2026-06-09T15:00:00Z',
      end: '2026-06-10T15:00:00Z',
    }),
  ).toEqual(['2026-06-10 All day']);
});

it('lists each day once across a daylight-saving change', () => {
  expect(
    listDays(dayjs('2026-10-31'), dayjs('2026-11-03')).map(formatIsoDate),
  ).toEqual(['2026-10-31', '2026-11-01', '2026-11-02']);
});

it.each([
  ['Today, 5 PM – 6 PM', {}],
  ['Today, 5 PM – Tomorrow, 9 AM', {end: '2026-06-11T13:00:00Z'}],
  ['Today, all day', {isAllDay: true}],
  ['Today – Fri, Jun 12', {isAllDay: true, endDate: '2026-06-12'}],
])('describes a period as "%s"', (expected, overrides) => {
  expect(describePeriod(createEvent(overrides), START_TIME)).toBe(expected);
});
