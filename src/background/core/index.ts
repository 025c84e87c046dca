import type {BackgroundModule} from '@/runtime/Session';

import {trackDeviceState} from './deviceState';
import {trackPermissions} from './permissions';
import {synchronizeQueries} from './querySynchronization';

export const coreModule: BackgroundModule = {
  tasks: [trackDeviceState, trackPermissions, synchronizeQueries],
};
