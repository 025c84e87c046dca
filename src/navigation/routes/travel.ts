import type {StackRoute} from '../types';

export type TravelParams = {
  Flights: undefined;
  Car: undefined;
};

export const TRAVEL_ROUTES: StackRoute[] = [];
