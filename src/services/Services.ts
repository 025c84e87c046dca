import type {AxiosRequestConfig} from 'axios';

import type {CompanionService} from './companion';
import type {DateTimePickerComponent} from './dateTimePicker';
import type {
  AppStateService,
  DeviceService,
  HapticsService,
  KeepAwakeService,
  SpeechService,
  SplashScreenService,
} from './device';
import type {LinkingService, ShareService} from './linking';
import type {BackgroundTrackingService, GeolocationService} from './location';
import type {MapService} from './map';
import type {NetworkService, SocketService} from './network';
import type {NotificationService} from './notifications';
import type {PermissionService} from './permissions';
import type {PhotoService} from './photos';
import type {AccelerometerService, BluetoothService} from './sensors';
import type {ShareTargetService} from './shareTargets';
import type {StorageService, TokenStore} from './storage';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Services {
  /** Absolute, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  accelerometer: AccelerometerService;
  appState: AppStateService;
  backgroundTracking: BackgroundTrackingService;
  bluetooth: BluetoothService;
  companion: CompanionService;
  device: DeviceService;
  geolocation: GeolocationService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  linking: LinkingService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  photos: PhotoService;
  share: ShareService;
  shareTargets: ShareTargetService;
  socket: SocketService;
  speech: SpeechService;
  splashScreen: SplashScreenService;
  storage: StorageService;
  tokenStore: TokenStore;
  DateTimePicker: DateTimePickerComponent;
}
