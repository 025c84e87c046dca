import dayjs from 'dayjs';
import {match} from 'ts-pattern';

import type {Flight} from '@/api/generated';
import type {Tone} from '@/constants/tones';
import {formatDuration} from '@/domain/formatTime';

/** "B612" becomes "B6 12": an airline code has two characters. */
export function formatFlightNumber({number}: Flight): string {
  return `${number.slice(0, 2)} ${number.slice(2)}`;
}

/** Whether the flight is expected at its destination or has landed there. */
export function hasPickup({status}: Flight): boolean {
  return status !== 'canceled' && status !== 'diverted';
}

export function describeStatus(flight: Flight) {
  const delayS = dayjs(flight.arrivalAt).diff(
    flight.scheduledArrivalAt,
    'second',
  );
  return match(flight)
    .returnType<{label: string; tone: Tone}>()
    .with({status: 'canceled'}, () => ({label: 'Canceled', tone: 'danger'}))
    .with({status: 'diverted'}, () => ({label: 'Diverted', tone: 'elevated'}))
    .with({status: 'landed'}, () => ({label: 'Landed', tone: 'low'}))
    .with({isDelayed: true}, () => ({
      label: `${formatDuration(delayS)} late`,
      tone: 'elevated',
    }))
    .with({isStale: true}, () => ({label: 'Status unknown', tone: 'muted'}))
    .with({status: 'departed'}, () => ({label: 'In the air', tone: 'primary'}))
    .otherwise(() => ({label: 'On time', tone: 'low'}));
}
