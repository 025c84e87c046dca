import {atom} from 'jotai';

import {isForegroundAtom, permissionsAtom} from '@/atoms/device';
import {
  isSosActiveAtom,
  latestFixAtom,
  movementAtom,
  preciseFixRequestCountAtom,
} from '@/atoms/location';
import {refreshPermissions} from '@/background/core/permissions';
import {MovementClassifier} from '@/domain/movement';
import type {Session, SessionTask} from '@/runtime/Session';
import type {Fix, GeolocationFailure, WatchOptions} from '@/services/location';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';

const PRECISE_WATCH = {isHighAccuracy: true, intervalMs: 1000};
const BALANCED_WATCH = {isHighAccuracy: true, intervalMs: 5000};
const LOW_POWER_WATCH = {isHighAccuracy: false, intervalMs: 30_000};

// A receiver at rest can stop reporting. A new watch obtains a fix for the next heartbeat, so an
// old fix never has to be sent under a new time.
const FIX_TIMEOUT_MS = 3 * 60_000;

const watchOptionsAtom = atom((get): WatchOptions | null => {
  if (get(permissionsAtom).location !== 'granted') {
    return null;
  }
  const movement = get(movementAtom);
  if (
    movement === 'driving' ||
    get(isSosActiveAtom) ||
    get(preciseFixRequestCountAtom) > 0
  ) {
    return PRECISE_WATCH;
  }
  return movement === 'moving' || get(isForegroundAtom)
    ? BALANCED_WATCH
    : LOW_POWER_WATCH;
});

/** Makes `latestFixAtom` receive a GPS fix each second, until the returned function is called. */
export function requestPreciseFixes({store}: Session): Unsubscribe {
  store.set(preciseFixRequestCountAtom, count => count + 1);
  return () => store.set(preciseFixRequestCountAtom, count => count - 1);
}

/** Runs the app's only position watcher. */
export const watchLocation: SessionTask = session => {
  const {services, store} = session;
  const classifier = new MovementClassifier();
  let clearWatch: Unsubscribe | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: Fix) {
    postponeRestart();
    store.set(latestFixAtom, fix);
    store.set(movementAtom, classifier.classifyFix(fix));
  }

  function handleFailure(failure: GeolocationFailure) {
    if (failure === 'permission_denied') {
      void refreshPermissions(session);
    }
  }

  function postponeRestart() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatch, FIX_TIMEOUT_MS);
  }

  function stopWatch() {
    clearTimeout(restartTimer);
    clearWatch?.();
    clearWatch = undefined;
  }

  function restartWatch() {
    stopWatch();
    const options = store.get(watchOptionsAtom);
    if (!options) {
      store.set(latestFixAtom, null);
      store.set(movementAtom, 'stationary');
      return;
    }
    postponeRestart();
    clearWatch = services.geolocation.watchPosition(
      options,
      handleFix,
      handleFailure,
    );
  }

  restartWatch();
  return combineSubscriptions(
    store.sub(watchOptionsAtom, restartWatch),
    stopWatch,
  );
};
