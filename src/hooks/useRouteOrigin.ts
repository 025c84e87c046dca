import {useAtomValue} from 'jotai';
import {selectAtom} from 'jotai/utils';

import {latestFixAtom} from '@/atoms/location';
import {computeDistanceM} from '@/domain/geo';
import type {Fix} from '@/services/location';

const MIN_MOVEMENT_M = 100;

const originAtom = selectAtom(
  latestFixAtom,
  fix => fix,
  (previous, next) =>
    previous !== null &&
    next !== null &&
    computeDistanceM(previous, next) < MIN_MOVEMENT_M,
);

/** A fix with its heading, replaced every 100 m, so that a moving car does not plan each second. */
export function useRouteOrigin(): Fix | null {
  return useAtomValue(originAtom);
}
