import {useQuery} from '@tanstack/react-query';

import {createStormsQuery} from '@/api/storms';
import type {Tone} from '@/constants/tones';
import {
  areStormFeedsCurrent,
  formatStormLabel,
  getStormTone,
  listActiveStorms,
} from '@/domain/storms';
import {useSession} from '@/runtime/SessionProvider';

import {useNow} from './useNow';

const REFETCH_INTERVAL_MS = 60_000;
const MAX_CURRENT_AGE_MS = 3 * REFETCH_INTERVAL_MS;
const RENDER_INTERVAL_MS = 15_000;

export function useStorms() {
  const nowMs = useNow(RENDER_INTERVAL_MS);
  const query = useQuery({
    ...createStormsQuery(useSession()),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const report = query.data;
  return {
    query,
    nowMs,
    /** The most relevant first. */
    storms: report ? listActiveStorms(report, nowMs) : [],
    /** Only then does an empty `storms` mean that there are none. */
    isCurrent:
      report !== undefined &&
      areStormFeedsCurrent(report.feeds) &&
      nowMs - query.dataUpdatedAt <= MAX_CURRENT_AGE_MS,
  };
}

/** One line for a row that leads to the Storms screen. */
export function useStormSummary(): {label: string; tone: Tone} {
  const {query, storms, isCurrent, nowMs} = useStorms();
  const [storm] = storms;
  if (storm) {
    return {label: formatStormLabel(storm, nowMs), tone: getStormTone(storm)};
  }
  if (query.isPending) {
    return {label: 'Checking for storms…', tone: 'primary'};
  }
  if (!isCurrent) {
    return {label: "Can't check for storms right now", tone: 'muted'};
  }
  return query.data?.origin
    ? {label: 'No storms nearby', tone: 'primary'}
    : {label: 'Needs your Home or location', tone: 'muted'};
}
