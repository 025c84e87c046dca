import {atom} from 'jotai';

import {approximatePositionAtom} from '@/atoms/approximatePosition';
import {isPausedAtom, isSosActiveAtom, latestFixAtom} from '@/atoms/location';
import {
  activeTripAtom,
  hasPausedTripConsentAtom,
  isGuidanceMutedAtom,
  traveledMAtom,
  tripMovedAtMsAtom,
} from '@/atoms/trip';
import {requestPreciseFixes} from '@/background/location/watcher';
import {getActiveRoute} from '@/domain/routes';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {endTrip} from './tripActions';
import {TripNavigator} from './TripNavigator';

const MINUTE_MS = 60_000;
const PARKING_DISTANCE_M = 300;
const PARKED_TIMEOUT_MS = 10 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;
// Evacuation traffic can stand still for hours, without a network to plan again.
const EVACUATION_IDLE_TIMEOUT_MS = 12 * 60 * MINUTE_MS;

const activeTripIdAtom = atom(get => get(activeTripAtom)?.id);

/** Guides the driver for as long as a trip is active, with the screen on or off. */
export const navigateActiveTrip: SessionTask = session => {
  const {store, services} = session;
  endIdleTrip(session);
  if (store.get(activeTripAtom) && !store.get(isSosActiveAtom)) {
    session.openLink('porchlight://drive');
  }
  return observeAtom(store, activeTripIdAtom, tripId => {
    if (!tripId) {
      return;
    }
    const navigator = new TripNavigator(session);
    const idleTimer = setInterval(() => endIdleTrip(session), MINUTE_MS);
    return combineSubscriptions(
      requestPreciseFixes(session),
      store.sub(latestFixAtom, () => navigator.handleFix()),
      store.sub(approximatePositionAtom, () =>
        store.set(tripMovedAtMsAtom, Date.now()),
      ),
      store.sub(isPausedAtom, () => store.set(hasPausedTripConsentAtom, false)),
      store.sub(isGuidanceMutedAtom, () => services.speech.stop()),
      () => clearInterval(idleTimer),
    );
  });
};

// A forgotten trip would keep the GPS on, and give directions on the next drive.
function endIdleTrip(session: Session): void {
  const {store} = session;
  const trip = store.get(activeTripAtom);
  if (!trip) {
    return;
  }
  let timeoutMs = trip.ignoresCrime
    ? EVACUATION_IDLE_TIMEOUT_MS
    : IDLE_TIMEOUT_MS;
  if (
    getActiveRoute(trip).distanceM - store.get(traveledMAtom) <
    PARKING_DISTANCE_M
  ) {
    timeoutMs = PARKED_TIMEOUT_MS;
  }
  if (Date.now() - store.get(tripMovedAtMsAtom) >= timeoutMs) {
    endTrip(session);
  }
}
