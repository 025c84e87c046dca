import type {SensorData} from 'react-native-sensors';

import type {DeviceService} from '@/services/device';
import type {AccelerationSample} from '@/services/sensors';

// iOS reports g, and Android m/s².
const UNITS_PER_G = {ios: 1, android: 9.80665};

export function toAccelerationSample(
  {x, y, z, timestamp}: SensorData,
  platform: DeviceService['platform'],
): AccelerationSample {
  const unitsPerG = UNITS_PER_G[platform];
  return {
    x: x / unitsPerG,
    y: y / unitsPerG,
    z: z / unitsPerG,
    timestampMs: timestamp,
  };
}
