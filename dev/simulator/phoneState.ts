import type {DeviceFakes} from '../fakes/createDeviceFakes';
import {STORAGE_KEYS} from '../preview/storageKeys';

function getPhoneState(fakes: DeviceFakes) {
  return {
    batteryPercent: fakes.device.batteryPercent,
    bluetoothState: fakes.bluetooth.state,
    isOnline: fakes.network.isOnline,
    permissions: fakes.permissions.statuses,
    platform: fakes.device.platform,
    position: fakes.geolocation.position,
  };
}

/** What a restart of the app leaves unchanged on a phone. */
export type PhoneState = ReturnType<typeof getPhoneState>;

export function savePhoneState(fakes: DeviceFakes) {
  sessionStorage.setItem(
    STORAGE_KEYS.phoneState,
    JSON.stringify(getPhoneState(fakes)),
  );
}

export function restorePhoneState(fakes: DeviceFakes) {
  const state: PhoneState = {
    ...getPhoneState(fakes),
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEYS.phoneState) ?? '{}'),
  };
  fakes.device.batteryPercent = state.batteryPercent;
  fakes.bluetooth.state = state.bluetoothState;
  fakes.network.isOnline = state.isOnline;
  fakes.permissions.statuses = state.permissions;
  fakes.device.platform = state.platform;
  fakes.geolocation.position = state.position;
}
