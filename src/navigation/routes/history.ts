import type {StackRoute} from '../types';

export type HistoryParams = {
  Trips: undefined;
  Hikes: undefined;
  Insights: undefined;
};

export const HISTORY_ROUTES: StackRoute[] = [];
