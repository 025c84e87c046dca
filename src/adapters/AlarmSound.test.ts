import type {LocalNotification} from '@/services/notifications';

import {AlarmSound} from './AlarmSound';

const SOS_ALERT: LocalNotification = {
  id: 'sos',
  channel: 'alarms',
  title: 'Maya sent an SOS',
  body: 'Open Porchlight to see more and respond.',
  data: {},
};

let isAllowed: boolean;
let isPlaying: boolean;
let sound: AlarmSound;

beforeEach(() => {
  isAllowed = true;
  isPlaying = false;
  sound = new AlarmSound({
    isAllowed: async () => isAllowed,
    play: () => (isPlaying = true),
    stop: () => (isPlaying = false),
  });
});

it.each([
  ['alarms', true],
  ['emergency', false],
  ['warnings', false],
] as const)('plays for the %s channel: %p', async (channel, expected) => {
  await sound.handleDisplay({...SOS_ALERT, channel});

  expect(isPlaying).toBe(expected);
});

it('does not play when the system settings silence the notification', async () => {
  isAllowed = false;

  await sound.handleDisplay(SOS_ALERT);

  expect(isPlaying).toBe(false);
});

it('stops when the notification is removed', async () => {
  await sound.handleDisplay(SOS_ALERT);

  sound.handleRemoval('sos');

  expect(isPlaying).toBe(false);
});

it('does not play for a notification that was removed during the settings check', async () => {
  const display = sound.handleDisplay(SOS_ALERT);

  sound.handleRemoval('sos');
  await display;

  expect(isPlaying).toBe(false);
});

it('stops when an update replaces the notification', async () => {
  await sound.handleDisplay(SOS_ALERT);

  await sound.handleDisplay({...SOS_ALERT, channel: 'emergency'});

  expect(isPlaying).toBe(false);
});

it('continues when another notification arrives', async () => {
  await sound.handleDisplay(SOS_ALERT);

  await sound.handleDisplay({...SOS_ALERT, id: 'message', channel: 'messages'});

  expect(isPlaying).toBe(true);
});

it('stops when the user opens the app', async () => {
  await sound.handleDisplay(SOS_ALERT);

  sound.handleAppOpen();

  expect(isPlaying).toBe(false);
});

it('continues when a full-screen notification opens the app', async () => {
  await sound.handleDisplay({...SOS_ALERT, isFullScreen: true});

  sound.handleAppOpen();

  expect(isPlaying).toBe(true);
});
