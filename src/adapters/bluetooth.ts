import {Platform} from 'react-native';
import {BleManager, type Device, ScanMode} from 'react-native-ble-plx';

import type {BluetoothService} from '@/services/sensors';

import {
  BLUETOOTH_STATES,
  toAdvertisement,
  toManufacturerOption,
} from './conversions/bluetooth';
import {ServiceProbe} from './ServiceProbe';

let manager: BleManager | undefined;
const serviceProbe = new ServiceProbe(getManager);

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
    let isScanning = true;

    async function reportDevice(device: Device) {
      const advertisement = toAdvertisement(device);
      onAdvertisement(advertisement);
      if (Platform.OS === 'ios' && device.isConnectable) {
        const serviceUuids = await serviceProbe.findServiceUuids(advertisement);
        if (isScanning && serviceUuids.length > 0) {
          onAdvertisement({...advertisement, serviceUuids});
        }
      }
    }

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
            reportDevice(device).catch(console.warn);
          }
        },
      )
      .catch(onError);
    return () => {
      isScanning = false;
      getManager().stopDeviceScan().catch(console.warn);
    };
  },
};
