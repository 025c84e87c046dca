import {toAndroidStatus, toIosStatus} from './permission';

it.each([
  ['limited', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('reads %s on iOS as %s', (status, expected) => {
  expect(toIosStatus(status)).toBe(expected);
});

it.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'granted'],
] as const)('reads %s and %s on Android as %s', (first, second, expected) => {
  expect(toAndroidStatus([first, second])).toBe(expected);
});
