import {Platform} from 'react-native';
import notifyKit, {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from 'react-native-notify-kit';

import {
  NOTIFICATION_ACTION_TITLES,
  type NotificationChannel,
  type NotificationPress,
  type NotificationService,
} from '@/services/notifications';
import {BufferedEmitter} from '@/utils/BufferedEmitter';

import NativeAndroid from '../../specs/NativePorchlightAndroid';
import NativeIOS from '../../specs/NativePorchlightIOS';
import {
  escapeNotificationText,
  toNativeNotification,
  toNotificationPress,
} from './conversions/notification';

// Android stops timers when the background handler resolves, and the press may need retries.
const BACKGROUND_PRESS_DURATION_MS = 30_000;

const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'id'>> = {
  emergency: {
    name: 'SOS and crash alerts',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    bypassDnd: true,
    vibrationPattern: [100, 800, 300, 800, 300, 800],
  },
  warnings: {
    name: 'Storm and tracker warnings',
    importance: AndroidImportance.HIGH,
  },
  messages: {name: 'Messages', importance: AndroidImportance.HIGH},
  updates: {name: 'Family updates', importance: AndroidImportance.DEFAULT},
};

const presses = new BufferedEmitter<NotificationPress>();
let registration: Promise<unknown> | undefined;
let fullScreenId: string | null = null;

export function registerNotificationHandlers(): void {
  notifyKit.onBackgroundEvent(async event => {
    if (isPress(event)) {
      presses.emit(toNotificationPress(event.detail));
      await new Promise<void>(resolve =>
        setTimeout(resolve, BACKGROUND_PRESS_DURATION_MS),
      );
    }
  });
  notifyKit.onForegroundEvent(event => {
    if (isPress(event)) {
      presses.emit(toNotificationPress(event.detail));
    }
  });
  registration = Promise.all([createChannels(), createCategories()]).catch(
    console.warn,
  );
}

export const notifications: NotificationService = {
  async display(notification) {
    if (notification.isFullScreen) {
      setFullScreenId(notification.id);
    }
    await registration;
    await notifyKit.displayNotification(
      toNativeNotification(
        Platform.OS === 'android'
          ? escapeNotificationText(notification)
          : notification,
      ),
    );
  },

  async cancel(id) {
    if (id === fullScreenId) {
      setFullScreenId(null);
    }
    // Keeps a cancellation behind a display that is waiting for the same promise.
    await registration;
    await notifyKit.cancelNotification(id);
  },

  subscribeToPresses: presses.subscribe,
  getPushToken: async () => (await NativeIOS?.getPushToken()) ?? null,
};

function isPress({type}: Event): boolean {
  return type === EventType.PRESS || type === EventType.ACTION_PRESS;
}

function setFullScreenId(id: string | null): void {
  fullScreenId = id;
  NativeAndroid?.setShowWhenLocked(id !== null);
}

function createChannels(): Promise<void> {
  return notifyKit.createChannels(
    Object.entries(CHANNELS).map(([id, channel]) => ({
      id,
      sound: 'default',
      ...channel,
    })),
  );
}

// Each action has a category of the same name, which a push can also name.
function createCategories(): Promise<void> {
  return notifyKit.setNotificationCategories(
    Object.entries(NOTIFICATION_ACTION_TITLES).map(([id, title]) => ({
      id,
      actions: [{id, title}],
    })),
  );
}
