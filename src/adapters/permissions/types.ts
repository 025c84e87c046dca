import type {PermissionName, PermissionStatus} from '@/services/permissions';

export interface PermissionHandler {
  check(): Promise<PermissionStatus>;
  /** Absent if the system has no prompt for the permission. */
  request?(): Promise<PermissionStatus>;
  /** Present if react-native-permissions cannot open the permission's settings page. */
  openSettings?(): Promise<void>;
}

export type PermissionHandlers = Record<PermissionName, PermissionHandler>;
