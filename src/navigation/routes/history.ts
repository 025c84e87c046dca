import type {PastDrive} from '@/api/generated';
import HikeScreen from '@/screens/HikeScreen';
import HikesScreen from '@/screens/HikesScreen';
import InsightsScreen from '@/screens/InsightsScreen';
import NewHikeScreen from '@/screens/NewHikeScreen';
import PastDriveScreen from '@/screens/PastDriveScreen';
import TripsScreen from '@/screens/TripsScreen';

import type {StackRoute} from '../types';

export type HistoryParams = {
  Trips: undefined;
  PastDrive: {drive: PastDrive};
  Hikes: undefined;
  NewHike: undefined;
  Hike: {hikeId: string};
  Insights: undefined;
};

export const HISTORY_ROUTES: StackRoute[] = [
  {name: 'Trips', component: TripsScreen, path: 'trips'},
  {name: 'PastDrive', component: PastDriveScreen},
  {name: 'Hikes', component: HikesScreen, path: 'hikes'},
  {name: 'NewHike', component: NewHikeScreen},
  {name: 'Hike', component: HikeScreen},
  {name: 'Insights', component: InsightsScreen, path: 'insights'},
];
