import {
  toAlarmChannelStatus,
  toAndroidStatus,
  toCriticalAlertStatus,
  toIosStatus,
} from './permission';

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

it.each([
  [{importance: 4, bypassDnd: true}, 'granted'],
  [{importance: 3, bypassDnd: true}, 'granted'],
  [{importance: 4, bypassDnd: false}, 'blocked'],
  [{importance: 2, bypassDnd: true}, 'blocked'],
  [null, 'blocked'],
] as const)('reads the alarm channel %j as %s', (channel, expected) => {
  expect(toAlarmChannelStatus(channel)).toBe(expected);
});

it.each([
  [true, 'granted'],
  [false, 'blocked'],
  [undefined, 'unavailable'],
])('reads criticalAlert %p as %s', (criticalAlert, expected) => {
  expect(toCriticalAlertStatus({criticalAlert})).toBe(expected);
});
