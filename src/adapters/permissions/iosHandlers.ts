import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionStatus} from '@/services/permissions';

import {toCriticalAlertStatus, toIosStatus} from '../conversions/permission';
import type {PermissionHandlers} from './types';

function createHandler(permission: Permission) {
  return {
    check: async () => toIosStatus(await check(permission)),
    request: async () => toIosStatus(await request(permission)),
  };
}

const location = createHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);

// The prompt for full accuracy grants it only temporarily, so reduced accuracy leads to Settings.
async function applyAccuracy(
  status: PermissionStatus,
): Promise<PermissionStatus> {
  const isReduced =
    status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'blocked' : status;
}

export const IOS_HANDLERS: PermissionHandlers = {
  location,
  preciseLocation: {
    check: () => location.check().then(applyAccuracy),
    request: () => location.request().then(applyAccuracy),
  },
  backgroundLocation: {
    check: async () =>
      toIosStatus(await check(PERMISSIONS.IOS.LOCATION_ALWAYS)),
    // Without the foreground permission, iOS would grant this one provisionally and ask later.
    async request() {
      await location.request();
      return toIosStatus(await request(PERMISSIONS.IOS.LOCATION_ALWAYS));
    },
  },
  notifications: {
    check: async () => toIosStatus((await checkNotifications()).status),
    // iOS ignores criticalAlert in a build without the entitlement.
    async request() {
      const {status} = await requestNotifications([
        'alert',
        'badge',
        'sound',
        'criticalAlert',
      ]);
      return toIosStatus(status);
    },
  },
  criticalAlerts: {
    check: async () =>
      toCriticalAlertStatus((await checkNotifications()).settings),
  },
  bluetooth: createHandler(PERMISSIONS.IOS.BLUETOOTH),
  motion: createHandler(PERMISSIONS.IOS.MOTION),
  unrestrictedBattery: {check: async () => 'unavailable'},
  fullScreenAlerts: {check: async () => 'unavailable'},
};
