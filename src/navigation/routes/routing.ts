import type {NamedPlace} from '@/domain/geo';

import type {StackRoute} from '../types';

export type RoutingParams = {
  RoutePlanner: {
    destination: NamedPlace;
    departAt?: string;
    isEvacuation?: boolean;
  };
  Drive: undefined;
};

export const ROUTING_ROUTES: StackRoute[] = [];
