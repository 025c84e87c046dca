import {createRequiredContext} from '@/utils/createRequiredContext';

import type {Runtime} from './Runtime';

export const [RuntimeProvider, useRuntime] =
  createRequiredContext<Runtime>('Runtime');
