import {atom} from 'jotai';

import type {Ping} from '@/api/generated';
import {
  hasPendingCheckInAtom,
  isClockAheadAtom,
  isPausedAtom,
  isSosActiveAtom,
  latestFixAtom,
  movementAtom,
} from '@/atoms/location';
import type {Movement} from '@/domain/movement';
import type {QueueDefinition} from '@/outbox/types';
import type {SessionTask} from '@/runtime/Session';
import type {Fix} from '@/services/location';
import {combineSubscriptions} from '@/utils/Emitter';

const SOS_PING_INTERVAL_MS = 10_000;
const PING_INTERVALS_MS: Record<Movement, number> = {
  driving: 10_000,
  moving: 60_000,
  stationary: 10 * 60_000,
};
// On resuming, an older fix would reveal where the user was during the pause.
const MAX_RESUME_FIX_AGE_MS = 60_000;
const UNKNOWN_MEASUREMENT = -1;

export const PING_QUEUE: QueueDefinition<Ping> = {
  name: 'pings',
  async send(pings, {api, store}) {
    const {rejected} = await api.post('/pings', {body: {pings}});
    store.set(
      isClockAheadAtom,
      rejected.some(({code}) => code === 'in_future'),
    );
  },
  batchSize: 100,
  isNewestFirst: true,
  // Over eight hours of driving without a signal.
  maxLength: 3000,
  waitsFor: ['sos', 'pause', 'grants'],
  discardsFailures: true,
};

/** Null while no ping may be sent. */
const pingIntervalMsAtom = atom(get => {
  if (get(isSosActiveAtom)) {
    return SOS_PING_INTERVAL_MS;
  }
  return get(isPausedAtom) && !get(hasPendingCheckInAtom)
    ? null
    : PING_INTERVALS_MS[get(movementAtom)];
});

/** Queues the latest fix as a ping at the interval that the user's movement calls for. */
export const reportLocation: SessionTask = ({outbox, services, store}) => {
  let handledFix: Fix | null = null;
  let reportedAtMs = -Infinity;
  let dueTimer: ReturnType<typeof setTimeout> | undefined;

  async function enqueuePing(fix: Fix) {
    const battery = await services.device.getBatteryPercent().catch(() => null);
    outbox.getQueue(PING_QUEUE).enqueue(toPing(fix, battery));
  }

  function reportIfDue() {
    clearTimeout(dueTimer);
    const fix = store.get(latestFixAtom);
    const intervalMs = store.get(pingIntervalMsAtom);
    if (!fix || fix === handledFix || intervalMs === null) {
      return;
    }
    // The absolute value keeps pings going after the clock is set back.
    const remainingMs = intervalMs - Math.abs(Date.now() - reportedAtMs);
    if (remainingMs > 0) {
      dueTimer = setTimeout(reportIfDue, remainingMs);
      return;
    }
    handledFix = fix;
    reportedAtMs = Date.now();
    void enqueuePing(fix);
  }

  function handleIntervalChange() {
    const fix = store.get(latestFixAtom);
    const isOld = fix && Date.now() - fix.timestampMs > MAX_RESUME_FIX_AGE_MS;
    if (isOld && !store.get(isSosActiveAtom)) {
      handledFix = fix;
    }
    if (store.get(pingIntervalMsAtom) === null) {
      reportedAtMs = -Infinity;
      outbox.getQueue(PING_QUEUE).removeItems(() => true);
    }
    reportIfDue();
  }

  return combineSubscriptions(
    store.sub(latestFixAtom, reportIfDue),
    store.sub(pingIntervalMsAtom, handleIntervalChange),
    () => clearTimeout(dueTimer),
  );
};

function toPing(fix: Fix, batteryPercent: number | null): Ping {
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    speedMps: fix.speedMps ?? UNKNOWN_MEASUREMENT,
    heading: fix.heading ?? undefined,
    battery: Math.round(batteryPercent ?? UNKNOWN_MEASUREMENT),
    at: new Date(fix.timestampMs).toISOString(),
  };
}
