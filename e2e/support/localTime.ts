const HOUR_MS = 60 * 60_000;
const HOUR_FORMAT = new Intl.DateTimeFormat('en-GB', {
  hour: 'numeric',
  timeZone: 'America/New_York',
});

/** The delay until the phones next show `hour`:00. It steps by the hour, to hold across a daylight-saving change. */
export function computeDelayToLocalHourMs(
  startMs: number,
  hour: number,
): number {
  let delayMs = HOUR_MS - (startMs % HOUR_MS);
  while (Number(HOUR_FORMAT.format(startMs + delayMs)) !== hour) {
    delayMs += HOUR_MS;
  }
  return delayMs;
}
