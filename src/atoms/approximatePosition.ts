import {selectAtom} from 'jotai/utils';

import type {Coordinate} from '@/api/generated';
import {computeDistanceM} from '@/domain/geo';

import {latestFixAtom} from './location';

const MIN_MOVEMENT_M = 150;

/** The user's position, updated every 150 m, so that a query on it does not run for each fix. */
export const approximatePositionAtom = selectAtom(
  latestFixAtom,
  (fix): Coordinate | null => fix && {lat: fix.lat, lng: fix.lng},
  (previous, next) =>
    previous && next
      ? computeDistanceM(previous, next) < MIN_MOVEMENT_M
      : previous === next,
);
