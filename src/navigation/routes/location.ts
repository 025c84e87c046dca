import PrivacyScreen from '@/screens/PrivacyScreen';
import SharingScreen from '@/screens/SharingScreen';

import type {StackRoute} from '../types';

export type LocationParams = {
  Sharing: undefined;
  Privacy: undefined;
};

export const LOCATION_ROUTES: StackRoute[] = [
  {name: 'Sharing', component: SharingScreen, path: 'sharing'},
  {name: 'Privacy', component: PrivacyScreen, path: 'privacy'},
];
