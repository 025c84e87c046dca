import type {BackgroundModule} from '@/runtime/Session';

import {scanForTrackers} from './scanner';

export const trackersModule: BackgroundModule = {tasks: [scanForTrackers]};
