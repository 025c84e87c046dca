import {Platform} from 'react-native';

import {registerHeadlessTasks} from './backgroundTracking';
import {registerNotificationHandlers} from './notifications';

/** Must run while the bundle loads: the event that launched the app arrives right after. */
export function registerBackgroundHandlers(): void {
  registerNotificationHandlers();
  if (Platform.OS === 'android') {
    registerHeadlessTasks();
  }
}
