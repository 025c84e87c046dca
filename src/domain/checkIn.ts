import dayjs from 'dayjs';

import type {CheckIn, CheckInKind, Coordinate, User} from '@/api/generated';
import type {Fix} from '@/services/location';

import {computeDistanceM, getHome} from './geo';

/** The times are on the phone's clock. */
export interface PendingCheckIn {
  id: string;
  kind: CheckInKind;
  note: string;
  startedAtMs: number;
  deadlineMs: number;
  /** Where it started. */
  position: Coordinate | null;
  hasLeftHome: boolean;
}

/**
 * Makes `localCheckIns` follow the server's pending ones, which another device may have changed.
 * Those in `unsentIds` keep their local state, as do crash prompts, which belong to one phone.
 */
export function mergeCheckIns(
  localCheckIns: PendingCheckIn[],
  serverCheckIns: CheckIn[],
  unsentIds: string[],
): PendingCheckIn[] {
  const isLocal = ({id, kind}: PendingCheckIn | CheckIn) =>
    kind === 'crash' || unsentIds.includes(id);

  function toPendingCheckIn(checkIn: CheckIn): PendingCheckIn {
    const {id, kind, note} = checkIn;
    const startedAtMs = Date.parse(checkIn.startedAt);
    const timeoutMs = Date.parse(checkIn.deadlineAt) - startedAtMs;
    const known = localCheckIns.find(local => local.id === id) ?? {
      id,
      kind,
      note,
      startedAtMs,
      position: null,
      hasLeftHome: false,
    };
    return {...known, deadlineMs: known.startedAtMs + timeoutMs};
  }

  return [
    ...localCheckIns.filter(isLocal),
    ...serverCheckIns
      .filter(checkIn => !isLocal(checkIn))
      .map(toPendingCheckIn),
  ];
}

/** A coarse fix is `unknown`, so that GPS drift neither starts nor ends a journey. */
export function classifyHomePresence(
  user: User,
  fix: Fix,
): 'home' | 'away' | 'unknown' {
  const home = getHome(user);
  if (!home) {
    return 'unknown';
  }
  const distanceM = computeDistanceM(home, fix);
  if (distanceM - fix.accuracyM > user.homeRadiusM) {
    return 'away';
  }
  return distanceM + fix.accuracyM <= user.homeRadiusM ? 'home' : 'unknown';
}

/** Until the next time that the clock shows the hour and minute of `timeOfDay`. */
export function computeSecondsUntil(timeOfDay: Date, nowMs: number): number {
  const today = dayjs(nowMs)
    .hour(timeOfDay.getHours())
    .minute(timeOfDay.getMinutes())
    .startOf('minute');
  const next = today.isAfter(nowMs) ? today : today.add(1, 'day');
  return Math.ceil(next.diff(nowMs) / 1000);
}
