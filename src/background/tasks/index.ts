import type {BackgroundModule} from '@/runtime/Session';

import {TASK_TOGGLE_QUEUE} from './taskToggleQueue';

export const tasksModule: BackgroundModule = {queues: [TASK_TOGGLE_QUEUE]};
