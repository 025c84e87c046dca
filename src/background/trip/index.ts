import type {BackgroundModule} from '@/runtime/Session';

import {navigateActiveTrip} from './navigateActiveTrip';
import {tripEndQueue} from './tripActions';

export const tripModule: BackgroundModule = {
  queues: [tripEndQueue],
  tasks: [navigateActiveTrip],
};
