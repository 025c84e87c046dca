import FollowCheckScreen from '@/screens/FollowCheckScreen';
import TrackerGuidanceScreen from '@/screens/TrackerGuidanceScreen';
import TrackerScreen from '@/screens/TrackerScreen';
import TrackersScreen from '@/screens/TrackersScreen';

import type {StackRoute} from '../types';

export type TrackerParams = {
  Trackers: undefined;
  Tracker: {deviceKey: string};
  FollowCheck: undefined;
  TrackerGuidance: undefined;
};

export const TRACKER_ROUTES: StackRoute[] = [
  {name: 'Trackers', component: TrackersScreen, path: 'trackers'},
  {name: 'Tracker', component: TrackerScreen, path: 'trackers/:deviceKey'},
  {name: 'FollowCheck', component: FollowCheckScreen},
  {name: 'TrackerGuidance', component: TrackerGuidanceScreen},
];
