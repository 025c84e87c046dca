import {observeQuery} from '@/api/queryCache';
import {createStormsQuery} from '@/api/storms';
import type {BackgroundModule, SessionTask} from '@/runtime/Session';

import {announceMissedAlerts} from './missedAlerts';
import {SAFETY_ANSWER_QUEUE} from './safetyAnswerQueue';

/** Caches a warning as it arrives, because the network may be gone when the user opens it. */
const cacheStormReport: SessionTask = session =>
  observeQuery(session.queryClient, createStormsQuery(session));

export const stormsModule: BackgroundModule = {
  queues: [SAFETY_ANSWER_QUEUE],
  tasks: [cacheStormReport, announceMissedAlerts],
};
