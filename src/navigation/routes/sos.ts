import type {ExternalSosContact} from '@/api/generated';
import ExternalSosContactScreen from '@/screens/ExternalSosContactScreen';
import SafetyTimerScreen from '@/screens/SafetyTimerScreen';
import SosAlertScreen from '@/screens/SosAlertScreen';
import SosContactsScreen from '@/screens/SosContactsScreen';
import SosScreen from '@/screens/SosScreen';

import type {StackRoute} from '../types';

export type SosParams = {
  Sos: undefined;
  SosAlert: {sosId: string};
  SosContacts: undefined;
  ExternalSosContact: {contact?: ExternalSosContact};
  SafetyTimer: undefined;
};

export const SOS_ROUTES: StackRoute[] = [
  {name: 'Sos', component: SosScreen, path: 'sos'},
  {name: 'SosAlert', component: SosAlertScreen, path: 'sos/:sosId'},
  {name: 'SosContacts', component: SosContactsScreen, path: 'sos-contacts'},
  {name: 'ExternalSosContact', component: ExternalSosContactScreen},
  {name: 'SafetyTimer', component: SafetyTimerScreen, path: 'safety-timer'},
];
