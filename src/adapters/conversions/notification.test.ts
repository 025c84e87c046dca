import type {LocalNotification} from '@/services/notifications';

import {
  escapeNotificationText,
  toNativeNotification,
  toNotificationPress,
} from './notification';

const MESSAGE: LocalNotification = {
  id: 'n1',
  channel: 'messages',
  title: 'Maya',
  body: 'Home soon',
  data: {},
};
const CRASH_PROMPT: LocalNotification = {
  ...MESSAGE,
  channel: 'alarms',
  action: 'confirmCheckIn',
  isFullScreen: true,
};

it('opens a crash prompt full screen on Android, with an action that needs no unlock', () => {
  const {android} = toNativeNotification(CRASH_PROMPT, {});

  expect(android?.fullScreenAction).toEqual({
    id: 'default',
    launchActivity: 'default',
  });
  expect(android?.actions).toEqual([
    {title: "I'm OK", pressAction: {id: 'confirmCheckIn'}},
  ]);
});

it('makes a crash prompt time-sensitive on iOS, with the category of its action', () => {
  expect(toNativeNotification(CRASH_PROMPT, {}).ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    categoryId: 'confirmCheckIn',
  });
});

it('gives an alarm the category that Do Not Disturb admits on Android', () => {
  expect(toNativeNotification(CRASH_PROMPT, {}).android?.category).toBe(
    'alarm',
  );
});

it('makes an alarm critical on iOS when critical alerts are allowed', () => {
  const {ios} = toNativeNotification(CRASH_PROMPT, {criticalAlert: true});

  expect(ios).toMatchObject({
    sound: 'alarm.wav',
    critical: true,
    interruptionLevel: 'critical',
  });
});

it.each([
  ['alarms', undefined],
  ['alarms', false],
  ['emergency', true],
] as const)(
  'keeps %s time-sensitive on iOS when criticalAlert is %p',
  (channel, criticalAlert) => {
    const {ios} = toNativeNotification({...MESSAGE, channel}, {criticalAlert});

    expect(ios?.interruptionLevel).toBe('timeSensitive');
    expect(ios).not.toHaveProperty('critical');
  },
);

it.each([
  ['Home soon', {type: 1, text: 'Home soon'}],
  ['', undefined],
])('gives the body %p the Android style %j', (body, expected) => {
  expect(toNativeNotification({...MESSAGE, body}, {}).android?.style).toEqual(
    expected,
  );
});

it('omits the keys that a message does not use', () => {
  const actual = toNativeNotification(MESSAGE, {});

  expect(actual).not.toHaveProperty('android.actions');
  expect(actual).not.toHaveProperty('android.fullScreenAction');
  expect(actual).not.toHaveProperty('ios.categoryId');
});

it('escapes the markup that Android would interpret', () => {
  expect(escapeNotificationText({...MESSAGE, body: '<b>M&M</b>'}).body).toBe(
    '&lt;b>M&amp;M&lt;/b>',
  );
});

it.each([
  ['acknowledgeSos', 'acknowledgeSos'],
  ['default', null],
])('reads press action %s as %p', (id, action) => {
  const detail = {pressAction: {id}, notification: {data: {sosId: 's1'}}};

  expect(toNotificationPress(detail)).toEqual({action, data: {sosId: 's1'}});
});
