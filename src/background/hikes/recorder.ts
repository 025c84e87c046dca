import type {HikePoint} from '@/api/generated';
import {
  appendHikePointAtom,
  hikePointsAtom,
  hikeRecordingAtom,
} from '@/atoms/hike';
import {latestFixAtom} from '@/atoms/location';
import {requestPreciseFixes} from '@/background/location/watcher';
import {
  hasAdvanced,
  isConfirmedFix,
  isUsableFix,
  MAX_HIKE_DURATION_S,
} from '@/domain/hike/track';
import type {SessionTask} from '@/runtime/Session';
import type {Fix} from '@/services/location';
import {combineSubscriptions} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {computeElapsedS, saveRecording} from './hikeActions';

/** Saves the track of the current recording point by point, and resumes it after a restart. */
export const recordHike: SessionTask = session => {
  const {store} = session;
  let previousFix: Fix | null = null;

  function handleFix() {
    const recording = store.get(hikeRecordingAtom);
    const fix = store.get(latestFixAtom);
    if (!recording || !isUsableFix(fix, Date.now())) {
      return;
    }
    const elapsedS = computeElapsedS(recording, fix.timestampMs);
    const lastPoint = store.get(hikePointsAtom).at(-1);
    if (elapsedS === MAX_HIKE_DURATION_S) {
      saveRecording(session);
    } else if (
      isConfirmedFix(fix, previousFix) &&
      hasAdvanced(fix, lastPoint)
    ) {
      store.set(appendHikePointAtom, toHikePoint(fix, elapsedS));
    }
    previousFix = fix;
  }

  return combineSubscriptions(
    store.sub(latestFixAtom, handleFix),
    observeAtom(store, hikeRecordingAtom, recording =>
      recording ? requestPreciseFixes(session) : undefined,
    ),
  );
};

// Rounding to 0.1 m keeps the upload small.
function toHikePoint({lat, lng, altitudeM}: Fix, elapsedS: number): HikePoint {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    altitudeM: altitudeM === null ? null : Number(altitudeM.toFixed(1)),
    elapsedS,
  };
}
