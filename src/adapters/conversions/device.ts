import type {VoiceOptions} from '@mhpdev/react-native-speech';
import type {AppStateStatus} from 'react-native';

import type {DeviceService} from '@/services/device';

/** `level` is a fraction, or -1 when unknown. */
export function toBatteryPercent(level: number): number | null {
  return level < 0 ? null : Math.round(level * 100);
}

/** iOS is `inactive` under a system prompt or the notification center, where an alert is hidden. */
export function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active';
}

/** The library's default rate of 0.5 is normal speed on iOS and half speed on Android. */
export function getVoiceOptions(
  platform: DeviceService['platform'],
): VoiceOptions {
  return {language: 'en-US', ducking: true, rate: platform === 'ios' ? 0.5 : 1};
}
