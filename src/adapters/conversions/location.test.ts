import type {GeolocationResponse} from '@react-native-community/geolocation';

import {toFix, toGeolocationFailure} from './location';

function createPosition(
  coords: Partial<GeolocationResponse['coords']>,
  timestamp = 1000,
): GeolocationResponse {
  return {
    timestamp,
    coords: {
      latitude: 38.9,
      longitude: -77.03,
      accuracy: 8,
      speed: 12,
      heading: 90,
      altitude: 20,
      altitudeAccuracy: 3,
      ...coords,
    },
  };
}

it('converts a complete position', () => {
  expect(toFix(createPosition({}))).toEqual({
    lat: 38.9,
    lng: -77.03,
    accuracyM: 8,
    speedMps: 12,
    heading: 90,
    altitudeM: 20,
    timestampMs: 1000,
  });
});

it('reads the -1 of iOS and of patched Android as unknown', () => {
  const position = createPosition({
    speed: -1,
    heading: -1,
    altitude: 0,
    altitudeAccuracy: -1,
  });

  expect(toFix(position)).toMatchObject({
    speedMps: null,
    heading: null,
    altitudeM: null,
  });
});

it('keeps a measured speed and heading of 0', () => {
  expect(toFix(createPosition({speed: 0, heading: 0}))).toMatchObject({
    speedMps: 0,
    heading: 0,
  });
});

it('keeps an altitude below sea level', () => {
  expect(toFix(createPosition({altitude: -86}))?.altitudeM).toBe(-86);
});

it('rounds the fractional timestamp of iOS', () => {
  expect(toFix(createPosition({}, 1000.6))?.timestampMs).toBe(1001);
});

it('drops a position that iOS marks as invalid', () => {
  expect(toFix(createPosition({accuracy: -1}))).toBeNull();
});

it.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reads error code %i as %s', (code, expected) => {
  expect(toGeolocationFailure({code, PERMISSION_DENIED: 1})).toBe(expected);
});
