import {createRequiredContext} from '@/utils/createRequiredContext';

import type {Simulator} from './createSimulator';
import type {Demo} from './devApi';

export const [SimulatorProvider, useSimulator] = createRequiredContext<
  Simulator & {demo: Demo}
>('Simulator');
