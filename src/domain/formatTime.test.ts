import {
  formatAge,
  formatDay,
  formatDuration,
  formatTime,
  formatTimer,
} from './formatTime';

it.each([
  ['2026-06-10T15:59:01Z', 'just now'],
  ['2026-06-10T16:01:00Z', 'just now'],
  ['2026-06-10T15:55:00Z', '5 min ago'],
  ['2026-06-10T12:30:00Z', '3 h ago'],
  ['2026-06-07T16:00:00Z', '3 days ago'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant)).toBe(expected);
});

it.each([
  ['2026-06-11T03:59:00Z', 'Today'],
  ['2026-06-11T04:00:00Z', 'Tomorrow'],
  ['2026-06-09T16:00:00Z', 'Yesterday'],
  ['2026-06-15', 'Mon, Jun 15'],
  ['2025-12-31', 'Dec 31, 2025'],
])('formats the day of %s as %s', (instant, expected) => {
  expect(formatDay(instant)).toBe(expected);
});

it.each([
  ['2026-06-10T21:30:00Z', '5:30 PM'],
  ['2026-06-11T03:00:00Z', '11 PM'],
])('formats the time of %s as %s', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});

it.each([
  [10, '1 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
  [112_000, '31 h'],
])('formats a duration of %i s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [84, '1:24'],
  [3725, '1:02:05'],
])('formats a timer at %i s as %s', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});
