import {FakeCompanion} from './companion';
import {
  FakeAppState,
  FakeDevice,
  FakeHaptics,
  FakeKeepAwake,
  FakeSpeech,
  FakeSplashScreen,
} from './device';
import {FakeLinking, FakeShare} from './linking';
import {FakeBackgroundTracking, FakeGeolocation} from './location';
import {FakeNetwork} from './network';
import {FakeNotifications} from './notifications';
import {FakePermissions} from './permissions';
import {FakeAccelerometer, FakeBluetooth} from './sensors';
import {FakeShareTargets} from './shareTargets';

/** The fakes that Jest and the preview share. Each adds its own transport, storage and views. */
export function createDeviceFakes() {
  return {
    accelerometer: new FakeAccelerometer(),
    appState: new FakeAppState(),
    backgroundTracking: new FakeBackgroundTracking(),
    bluetooth: new FakeBluetooth(),
    companion: new FakeCompanion(),
    device: new FakeDevice(),
    geolocation: new FakeGeolocation(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    linking: new FakeLinking(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    share: new FakeShare(),
    shareTargets: new FakeShareTargets(),
    speech: new FakeSpeech(),
    splashScreen: new FakeSplashScreen(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
