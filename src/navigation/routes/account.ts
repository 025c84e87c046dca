import type {Feature} from '@/api/generated';
import WelcomeScreen from '@/screens/WelcomeScreen';

import type {StackRoute} from '../types';

export type AccountParams = {
  Settings: undefined;
  Circle: {inviteCode?: string} | undefined;
  Home: undefined;
  Plan: {feature?: Feature} | undefined;
};

export const ACCOUNT_ROUTES: StackRoute[] = [];

export type SignedOutParams = {Welcome: undefined};

export const SIGNED_OUT_ROUTES: StackRoute[] = [
  {name: 'Welcome', component: WelcomeScreen},
];
