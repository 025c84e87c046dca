import {permissionsAtom} from '@/atoms/device';
import type {Session, SessionTask} from '@/runtime/Session';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions';

/** Checks again on each return to the app, since the user may come from the system settings. */
export const trackPermissions: SessionTask = session => {
  void refreshPermissions(session);
  return session.services.appState.subscribe(isForeground => {
    if (isForeground) {
      void refreshPermissions(session);
    }
  });
};

export async function refreshPermissions(session: Session): Promise<void> {
  await Promise.allSettled(
    PERMISSION_NAMES.map(async name =>
      recordStatus(
        session,
        name,
        await session.services.permissions.check(name),
      ),
    ),
  );
}

/** Shows the system prompt, or the system settings once the prompt is no longer available. */
export async function requestPermission(
  session: Session,
  name: PermissionName,
): Promise<PermissionStatus> {
  const {permissions} = session.services;
  if (session.store.get(permissionsAtom)[name] === 'blocked') {
    await permissions.openSettings(name);
    return 'blocked';
  }
  const status = await permissions.request(name);
  recordStatus(session, name, status);
  await refreshPermissions(session);
  return status;
}

function recordStatus(
  {store}: Session,
  name: PermissionName,
  status: PermissionStatus,
): void {
  const statuses = store.get(permissionsAtom);
  // On Android only a request reports `blocked`; a later check reports `denied` again.
  const isStillBlocked = statuses[name] === 'blocked' && status === 'denied';
  if (statuses[name] !== status && !isStillBlocked) {
    store.set(permissionsAtom, {...statuses, [name]: status});
  }
}
