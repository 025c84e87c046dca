import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';

import type {Fix, GeolocationFailure} from '@/services/location';

/** Returns null for a negative `accuracy`, with which iOS marks invalid coordinates. */
export function toFix({coords, timestamp}: GeolocationResponse): Fix | null {
  if (coords.accuracy < 0) {
    return null;
  }
  const hasAltitude = toKnownValue(coords.altitudeAccuracy) !== null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: toKnownValue(coords.speed),
    heading: toKnownValue(coords.heading),
    altitudeM: hasAltitude ? coords.altitude : null,
    timestampMs: Math.round(timestamp),
  };
}

export function toGeolocationFailure(
  error: Pick<GeolocationError, 'code' | 'PERMISSION_DENIED'>,
): GeolocationFailure {
  return error.code === error.PERMISSION_DENIED
    ? 'permission_denied'
    : 'unavailable';
}

// iOS reports an unknown value as negative, and so does the patched Android module.
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
