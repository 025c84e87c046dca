import {atom} from 'jotai';

import type {PermissionName, PermissionStatus} from '@/services/permissions';

export const isOnlineAtom = atom(true);

export const isForegroundAtom = atom(false);

/** A permission has no entry until its first check completes. */
export const permissionsAtom = atom<
  Partial<Record<PermissionName, PermissionStatus>>
>({});
