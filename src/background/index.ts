import type {BackgroundModule} from '@/runtime/Session';

import {accountModule} from './account';
import {chatModule} from './chat';
import {companionsModule} from './companions';
import {coreModule} from './core';
import {hikesModule} from './hikes';
import {locationModule} from './location';
import {scoreModule} from './score';
import {sosModule} from './sos';
import {stormsModule} from './storms';
import {tasksModule} from './tasks';
import {trackersModule} from './trackers';
import {tripModule} from './trip';

/** Everything that runs without a screen, in starting order. */
export const BACKGROUND_MODULES: BackgroundModule[] = [
  coreModule,
  sosModule,
  locationModule,
  accountModule,
  scoreModule,
  stormsModule,
  tripModule,
  chatModule,
  tasksModule,
  trackersModule,
  hikesModule,
  companionsModule,
];
