import {useAtomValue} from 'jotai';
import {useEffect, useMemo, useState} from 'react';

import {isFollowCheckRunningAtom, scanSamplesAtom} from '@/atoms/trackers';
import {requestPreciseFixes} from '@/background/location/watcher';
import {evaluateFollowCheck} from '@/domain/trackers/evaluateFollowCheck';
import {useSession} from '@/runtime/SessionProvider';
import {combineSubscriptions} from '@/utils/Emitter';

export function useFollowCheck() {
  const session = useSession();
  const samples = useAtomValue(scanSamplesAtom);
  const [period, setPeriod] = useState<{startMs: number; endMs: number}>();
  const isRunning = period?.endMs === Infinity;

  // The screen stays on, because a background scan sees only known kinds of tracker.
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    session.store.set(isFollowCheckRunningAtom, true);
    return combineSubscriptions(
      requestPreciseFixes(session),
      session.services.keepAwake.activate(),
      () => session.store.set(isFollowCheckRunningAtom, false),
    );
  }, [isRunning, session]);

  const result = useMemo(
    () =>
      period &&
      evaluateFollowCheck(
        samples.filter(
          ({atMs}) => period.startMs < atMs && atMs <= period.endMs,
        ),
      ),
    [period, samples],
  );

  return {
    isRunning,
    result,
    start: () => setPeriod({startMs: Date.now(), endMs: Infinity}),
    end: () => setPeriod(period && {...period, endMs: Date.now()}),
  };
}
