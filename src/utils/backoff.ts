const INITIAL_DELAY_MS = 1000;

/** Doubles with each retry. The jitter keeps phones from reconnecting in step after an outage. */
export function computeBackoffMs(
  retryCount: number,
  maxDelayMs = 30_000,
): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
