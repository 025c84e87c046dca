import type {PlannedTrip, Waypoint} from '@/api/generated';
import AddFlightScreen from '@/screens/AddFlightScreen';
import CarScreen from '@/screens/CarScreen';
import FlightsScreen from '@/screens/FlightsScreen';
import PlannedTripScreen from '@/screens/PlannedTripScreen';

import type {StackRoute} from '../types';

export type TravelParams = {
  Flights: undefined;
  AddFlight: undefined;
  Car: undefined;
  /** A saved trip, or only the destination of a new one. */
  PlannedTrip: Partial<PlannedTrip> & {destination: Waypoint};
};

export const TRAVEL_ROUTES: StackRoute[] = [
  {name: 'Flights', component: FlightsScreen, path: 'flights'},
  {name: 'AddFlight', component: AddFlightScreen},
  {name: 'Car', component: CarScreen, path: 'car'},
  {name: 'PlannedTrip', component: PlannedTripScreen},
];
