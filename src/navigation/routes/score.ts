import type {Coordinate} from '@/api/generated';
import type {NamedPlace} from '@/domain/geo';

import type {StackRoute} from '../types';

export type ScoreParams = {
  /** Without a point it scores the user's position. */
  WorryScore: {point: Coordinate; name?: string} | undefined;
  ThreatReport: {place: NamedPlace} | undefined;
};

export const SCORE_ROUTES: StackRoute[] = [];
