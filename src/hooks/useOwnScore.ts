import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import type {ScoreResult} from '@/api/generated';
import {createOwnScoreQuery} from '@/api/score';
import {approximatePositionAtom} from '@/atoms/approximatePosition';
import {isPausedAtom} from '@/atoms/location';
import {computeDistanceM} from '@/domain/geo';
import {useSession} from '@/runtime/SessionProvider';

import {useNow} from './useNow';

// Beyond these, a cached score describes another place or hour.
const MAX_DISTANCE_M = 500;
const MAX_AGE_MS = 15 * 60_000;

type OwnScore =
  | {status: 'ready'; result: ScoreResult}
  | {status: 'paused' | 'noLocation' | 'loading' | 'unavailable'};

export function useOwnScore() {
  const query = useQuery(createOwnScoreQuery(useSession()));
  const isPaused = useAtomValue(isPausedAtom);
  const position = useAtomValue(approximatePositionAtom);
  const nowMs = useNow();

  function evaluateScore(): OwnScore {
    if (isPaused || !position) {
      return {status: isPaused ? 'paused' : 'noLocation'};
    }
    if (
      query.data &&
      nowMs - query.dataUpdatedAt <= MAX_AGE_MS &&
      computeDistanceM(position, query.data) <= MAX_DISTANCE_M
    ) {
      return {status: 'ready', result: query.data};
    }
    if (query.isFetching) {
      return {status: 'loading'};
    }
    return {status: query.isError ? 'unavailable' : 'noLocation'};
  }

  return {query, score: evaluateScore()};
}
