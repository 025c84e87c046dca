import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the path of a private directory that backups exclude. */
  getDataDirectory(): string;
  /** Returns the path of the inbox directory and starts `onInboxChange` events. */
  openInbox(): string;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;

  /** Starts the foreground service on Android, and significant-change monitoring on iOS. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;

  /** Sends `json` to the widget and the watch. iOS limits widget reloads, so it reloads only for `hasNewStatus`. */
  publishSnapshot(json: string, hasNewStatus: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Porchlight');
