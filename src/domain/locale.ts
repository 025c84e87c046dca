/** An IANA name. It changes when the phone travels. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The phone's ISO 3166 region, such as `US`, or undefined if its locale has none. */
export const DEVICE_REGION = Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.match(/-([A-Z]{2})\b/)?.[1];

export const USES_MILES = ['US', 'GB', 'LR', 'MM', 'PR'].includes(
  DEVICE_REGION ?? 'US',
);

export const USES_FAHRENHEIT = ['US', 'LR', 'PR'].includes(
  DEVICE_REGION ?? 'US',
);

export const USES_24_HOUR_CLOCK = new Date(2000, 0, 1, 23)
  .toLocaleTimeString()
  .includes('23');
