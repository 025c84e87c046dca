import {type TurboModule, TurboModuleRegistry} from 'react-native';

export type Shortcut = {threadId: string; title: string; url: string};

export interface Spec extends TurboModule {
  setShowWhenLocked(isEnabled: boolean): void;
  /** Creates a notification channel that sounds at the alarm volume. */
  createAlarmChannel(id: string, name: string): Promise<void>;
  /** Plays alarm.wav once, from its start. */
  playAlarmSound(): void;
  stopAlarmSound(): void;
  /** Resolves once the system dialog has opened. */
  requestUnrestrictedBattery(): Promise<void>;
  replaceShareShortcuts(shortcuts: Shortcut[]): void;
  reportShareShortcutUsed(threadId: string): void;
}

export default TurboModuleRegistry.get<Spec>('PorchlightAndroid');
