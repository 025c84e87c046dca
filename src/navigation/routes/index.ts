import OnboardingGate from '../OnboardingGate';
import type {StackRoute} from '../types';
import {ACCOUNT_ROUTES} from './account';
import {CALENDAR_ROUTES} from './calendar';
import {CHAT_ROUTES} from './chat';
import {HISTORY_ROUTES} from './history';
import {LOCATION_ROUTES} from './location';
import {PLACE_ROUTES} from './place';
import {PROTECTION_ROUTES} from './protection';
import {ROUTING_ROUTES} from './routing';
import {SCORE_ROUTES} from './score';
import {SOS_ROUTES} from './sos';
import {STORM_ROUTES} from './storm';
import {TRACKER_ROUTES} from './tracker';
import {TRAVEL_ROUTES} from './travel';

export const SIGNED_IN_ROUTES: StackRoute[] = [
  {name: 'Tabs', component: OnboardingGate},
  ...ACCOUNT_ROUTES,
  ...CALENDAR_ROUTES,
  ...CHAT_ROUTES,
  ...HISTORY_ROUTES,
  ...LOCATION_ROUTES,
  ...PLACE_ROUTES,
  ...PROTECTION_ROUTES,
  ...ROUTING_ROUTES,
  ...SCORE_ROUTES,
  ...SOS_ROUTES,
  ...STORM_ROUTES,
  ...TRACKER_ROUTES,
  ...TRAVEL_ROUTES,
];
