import type {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  EventDetail,
  Notification,
  NotificationAndroid,
  NotificationIOS,
} from 'react-native-notify-kit';
import type {NotificationSettings} from 'react-native-permissions';

import {BRAND_COLORS} from '@/constants/theme';
import {
  type LocalNotification,
  NOTIFICATION_ACTION_TITLES,
  type NotificationAction,
  type NotificationPress,
} from '@/services/notifications';

const OPEN_APP_ACTION = {id: 'default', launchActivity: 'default'};
const PUBLIC_VISIBILITY: AndroidVisibility.PUBLIC = 1;
const BIG_TEXT_STYLE: AndroidStyle.BIGTEXT = 1;
const ALARM_CATEGORY = 'alarm' as AndroidCategory.ALARM;

// The library rejects a key whose value is undefined, so optional keys are spread in.
export function toNativeNotification(
  notification: LocalNotification,
  settings: NotificationSettings,
): Notification {
  const {id, title, body, data} = notification;
  return {
    id,
    title,
    body,
    data,
    android: toAndroidOptions(notification),
    ios: toIosOptions(notification, settings),
  };
}

function toAndroidOptions({
  channel,
  body,
  action,
  isFullScreen,
}: LocalNotification): NotificationAndroid {
  const isEmergency = channel === 'alarms' || channel === 'emergency';
  return {
    channelId: channel,
    smallIcon: 'ic_notification',
    color: isEmergency ? BRAND_COLORS.sos : BRAND_COLORS.navy,
    showTimestamp: true,
    pressAction: OPEN_APP_ACTION,
    // Without a style, a long body cannot be expanded.
    ...(body !== '' && {style: {type: BIG_TEXT_STYLE, text: body}}),
    // Do Not Disturb admits this category while it allows alarms.
    ...(channel === 'alarms' && {category: ALARM_CATEGORY}),
    // Without launchActivity, an action works from the lock screen.
    ...(action && {
      actions: [
        {title: NOTIFICATION_ACTION_TITLES[action], pressAction: {id: action}},
      ],
    }),
    ...(isFullScreen && {
      fullScreenAction: OPEN_APP_ACTION,
      loopSound: true,
      visibility: PUBLIC_VISIBILITY,
    }),
  };
}

function toIosOptions(
  {channel, action}: LocalNotification,
  {criticalAlert}: NotificationSettings,
): NotificationIOS {
  const isAlarm = channel === 'alarms';
  const isUrgent = isAlarm || channel === 'emergency' || channel === 'warnings';
  return {
    sound: isAlarm ? 'alarm.wav' : 'default',
    threadId: channel,
    interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
    ...(isAlarm &&
      criticalAlert && {critical: true, interruptionLevel: 'critical'}),
    ...(action && {categoryId: action}),
  };
}

/** Android renders a notification's title and body as HTML. */
export function escapeNotificationText(
  notification: LocalNotification,
): LocalNotification {
  const escapeText = (text: string) =>
    text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return {
    ...notification,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
  };
}

export function toNotificationPress({
  notification,
  pressAction,
}: EventDetail): NotificationPress {
  const actionId = pressAction?.id ?? '';
  return {
    action: isNotificationAction(actionId) ? actionId : null,
    data: Object.fromEntries(
      Object.entries(notification?.data ?? {}).map(([key, value]) => [
        key,
        String(value),
      ]),
    ),
  };
}

function isNotificationAction(id: string): id is NotificationAction {
  return Object.keys(NOTIFICATION_ACTION_TITLES).includes(id);
}
