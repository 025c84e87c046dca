import dayjs from 'dayjs';

import {formatIsoDate} from '@/domain/calendar';

import {listWeeks} from './listWeeks';

it.each([
  ['2026-02', 0, ['2026-02-01', '2026-02-28']],
  ['2026-02', 1, ['2026-01-26', '2026-03-01']],
  ['2026-08', 0, ['2026-07-26', '2026-09-05']],
])('lays out %s from weekday %d as %j', (month, firstWeekday, expected) => {
  const dates = listWeeks(dayjs(month), firstWeekday).flat().map(formatIsoDate);

  expect([dates[0], dates.at(-1)]).toEqual(expected);
});
