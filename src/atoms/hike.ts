import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import type {HikePoint} from '@/api/generated';

import {createPersistedAtom, storageAtom} from './createPersistedAtom';
import {pendingCheckInsAtom} from './sos';

// Each point has its own key, so saving one does not rewrite the track.
const POINT_KEY_PREFIX = 'hikePoints/';

export interface HikeRecording {
  id: string;
  name: string;
  startedAtMs: number;
  /** Kept after the deadline, since finishing must also resolve the alert. */
  checkInId: string | null;
}

export const hikeRecordingAtom = createPersistedAtom<HikeRecording | null>(
  'hikeRecording',
  null,
);

/** The pending return time, which another device may have set. */
export const hikeCheckInAtom = atom(
  get => get(pendingCheckInsAtom).find(({kind}) => kind === 'hike') ?? null,
);

/** The track of the current recording. */
export const hikePointsAtom = atomWithDefault(get => {
  const storage = get(storageAtom);
  return (storage?.listKeys(POINT_KEY_PREFIX) ?? []).flatMap(
    (_, index) => storage?.readJson<HikePoint>(POINT_KEY_PREFIX + index) ?? [],
  );
});

export const appendHikePointAtom = atom(null, (get, set, point: HikePoint) => {
  const points = get(hikePointsAtom);
  get(storageAtom)?.writeJson(POINT_KEY_PREFIX + points.length, point);
  set(hikePointsAtom, [...points, point]);
});

export const clearHikePointsAtom = atom(null, (get, set) => {
  const storage = get(storageAtom);
  storage?.listKeys(POINT_KEY_PREFIX).forEach(key => storage.removeItem(key));
  set(hikePointsAtom, []);
});
