import {BleManager, ScanMode} from 'react-native-ble-plx';

import type {BluetoothService} from '@/services/sensors';

import {
  BLUETOOTH_STATES,
  toAdvertisement,
  toManufacturerOption,
} from './conversions/bluetooth';

let manager: BleManager | undefined;

// Created on first use, because on iOS its creation shows the permission prompt.
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

export const bluetooth: BluetoothService = {
  subscribeToState(listener) {
    const subscription = getManager().onStateChange(nativeState => {
      const state = BLUETOOTH_STATES[nativeState];
      if (state) {
        listener(state);
      }
    }, true);
    return () => subscription.remove();
  },

  startScan(filter, onAdvertisement, onError) {
    const options = {
      scanMode: ScanMode.LowLatency,
      ...toManufacturerOption(filter),
    };
    getManager()
      .startDeviceScan(
        filter?.serviceUuids ?? null,
        options,
        (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            onAdvertisement(toAdvertisement(device));
          }
        },
      )
      .catch(onError);
    return () => {
      getManager().stopDeviceScan().catch(console.warn);
    };
  },
};
