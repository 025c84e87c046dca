import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves the APNs token in hexadecimal, or null if the registration fails. */
  getPushToken(): Promise<string | null>;
  donateMessageIntent(threadId: string, title: string): void;
  /** Deletes the donated intents of every thread that is not in `threadIds`. */
  retainMessageIntents(threadIds: string[]): void;
}

export default TurboModuleRegistry.get<Spec>('PorchlightIOS');
