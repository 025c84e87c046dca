import {applyPingUpdate, createCircleMapQuery} from '@/api/circleMap';
import {observeQuery} from '@/api/queryCache';
import {createGrantsQuery} from '@/api/sharing';
import type {BackgroundModule, SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

import {keepBackgroundTracking} from './backgroundTracking';
import {GRANT_QUEUE} from './grants';
import {PAUSE_QUEUE, trackPause} from './pause';
import {PING_QUEUE, reportLocation} from './reporter';
import {watchLocation} from './watcher';

// A score changes with the hour and with alerts, even if no one moves. Only while the app is open.
const SCORE_REFRESH_INTERVAL_MS = 5 * 60_000;

// Observed without a screen, so that a revoked pin leaves the cache and a grant can be
// withdrawn offline.
const synchronizeSharing: SessionTask = session =>
  combineSubscriptions(
    observeQuery(session.queryClient, {
      ...createCircleMapQuery(session),
      refetchInterval: SCORE_REFRESH_INTERVAL_MS,
    }),
    observeQuery(session.queryClient, createGrantsQuery(session)),
    session.realtime.subscribe('ping:update', ({data}) =>
      applyPingUpdate(session, data),
    ),
  );

export const locationModule: BackgroundModule = {
  queues: [PAUSE_QUEUE, GRANT_QUEUE, PING_QUEUE],
  tasks: [
    trackPause,
    reportLocation,
    watchLocation,
    keepBackgroundTracking,
    synchronizeSharing,
  ],
};
