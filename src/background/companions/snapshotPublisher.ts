import {createCircleQuery} from '@/api/circle';
import {createCircleMapQuery} from '@/api/circleMap';
import {observeQuery} from '@/api/queryCache';
import {createOwnScoreQuery} from '@/api/score';
import type {SessionTask} from '@/runtime/Session';
import type {CompanionSnapshot} from '@/services/companion';
import {combineSubscriptions} from '@/utils/Emitter';

import {
  buildSnapshot,
  SIGNED_OUT_SNAPSHOT,
  SNAPSHOT_ATOMS,
} from './buildSnapshot';

const TIME_UPDATE_DELAY_MS = 60_000;
const SCORE_REFETCH_INTERVAL_MS = 10 * 60_000;

/** Publishes a new status at once, and newer times once a minute, to spare the watch's battery. */
export const publishSnapshots: SessionTask = session => {
  const {queryClient, services, store} = session;
  let publishedStatus: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(snapshot = buildSnapshot(session)) {
    clearTimeout(timer);
    timer = undefined;
    const status = serializeStatus(snapshot);
    services.companion.publishSnapshot(snapshot, status !== publishedStatus);
    publishedStatus = status;
  }

  function handleChange() {
    const snapshot = buildSnapshot(session);
    if (serializeStatus(snapshot) === publishedStatus) {
      timer ??= setTimeout(() => publishSnapshot(), TIME_UPDATE_DELAY_MS);
    } else {
      publishSnapshot(snapshot);
    }
  }

  handleChange();
  return combineSubscriptions(
    ...SNAPSHOT_ATOMS.map(atom => store.sub(atom, handleChange)),
    observeQuery(queryClient, createCircleQuery(session), handleChange),
    observeQuery(queryClient, createCircleMapQuery(session), handleChange),
    observeQuery(
      queryClient,
      {
        ...createOwnScoreQuery(session),
        refetchInterval: SCORE_REFETCH_INTERVAL_MS,
        refetchIntervalInBackground: true,
      },
      handleChange,
    ),
    () => publishSnapshot(SIGNED_OUT_SNAPSHOT),
  );
};

function serializeStatus(snapshot: CompanionSnapshot): string {
  const rows = snapshot.rows.map(row => ({...row, freshness: null}));
  return JSON.stringify({...snapshot, rows});
}
