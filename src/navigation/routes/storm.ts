import SafetyCheckScreen from '@/screens/SafetyCheckScreen';
import StormsScreen from '@/screens/StormsScreen';

import type {StackRoute} from '../types';

export type StormParams = {
  Storms: {stormId?: string} | undefined;
  SafetyCheck: undefined;
};

export const STORM_ROUTES: StackRoute[] = [
  {name: 'Storms', component: StormsScreen, path: 'storms'},
  {name: 'SafetyCheck', component: SafetyCheckScreen, path: 'safety-check'},
];
