import {useQuery} from '@tanstack/react-query';

import {createNextEventsQuery} from '@/api/calendar';
import type {CalendarEvent, NextEventList} from '@/api/generated';
import {useSession} from '@/runtime/SessionProvider';

import {useNow} from './useNow';

const MIN_REFRESH_INTERVAL_MS = 30_000;
const MAX_REFRESH_INTERVAL_MS = 60 * 60_000;

/** The list changes by itself when its earliest event starts. */
function computeRefreshIntervalMs(
  list: NextEventList | undefined,
  updatedAtMs: number,
) {
  const delaysMs = (list?.members ?? []).map(
    ({event}) => Date.parse(event.start) - updatedAtMs,
  );
  return Math.max(
    MIN_REFRESH_INTERVAL_MS,
    Math.min(MAX_REFRESH_INTERVAL_MS, ...delaysMs),
  );
}

/** Returns the member's next event of the coming week, if any. */
export function useNextEvent(userId: string): CalendarEvent | undefined {
  const nowMs = useNow();
  const {data} = useQuery({
    ...createNextEventsQuery(useSession()),
    refetchInterval: ({state}) =>
      computeRefreshIntervalMs(state.data, state.dataUpdatedAt),
  });
  return data?.members.find(
    member =>
      member.userId === userId && Date.parse(member.event.start) > nowMs,
  )?.event;
}
