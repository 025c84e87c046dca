import type {PermissionStatus as NativeStatus} from 'react-native-permissions';

import type {PermissionStatus} from '@/services/permissions';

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
