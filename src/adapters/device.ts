import Speech from '@mhpdev/react-native-speech';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  getBatteryLevel,
  getDeviceName,
  getModel,
} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';

import type {
  AppStateService,
  DeviceService,
  HapticsService,
  KeepAwakeService,
  SpeechService,
  SplashScreenService,
} from '@/services/device';

import {
  getVoiceOptions,
  isForegroundState,
  toBatteryPercent,
} from './conversions/device';

const HAPTIC_TYPES = {
  light: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const device: DeviceService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  // iOS reports every phone's name as "iPhone".
  getName: async () => (Platform.OS === 'ios' ? getModel() : getDeviceName()),
  getBatteryPercent: async () => toBatteryPercent(await getBatteryLevel()),
};

export const appState: AppStateService = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};

export const haptics: HapticsService = {
  trigger: pattern => HapticFeedback.trigger(HAPTIC_TYPES[pattern]),
};

export const speech: SpeechService = {
  speak(text) {
    Speech.stop()
      .then(() => Speech.speak(text, getVoiceOptions(device.platform)))
      .catch(console.warn);
  },

  stop() {
    Speech.stop().catch(console.warn);
  },
};

// The library has one switch, but a crash prompt can begin and end during a drive.
let keepAwakeCount = 0;

export const keepAwake: KeepAwakeService = {
  activate() {
    keepAwakeCount++;
    activateKeepAwake();
    return () => {
      keepAwakeCount--;
      if (keepAwakeCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};

export const splashScreen: SplashScreenService = {
  hide() {
    void BootSplash.hide({fade: true});
  },
};
