import notifyKit from 'react-native-notify-kit';
import {
  canUseFullScreenIntent,
  checkMultiple,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionStatus} from '@/services/permissions';

import NativeAndroid from '../../../specs/NativePorchlightAndroid';
import {toAlarmChannelStatus, toAndroidStatus} from '../conversions/permission';
import {ALARM_CHANNEL_ID, getAlarmChannel} from '../notificationChannels';
import type {PermissionHandlers} from './types';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  BLUETOOTH_CONNECT,
  BLUETOOTH_SCAN,
} = PERMISSIONS.ANDROID;

// Android ignores a request for fine location alone.
const LOCATION_PERMISSIONS = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];

function createHandler(required: Permission[], requested = required) {
  return {
    check: async () =>
      toAndroidStatus(Object.values(await checkMultiple(required))),
    async request() {
      const statuses = await requestMultiple(requested);
      return toAndroidStatus(required.map(permission => statuses[permission]));
    },
  };
}

const location = createHandler([ACCESS_COARSE_LOCATION], LOCATION_PERMISSIONS);
const backgroundLocation = createHandler([ACCESS_BACKGROUND_LOCATION]);

async function checkBattery(): Promise<PermissionStatus> {
  return (await notifyKit.isBatteryOptimizationEnabled())
    ? 'denied'
    : 'granted';
}

export const ANDROID_HANDLERS: PermissionHandlers = {
  location,
  preciseLocation: createHandler([ACCESS_FINE_LOCATION], LOCATION_PERMISSIONS),
  backgroundLocation: {
    check: backgroundLocation.check,
    // Android ignores this request unless the foreground permission was granted before it.
    async request() {
      const status = await location.request();
      return status === 'granted' ? backgroundLocation.request() : status;
    },
  },
  notifications: {
    // The user can also switch off the channel of SOS alerts alone.
    check: async () =>
      (await notifyKit.isChannelBlocked(ALARM_CHANNEL_ID))
        ? 'blocked'
        : toAndroidStatus([(await checkNotifications()).status]),
    request: async () =>
      toAndroidStatus([(await requestNotifications()).status]),
  },
  criticalAlerts: {
    check: async () => toAlarmChannelStatus(await getAlarmChannel()),
    openSettings: () => notifyKit.openNotificationSettings(ALARM_CHANNEL_ID),
  },
  bluetooth: createHandler([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]),
  // The accelerometer needs no permission on Android.
  motion: {check: async () => 'granted'},
  unrestrictedBattery: {
    check: checkBattery,
    // The dialog is an activity, so the answer appears in the check on return to the app.
    async request() {
      await NativeAndroid?.requestUnrestrictedBattery();
      return checkBattery();
    },
  },
  fullScreenAlerts: {
    check: async () =>
      (await canUseFullScreenIntent()) ? 'granted' : 'blocked',
  },
};
