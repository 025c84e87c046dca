import {formatDistance, formatSpeed} from './formatUnits';

it.each([
  [107, '350 ft', '110 m'],
  [998, '0.6 mi', '1.0 km'],
  [38_600, '24 mi', '39 km'],
])('formats %i m as %s or %s', (distanceM, inMiles, inKilometers) => {
  expect(formatDistance(distanceM, true)).toBe(inMiles);
  expect(formatDistance(distanceM, false)).toBe(inKilometers);
});

it('formats a speed in the unit of the locale', () => {
  expect(formatSpeed(15.2, true)).toBe('34 mph');
  expect(formatSpeed(15.2, false)).toBe('55 km/h');
});
