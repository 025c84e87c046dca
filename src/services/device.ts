import type {Unsubscribe} from '@/utils/Emitter';

export interface DeviceService {
  platform: 'ios' | 'android';
  getName(): Promise<string>;
  /** From 0 to 100, or null when unknown. */
  getBatteryPercent(): Promise<number | null>;
}

export interface AppStateService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type HapticPattern = 'light' | 'heavy' | 'success' | 'warning';

export interface HapticsService {
  trigger(pattern: HapticPattern): void;
}

export interface SpeechService {
  /** Interrupts the current utterance. */
  speak(text: string): void;
  stop(): void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  activate(): Unsubscribe;
}

export interface SplashScreenService {
  hide(): void;
}
