import type {
  AndroidVisibility,
  EventDetail,
  Notification,
} from 'react-native-notify-kit';

import {BRAND_COLORS} from '@/constants/theme';
import {
  type LocalNotification,
  NOTIFICATION_ACTION_TITLES,
  type NotificationAction,
  type NotificationPress,
} from '@/services/notifications';

const OPEN_APP_ACTION = {id: 'default', launchActivity: 'default'};
const PUBLIC_VISIBILITY: AndroidVisibility.PUBLIC = 1;

// The library rejects a key whose value is undefined, so optional keys are spread in.
export function toNativeNotification({
  channel,
  action,
  isFullScreen,
  ...content
}: LocalNotification): Notification {
  const isUrgent = channel === 'emergency' || channel === 'warnings';
  return {
    ...content,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: channel === 'emergency' ? BRAND_COLORS.sos : BRAND_COLORS.navy,
      showTimestamp: true,
      pressAction: OPEN_APP_ACTION,
      // Without launchActivity, an action works from the lock screen.
      ...(action && {
        actions: [
          {
            title: NOTIFICATION_ACTION_TITLES[action],
            pressAction: {id: action},
          },
        ],
      }),
      ...(isFullScreen && {
        fullScreenAction: OPEN_APP_ACTION,
        loopSound: true,
        visibility: PUBLIC_VISIBILITY,
      }),
    },
    ios: {
      sound: 'default',
      threadId: channel,
      interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      ...(action && {categoryId: action}),
    },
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
