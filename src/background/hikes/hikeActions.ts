import {v4 as generateUuid} from 'uuid';

import type {Hike} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {
  clearHikePointsAtom,
  hikeCheckInAtom,
  hikePointsAtom,
  type HikeRecording,
  hikeRecordingAtom,
} from '@/atoms/hike';
import {confirmCheckIn, startCheckIn} from '@/background/sos/checkInActions';
import {measureTrack} from '@/domain/hike/measureTrack';
import {downsampleTrack, MAX_HIKE_DURATION_S} from '@/domain/hike/track';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';

export const HIKE_QUEUE: QueueDefinition<{id: string; hike: Hike}> = {
  name: 'hikes',
  // On a weak signal, a large track must not delay "I'm back".
  waitsFor: ['sos', 'checkIns'],
  async send(payloads, {api, queryClient}) {
    for (const {id, hike} of payloads) {
      await api.put('/hikes/{id}', {path: {id}, body: hike});
    }
    // The queued hike stays in the list until the server's copy has arrived.
    await refetchResource(queryClient, 'hikes');
  },
};

/** Without `timeoutS` there is no return time. Does nothing during a recording. */
export function startHike(
  session: Session,
  name: string,
  timeoutS: number | null,
): void {
  const {store} = session;
  if (store.get(hikeRecordingAtom)) {
    return;
  }
  const recording = {
    id: generateUuid(),
    name,
    startedAtMs: Date.now(),
    checkInId: null,
  };
  store.set(clearHikePointsAtom);
  store.set(hikeRecordingAtom, recording);
  if (timeoutS !== null) {
    setReturnTime(session, recording, timeoutS);
  }
}

export function setReturnTime(
  session: Session,
  recording: HikeRecording,
  timeoutS: number,
): void {
  const note = recording.name;
  const checkInId = startCheckIn(session, {kind: 'hike', timeoutS, note});
  session.store.set(hikeRecordingAtom, {...recording, checkInId});
}

/** Confirms the check-in, which also resolves an overdue alert, and saves the recording. */
export function finishHike(session: Session): void {
  const {store} = session;
  const recordedId = store.get(hikeRecordingAtom)?.checkInId;
  for (const id of new Set([recordedId, store.get(hikeCheckInAtom)?.id])) {
    if (id) {
      confirmCheckIn(session, id);
    }
  }
  saveRecording(session);
}

/** Ends the recording and queues it for upload. The check-in is unaffected. */
export function saveRecording({outbox, store}: Session): void {
  const recording = store.get(hikeRecordingAtom);
  if (!recording) {
    return;
  }
  const points = store.get(hikePointsAtom);
  outbox.getQueue(HIKE_QUEUE).enqueue({
    id: recording.id,
    hike: {
      name: recording.name,
      startedAt: new Date(recording.startedAtMs).toISOString(),
      durationS: computeElapsedS(recording, Date.now()),
      ...measureTrack(points),
      points: downsampleTrack(points),
    },
  });
  store.set(hikeRecordingAtom, null);
  store.set(clearHikePointsAtom);
}

export async function deleteHike(session: Session, id: string): Promise<void> {
  await session.api.delete('/hikes/{id}', {path: {id}});
  session.outbox
    .getQueue(HIKE_QUEUE)
    .removeItems(item => item.payload.id === id);
  await refetchResource(session.queryClient, 'hikes');
}

/** Stays within the contract's range if the phone's clock is changed. */
export function computeElapsedS(
  {startedAtMs}: HikeRecording,
  nowMs: number,
): number {
  const elapsedS = Math.round((nowMs - startedAtMs) / 1000);
  return Math.min(Math.max(0, elapsedS), MAX_HIKE_DURATION_S);
}
