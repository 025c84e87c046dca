import type {Coordinate} from '@/api/generated';
import type {PlacePickerOptions} from '@/atoms/placePicker';
import type {NamedPlace} from '@/domain/geo';
import PlacePickerScreen from '@/screens/PlacePickerScreen';
import ThreatReportScreen from '@/screens/ThreatReportScreen';
import WorryScoreScreen from '@/screens/WorryScoreScreen';

import type {StackRoute} from '../types';

export type ScoreParams = {
  /** Without a point it scores the user's position. */
  WorryScore: {point: Coordinate; name?: string} | undefined;
  ThreatReport: {place: NamedPlace} | undefined;
  /** Opened through `usePlacePicker`. */
  PlacePicker: PlacePickerOptions;
};

export const SCORE_ROUTES: StackRoute[] = [
  {name: 'WorryScore', component: WorryScoreScreen, path: 'score'},
  {name: 'ThreatReport', component: ThreatReportScreen, path: 'threat-report'},
  {name: 'PlacePicker', component: PlacePickerScreen},
];
