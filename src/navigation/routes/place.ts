import type {Place} from '@/api/generated';
import type {NamedPlace} from '@/domain/geo';
import AlertsScreen from '@/screens/AlertsScreen';
import DoorbellScreen from '@/screens/DoorbellScreen';
import IntegrationsScreen from '@/screens/IntegrationsScreen';
import LinkDoorbellScreen from '@/screens/LinkDoorbellScreen';
import SpotEditorScreen from '@/screens/SpotEditorScreen';
import SpotScreen from '@/screens/SpotScreen';
import SpotsScreen from '@/screens/SpotsScreen';

import type {StackRoute} from '../types';

export type PlaceParams = {
  Spots: undefined;
  Spot: {placeId: string};
  /** Edits `place`, or else creates a Spot, at `position` if that is given. */
  SpotEditor: {place?: Place; position?: NamedPlace};
  Alerts: undefined;
  Integrations: undefined;
  Doorbell: undefined;
  LinkDoorbell: undefined;
};

export const PLACE_ROUTES: StackRoute[] = [
  {name: 'Spots', component: SpotsScreen, path: 'spots'},
  {name: 'Spot', component: SpotScreen},
  {name: 'SpotEditor', component: SpotEditorScreen},
  {name: 'Alerts', component: AlertsScreen, path: 'alerts'},
  {name: 'Integrations', component: IntegrationsScreen, path: 'integrations'},
  {name: 'Doorbell', component: DoorbellScreen, path: 'doorbell'},
  {name: 'LinkDoorbell', component: LinkDoorbellScreen},
];
