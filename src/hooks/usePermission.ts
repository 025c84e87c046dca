import {useAtomValue} from 'jotai';

import {permissionsAtom} from '@/atoms/device';
import {requestPermission} from '@/background/core/permissions';
import {useSession} from '@/runtime/SessionProvider';
import type {PermissionName} from '@/services/permissions';

export function usePermission(name: PermissionName) {
  const session = useSession();
  const status = useAtomValue(permissionsAtom)[name];
  return {
    status,
    isMissing: status === 'denied' || status === 'blocked',
    request: () => requestPermission(session, name),
  };
}
