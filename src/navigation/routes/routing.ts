import type {NamedPlace} from '@/domain/geo';
import DriveScreen from '@/screens/DriveScreen';
import RoutePlannerScreen from '@/screens/RoutePlannerScreen';

import type {StackRoute} from '../types';

export type RoutingParams = {
  RoutePlanner: {
    destination: NamedPlace;
    /** Defaults to the user's position. */
    origin?: NamedPlace;
    departAt?: string;
    isEvacuation?: boolean;
  };
  Drive: undefined;
};

export const ROUTING_ROUTES: StackRoute[] = [
  {name: 'RoutePlanner', component: RoutePlannerScreen},
  {name: 'Drive', component: DriveScreen, path: 'drive'},
];
