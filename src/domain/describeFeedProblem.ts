import {match} from 'ts-pattern';

import type {FeedStatus} from '@/api/generated';
import {formatAge} from '@/domain/formatTime';

/** Only then does an empty result mean that there is nothing to report. */
export function isFeedConclusive({state, isIncomplete}: FeedStatus): boolean {
  return state === 'current' && !isIncomplete;
}

/** Returns null for a conclusive feed. `subject` is a plural, such as "Weather warnings". */
export function describeFeedProblem(
  subject: string,
  {state, updatedAt, isIncomplete}: FeedStatus,
): string | null {
  return match(state)
    .with('current', () =>
      isIncomplete ? `Some ${subject.toLowerCase()} may be missing.` : null,
    )
    .with('not_connected', () => `${subject} are not connected.`)
    .with('unavailable', 'stale', () =>
      updatedAt
        ? `${subject} can't be reached. The latest are from ${formatAge(updatedAt)}.`
        : `${subject} can't be reached right now.`,
    )
    .exhaustive();
}
