import type {PermissionName, PermissionStatus} from '@/services/permissions';

export interface PermissionHandler {
  check(): Promise<PermissionStatus>;
  /** Absent if the system has no prompt for the permission. */
  request?(): Promise<PermissionStatus>;
}

export type PermissionHandlers = Record<PermissionName, PermissionHandler>;
