import type {BackgroundModule} from '@/runtime/Session';

import {CHECK_IN_QUEUE} from './checkInActions';
import {remindOfCheckIns} from './checkInReminders';
import {confirmTimerAtHome, synchronizeCheckIns} from './checkInState';
import {runCrashCountdown} from './crashCountdown';
import {monitorCrashes} from './crashMonitor';
import {
  announceIncomingSos,
  displayServerNotifications,
  handleNotificationPresses,
  registerPushToken,
} from './notifications';
import {SOS_QUEUE} from './sosActions';
import {
  announceOwnSos,
  announceUnreachedContacts,
  synchronizeSos,
} from './sosState';

export const sosModule: BackgroundModule = {
  queues: [SOS_QUEUE, CHECK_IN_QUEUE],
  tasks: [
    synchronizeSos,
    synchronizeCheckIns,
    handleNotificationPresses,
    monitorCrashes,
    runCrashCountdown,
    remindOfCheckIns,
    confirmTimerAtHome,
    announceOwnSos,
    announceUnreachedContacts,
    announceIncomingSos,
    displayServerNotifications,
    registerPushToken,
  ],
};
