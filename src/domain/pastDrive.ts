import dayjs from 'dayjs';

import type {PastDrive} from '@/api/generated';

import {formatDuration} from './formatTime';

/** "Home to 12 Harbor St". An end without map data is left out. */
export function formatDriveTitle({startName, endName}: PastDrive): string {
  const [start, end] = [startName, endName].map(name =>
    name?.replace(/^Near /, ''),
  );
  if (end) {
    return `${start ?? 'Drive'} to ${end}`;
  }
  return start ? `Drive from ${start}` : 'Drive';
}

export function formatDriveDuration({startedAt, endedAt}: PastDrive): string {
  return formatDuration(dayjs(endedAt).diff(startedAt, 'second'));
}
