import type {StackRoute} from '../types';

export type LocationParams = {
  Sharing: undefined;
  Privacy: undefined;
};

export const LOCATION_ROUTES: StackRoute[] = [];
