import notifyKit, {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type NativeAndroidChannel,
} from 'react-native-notify-kit';

import {
  NOTIFICATION_ACTION_TITLES,
  type NotificationChannel,
} from '@/services/notifications';

import NativeAndroid from '../../specs/NativePorchlightAndroid';

export const ALARM_CHANNEL_ID = 'alarms' satisfies NotificationChannel;

const CHANNELS: Record<
  Exclude<NotificationChannel, typeof ALARM_CHANNEL_ID>,
  Omit<AndroidChannel, 'id'>
> = {
  emergency: {
    name: 'SOS updates and check-ins',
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

let registration: Promise<unknown> | undefined;

/** Creates Android's channels and iOS's categories on the first call. It never rejects. */
export function registerChannels(): Promise<unknown> {
  registration ??= Promise.all([
    // The library cannot set a channel's audio usage.
    NativeAndroid?.createAlarmChannel(
      ALARM_CHANNEL_ID,
      'SOS, crash and tornado alarms',
    ),
    createChannels(),
    createCategories(),
  ]).catch(console.warn);
  return registration;
}

export async function getAlarmChannel(): Promise<NativeAndroidChannel | null> {
  await registerChannels();
  return notifyKit.getChannel(ALARM_CHANNEL_ID);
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
