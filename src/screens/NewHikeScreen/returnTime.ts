import {MAX_HIKE_DURATION_S} from '@/domain/hike/track';

/** A duration in seconds, or a date and time. */
export type ReturnTime = number | Date;

export function computeTimeoutS(returnTime: ReturnTime, nowMs: number): number {
  return returnTime instanceof Date
    ? Math.ceil((returnTime.getTime() - nowMs) / 1000)
    : returnTime;
}

/** Returns the user's message, or undefined if `returnTime` is valid. */
export function validateReturnTime(returnTime: ReturnTime | null) {
  if (returnTime === null) {
    return undefined;
  }
  const timeoutS = computeTimeoutS(returnTime, Date.now());
  if (timeoutS <= 0) {
    return 'That time has passed. Choose a later time or day.';
  }
  return timeoutS > MAX_HIKE_DURATION_S
    ? 'Choose a time within the next 7 days.'
    : undefined;
}
