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
  channel: 'emergency',
  action: 'confirmCheckIn',
  isFullScreen: true,
};

it('opens a crash prompt full screen on Android, with an action that needs no unlock', () => {
  const {android} = toNativeNotification(CRASH_PROMPT);

  expect(android?.fullScreenAction).toEqual({
    id: 'default',
    launchActivity: 'default',
  });
  expect(android?.actions).toEqual([
    {title: "I'm OK", pressAction: {id: 'confirmCheckIn'}},
  ]);
});

it('makes a crash prompt time-sensitive on iOS, with the category of its action', () => {
  expect(toNativeNotification(CRASH_PROMPT).ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    categoryId: 'confirmCheckIn',
  });
});

it('omits the keys that a message does not use', () => {
  const actual = toNativeNotification(MESSAGE);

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
