import type {StackRoute} from '../types';

export type PlaceParams = {
  Spots: undefined;
  Integrations: undefined;
};

export const PLACE_ROUTES: StackRoute[] = [];
