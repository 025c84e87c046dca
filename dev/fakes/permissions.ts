import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
} from '@/services/permissions';

type StatusTable = Partial<Record<PermissionName, PermissionStatus>>;

/** The statuses after a fresh install. */
export const DENIED_PERMISSIONS: StatusTable = Object.fromEntries(
  PERMISSION_NAMES.map(name => [name, 'denied']),
);

/** A permission without an entry is granted. */
export class FakePermissions implements PermissionService {
  statuses: StatusTable = {};
  /** What the user answers to each system prompt. */
  requestResults: StatusTable = {};
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettings: PermissionName[] = [];

  async check(name: PermissionName) {
    return this.statuses[name] ?? 'granted';
  }

  async request(name: PermissionName) {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.requestResults[name];
    }
    return this.check(name);
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
  }
}
