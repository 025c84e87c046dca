import ProtectionScreen from '@/screens/ProtectionScreen';

import type {StackRoute} from '../types';

export type ProtectionParams = {
  Protection: undefined;
};

export const PROTECTION_ROUTES: StackRoute[] = [
  {name: 'Protection', component: ProtectionScreen, path: 'protection'},
];
