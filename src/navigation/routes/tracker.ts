import type {StackRoute} from '../types';

export type TrackerParams = {
  Trackers: undefined;
  TrackerGuidance: undefined;
};

export const TRACKER_ROUTES: StackRoute[] = [];
