import type {StackRoute} from '../types';

export type StormParams = {
  Storms: {stormId?: string} | undefined;
};

export const STORM_ROUTES: StackRoute[] = [];
