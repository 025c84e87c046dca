export const PERMISSION_NAMES = [
  'location',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'criticalAlerts',
  'bluetooth',
  'motion',
  'unrestrictedBattery',
  'fullScreenAlerts',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `denied` can be requested again, `blocked` changes only in the system settings, and
 * `unavailable` does not exist on this phone.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
