import type {AndroidChannel, AndroidImportance} from 'react-native-notify-kit';
import type {
  NotificationSettings,
  PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type {PermissionStatus} from '@/services/permissions';

type ChannelSettings = Pick<AndroidChannel, 'importance' | 'bypassDnd'>;

const MIN_AUDIBLE_IMPORTANCE: AndroidImportance.DEFAULT = 3;

export function toIosStatus(status: NativeStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

/** All of `statuses` are required. A permission that this Android version lacks is not needed. */
export function toAndroidStatus(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

export function isChannelAudible(channel: ChannelSettings | null): boolean {
  return (channel?.importance ?? 0) >= MIN_AUDIBLE_IMPORTANCE;
}

/** Android has no prompt for a channel's Do Not Disturb override. */
export function toAlarmChannelStatus(
  channel: ChannelSettings | null,
): PermissionStatus {
  return isChannelAudible(channel) && channel?.bypassDnd
    ? 'granted'
    : 'blocked';
}

/** `criticalAlert` is absent in an iOS build without Apple's entitlement. */
export function toCriticalAlertStatus({
  criticalAlert,
}: NotificationSettings): PermissionStatus {
  if (criticalAlert === undefined) {
    return 'unavailable';
  }
  return criticalAlert ? 'granted' : 'blocked';
}
