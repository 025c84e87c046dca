import {useQuery} from '@tanstack/react-query';

import {createStormsQuery} from '@/api/storms';
import type {Tone} from '@/constants/tones';
import {
  areStormFeedsConclusive,
  formatStormLabel,
  getStormTone,
  hasConnectedStormFeed,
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
  const isRecent = nowMs - query.dataUpdatedAt <= MAX_CURRENT_AGE_MS;
  return {
    query,
    nowMs,
    /** The most relevant first. */
    storms: report ? listActiveStorms(report, nowMs) : [],
    /** Only then does an empty `storms` mean that there are none. */
    isCurrent:
      isRecent && report !== undefined && areStormFeedsConclusive(report.feeds),
    /** There is no recent report, and the request for one has not failed. */
    isChecking: !isRecent && query.isFetching && !query.isError,
  };
}

/** One line for a row that leads to the Storms screen. */
export function useStormSummary(): {label: string; tone: Tone} {
  const {query, storms, isCurrent, isChecking, nowMs} = useStorms();
  const [storm] = storms;
  if (storm) {
    return {label: formatStormLabel(storm, nowMs), tone: getStormTone(storm)};
  }
  if (isChecking) {
    return {label: 'Checking for storms…', tone: 'primary'};
  }
  if (query.data && !hasConnectedStormFeed(query.data.feeds)) {
    return {label: 'Not connected', tone: 'muted'};
  }
  if (!isCurrent) {
    return {label: "Can't check for every storm", tone: 'muted'};
  }
  return query.data?.origin
    ? {label: 'No storms nearby', tone: 'primary'}
    : {label: 'Needs your Home or location', tone: 'muted'};
}
