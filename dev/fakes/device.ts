import type {
  AppStateService,
  DeviceService,
  HapticPattern,
  HapticsService,
  KeepAwakeService,
  SpeechService,
  SplashScreenService,
} from '@/services/device';
import {Emitter} from '@/utils/Emitter';

export class FakeDevice implements DeviceService {
  platform: DeviceService['platform'] = 'android';
  batteryPercent: number | null = 80;

  async getName() {
    return 'Simulated phone';
  }

  async getBatteryPercent() {
    return this.batteryPercent;
  }
}

export class FakeAppState implements AppStateService {
  private isActive = true;
  private changes = new Emitter<boolean>();

  subscribe = this.changes.subscribe;

  isForeground() {
    return this.isActive;
  }

  setForeground(isForeground: boolean) {
    this.isActive = isForeground;
    this.changes.emit(isForeground);
  }
}

export class FakeHaptics implements HapticsService {
  readonly patterns: HapticPattern[] = [];

  trigger(pattern: HapticPattern) {
    this.patterns.push(pattern);
  }
}

export class FakeSpeech implements SpeechService {
  readonly utterances: string[] = [];
  isSpeaking = false;

  speak(text: string) {
    this.utterances.push(text);
    this.isSpeaking = true;
  }

  stop() {
    this.isSpeaking = false;
  }
}

export class FakeKeepAwake implements KeepAwakeService {
  isActive = false;

  activate() {
    this.isActive = true;
    return () => {
      this.isActive = false;
    };
  }
}

export class FakeSplashScreen implements SplashScreenService {
  isVisible = true;

  hide() {
    this.isVisible = false;
  }
}
