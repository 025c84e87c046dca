import {atom} from 'jotai';

import {createCurrentUserQuery} from '@/api/currentUser';
import {observeQuery} from '@/api/queryCache';
import {isForegroundAtom, permissionsAtom} from '@/atoms/device';
import {latestFixAtom, movementAtom} from '@/atoms/location';
import {bluetoothStateAtom, isFollowCheckRunningAtom} from '@/atoms/trackers';
import {
  type IdentifiedDevice,
  identifyDevice,
  TRACKER_SCAN_FILTER,
} from '@/domain/trackers/identifyDevice';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {DeviceKeyResolver} from './DeviceKeyResolver';
import {appendSample, loadSamples} from './sampleLog';
import {displayWarnings} from './warnings';

// Android allows five scan starts per 30 s, and its low-power mode listens once every 5 s.
const SCAN_DURATION_MS = 12_000;
const SCHEDULE_CHECK_INTERVAL_MS = 15_000;
const SCAN_INTERVALS_MS = {
  stationary: 300_000,
  moving: 60_000,
  driving: 30_000,
};
// A coarser or older fix could make a stationary tag appear in several places.
const MAX_FIX_ERROR_M = 100;
const MAX_FIX_AGES_MS = {stationary: 900_000, moving: 120_000, driving: 30_000};

const hasFeatureAtom = atom(false);
const canScanAtom = atom(
  get => get(hasFeatureAtom) && get(permissionsAtom).bluetooth === 'granted',
);

export const scanForTrackers: SessionTask = session => {
  const {queryClient, services, store} = session;
  loadSamples(session);
  return combineSubscriptions(
    observeQuery(queryClient, createCurrentUserQuery(session), user =>
      store.set(hasFeatureAtom, user.features.includes('trackers')),
    ),
    observeAtom(store, canScanAtom, canScan => {
      store.set(bluetoothStateAtom, null);
      if (canScan) {
        return services.bluetooth.subscribeToState(state =>
          store.set(bluetoothStateAtom, state),
        );
      }
    }),
    observeAtom(store, bluetoothStateAtom, state =>
      state === 'on' ? scheduleScans(session) : undefined,
    ),
  );
};

function scheduleScans(session: Session): Unsubscribe {
  const {store, userId} = session;
  const keyResolver = new DeviceKeyResolver(userId);
  let elapsedMs = Infinity;
  let cancelScan: Unsubscribe | undefined;

  function scanIfDue() {
    elapsedMs += SCHEDULE_CHECK_INTERVAL_MS;
    const isDue =
      store.get(isFollowCheckRunningAtom) ||
      elapsedMs >= SCAN_INTERVALS_MS[store.get(movementAtom)];
    if (isDue && getUsableFix(session)) {
      elapsedMs = 0;
      cancelScan?.();
      cancelScan = scanOnce(session, devices => {
        cancelScan = undefined;
        recordScan(session, keyResolver, devices);
      });
    }
  }

  const timer = setInterval(scanIfDue, SCHEDULE_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    cancelScan?.();
  };
}

/** A scan that fails reports nothing, so it never counts as "no trackers here". */
function scanOnce(
  {services, store}: Session,
  onComplete: (devices: IdentifiedDevice[]) => void,
): Unsubscribe {
  const devices = new Map<string, IdentifiedDevice>();
  let hasFailed = false;
  const stopScan = services.bluetooth.startScan(
    store.get(isForegroundAtom) ? null : TRACKER_SCAN_FILTER,
    advertisement => {
      const device = identifyDevice(advertisement);
      // A tag alternates its signature with other advertisements.
      const isRedundant =
        device?.kind === 'unknown' && devices.has(advertisement.deviceId);
      if (device && !isRedundant) {
        devices.set(advertisement.deviceId, device);
      }
    },
    () => {
      hasFailed = true;
    },
  );
  const timer = setTimeout(() => {
    stopScan();
    if (!hasFailed) {
      onComplete([...devices.values()]);
    }
  }, SCAN_DURATION_MS);
  return combineSubscriptions(stopScan, () => clearTimeout(timer));
}

function recordScan(
  session: Session,
  keyResolver: DeviceKeyResolver,
  scan: IdentifiedDevice[],
): void {
  const devices = keyResolver.resolveKeys(scan);
  const fix = getUsableFix(session);
  if (fix) {
    const sample = {lat: fix.lat, lng: fix.lng, atMs: Date.now(), devices};
    appendSample(session, sample);
    displayWarnings(session, sample);
  }
}

function getUsableFix({store}: Session) {
  const fix = store.get(latestFixAtom);
  const isUsable =
    fix &&
    fix.accuracyM <= MAX_FIX_ERROR_M &&
    Date.now() - fix.timestampMs <= MAX_FIX_AGES_MS[store.get(movementAtom)];
  return isUsable ? fix : null;
}
