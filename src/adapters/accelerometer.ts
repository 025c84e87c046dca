import {
  accelerometer as readings,
  setUpdateIntervalForType,
} from 'react-native-sensors';

import type {AccelerometerService} from '@/services/sensors';

import {toAccelerationSample} from './conversions/acceleration';
import {device} from './device';

const SAMPLE_INTERVAL_MS = 10;

export const accelerometer: AccelerometerService = {
  subscribe(onSample, onUnavailable) {
    // Must precede the subscription: Android throws for the default interval of 0.
    setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
    const subscription = readings.subscribe({
      next: reading => onSample(toAccelerationSample(reading, device.platform)),
      error: onUnavailable,
    });
    return () => subscription.unsubscribe();
  },
};
