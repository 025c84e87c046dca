import {Platform} from 'react-native';
import notifyKit, {type Event, EventType} from 'react-native-notify-kit';
import {checkNotifications} from 'react-native-permissions';

import type {
  NotificationPress,
  NotificationService,
} from '@/services/notifications';
import {BufferedEmitter} from '@/utils/BufferedEmitter';

import NativeAndroid from '../../specs/NativePorchlightAndroid';
import NativeIOS from '../../specs/NativePorchlightIOS';
import {AlarmSound} from './AlarmSound';
import {
  escapeNotificationText,
  toNativeNotification,
  toNotificationPress,
} from './conversions/notification';
import {isChannelAudible} from './conversions/permission';
import {appState} from './device';
import {getAlarmChannel, registerChannels} from './notificationChannels';

// Android stops timers when the background handler resolves, and the press may need retries.
const BACKGROUND_PRESS_DURATION_MS = 30_000;

const presses = new BufferedEmitter<NotificationPress>();
const alarmSound = new AlarmSound({
  isAllowed: async () =>
    (await checkNotifications()).status === 'granted' &&
    isChannelAudible(await getAlarmChannel()),
  play: () => NativeAndroid?.playAlarmSound(),
  stop: () => NativeAndroid?.stopAlarmSound(),
});
let lastOperation: Promise<unknown> = Promise.resolve();
let fullScreenId: string | null = null;

export function registerNotificationHandlers(): void {
  notifyKit.onBackgroundEvent(async event => {
    handleEvent(event);
    if (isPress(event)) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, BACKGROUND_PRESS_DURATION_MS),
      );
    }
  });
  notifyKit.onForegroundEvent(handleEvent);
  appState.subscribe(isForeground => {
    if (isForeground) {
      alarmSound.handleAppOpen();
    }
  });
  lastOperation = registerChannels();
}

export const notifications: NotificationService = {
  display(notification) {
    if (notification.isFullScreen) {
      setFullScreenId(notification.id);
    }
    alarmSound.handleDisplay(notification).catch(console.warn);
    return enqueueOperation(async () =>
      notifyKit.displayNotification(
        toNativeNotification(
          Platform.OS === 'android'
            ? escapeNotificationText(notification)
            : notification,
          (await checkNotifications()).settings,
        ),
      ),
    );
  },

  cancel(id) {
    if (id === fullScreenId) {
      setFullScreenId(null);
    }
    alarmSound.handleRemoval(id);
    return enqueueOperation(() => notifyKit.cancelNotification(id));
  },

  subscribeToPresses: presses.subscribe,
  getPushToken: async () => (await NativeIOS?.getPushToken()) ?? null,
};

/** Keeps a cancellation from overtaking the display that preceded it. */
async function enqueueOperation(
  operation: () => Promise<unknown>,
): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  await result;
}

function handleEvent(event: Event): void {
  const id = event.detail.notification?.id;
  if (id && (isPress(event) || event.type === EventType.DISMISSED)) {
    alarmSound.handleRemoval(id);
  }
  if (isPress(event)) {
    presses.emit(toNotificationPress(event.detail));
  }
}

function isPress({type}: Event): boolean {
  return type === EventType.PRESS || type === EventType.ACTION_PRESS;
}

function setFullScreenId(id: string | null): void {
  fullScreenId = id;
  NativeAndroid?.setShowWhenLocked(id !== null);
}
