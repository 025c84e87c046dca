import {match} from 'ts-pattern';

import type {FeedStatus} from '@/api/generated';
import {formatAge} from '@/domain/formatTime';

/** Returns null for a current feed. `subject` is a plural, such as "Weather warnings". */
export function describeFeedProblem(
  subject: string,
  {state, updatedAt}: FeedStatus,
): string | null {
  return match(state)
    .with('current', () => null)
    .with('not_connected', () => `${subject} are not connected.`)
    .with('unavailable', 'stale', () =>
      updatedAt
        ? `${subject} can't be reached. The latest are from ${formatAge(updatedAt)}.`
        : `${subject} can't be reached right now.`,
    )
    .exhaustive();
}
