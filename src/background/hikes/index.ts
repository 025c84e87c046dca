import type {BackgroundModule} from '@/runtime/Session';

import {HIKE_QUEUE} from './hikeActions';
import {recordHike} from './recorder';

export const hikesModule: BackgroundModule = {
  queues: [HIKE_QUEUE],
  tasks: [recordHike],
};
