import {match} from 'ts-pattern';

import type {MapMember, MemberStatus} from '@/api/generated';

import {formatAge} from './formatTime';
import {formatSpeed} from './formatUnits';

export const STALE_AGE_MS = 15 * 60_000;

/** `hidden` members do not share with the user. Everyone is `unavailable` until the map loads. */
export type DisplayStatus = MemberStatus | 'hidden' | 'unavailable';

export type LocatedMember = MapMember &
  Required<Pick<MapMember, 'lat' | 'lng' | 'at'>>;

export function hasPosition(member?: MapMember): member is LocatedMember {
  return member?.at !== undefined;
}

/** A cached position becomes stale with age, and at once while it cannot be refreshed. */
export function getDisplayStatus(
  member: MapMember | undefined,
  nowMs: number,
  isLive = true,
): DisplayStatus {
  if (!hasPosition(member)) {
    return member?.status ?? 'hidden';
  }
  const isFresh = isLive && nowMs - Date.parse(member.at) <= STALE_AGE_MS;
  return isFresh ? member.status : 'stale';
}

/** "Driving · 34 mph · now", "Last seen 2 h ago" or "Paused". */
export function describeMember(
  status: DisplayStatus,
  member: MapMember | undefined,
  nowMs: number,
  placeName?: string,
): string {
  const age = member?.at && formatAge(member.at, nowMs);
  const shortAge = age === 'just now' ? 'now' : age;
  const speed = member?.speedMps !== undefined && formatSpeed(member.speedMps);
  return match(status)
    .with('driving', () =>
      ['Driving', speed, shortAge].filter(Boolean).join(' · '),
    )
    .with('home', () => `Home · ${shortAge}`)
    .with('away', () =>
      placeName ? `At ${placeName} · ${shortAge}` : `Updated ${age}`,
    )
    .with('stale', () => `Last seen ${age}`)
    .with('paused', () => 'Paused')
    .with('unknown', () => 'No location yet')
    .with('hidden', () => 'Not sharing with you')
    .with('unavailable', () => 'Location not loaded')
    .exhaustive();
}
