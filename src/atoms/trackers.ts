import {atom} from 'jotai';

import type {DeviceTrack, ScanSample} from '@/domain/trackers/sample';
import type {BluetoothState} from '@/services/sensors';

import {createPersistedAtom} from './createPersistedAtom';

/** Oldest first. They never leave the phone. */
export const scanSamplesAtom = atom<ScanSample[]>([]);

/** Includes dismissed devices. */
export const suspectTrackersAtom = atom<DeviceTrack[]>([]);

export const dismissedDeviceKeysAtom = createPersistedAtom<string[]>(
  'dismissedDeviceKeys',
  [],
);

export const undismissedTrackersAtom = atom(get =>
  get(suspectTrackersAtom).filter(
    ({device}) => !get(dismissedDeviceKeysAtom).includes(device.deviceKey),
  ),
);

/** Null until the plan and the permission allow scanning. */
export const bluetoothStateAtom = atom<BluetoothState | null>(null);

export const isFollowCheckRunningAtom = atom(false);
