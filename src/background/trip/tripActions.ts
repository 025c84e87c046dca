import {atom} from 'jotai';

import {hasErrorCode} from '@/api/ApiError';
import type {RouteKind, Trip, TripStart} from '@/api/generated';
import {createActiveTripQuery} from '@/api/routes';
import {isPausedAtom} from '@/atoms/location';
import {
  activeTripAtom,
  arrivalNameAtom,
  carHeadingAtom,
  earlierTraveledMAtom,
  hasPausedTripConsentAtom,
  isOffRouteAtom,
  replanFailureAtom,
  traveledMAtom,
  tripMovedAtMsAtom,
} from '@/atoms/trip';
import {getActiveRoute, type Origin, toOriginFields} from '@/domain/routes';
import type {QueueDefinition} from '@/outbox/types';
import type {Session} from '@/runtime/Session';

/** Its payload is the trip's ID. */
export const tripEndQueue: QueueDefinition<string> = {
  name: 'tripEnds',
  discardsFailures: true,
  async send(tripIds, session) {
    for (const id of tripIds) {
      await session.api.post('/trips/{id}/end', {path: {id}});
      session.queryClient.setQueryData(
        createActiveTripQuery(session).queryKey,
        trip => (trip?.id === id ? null : trip),
      );
    }
  },
};

const lastReplanAtom = atom({completion: Promise.resolve()});

/** While sharing is paused, the caller must first obtain the user's consent to send positions. */
export async function startTrip(session: Session, body: TripStart) {
  const hasConsent = session.store.get(isPausedAtom);
  resumeTrip(session, await session.api.post('/trips', {body}));
  session.store.set(hasPausedTripConsentAtom, hasConsent);
}

/** Makes this phone navigate `trip`. */
export function resumeTrip(session: Session, trip: Trip): void {
  session.store.set(tripMovedAtMsAtom, Date.now());
  session.store.set(arrivalNameAtom, null);
  session.store.set(carHeadingAtom, undefined);
  session.store.set(hasPausedTripConsentAtom, false);
  setActiveTrip(session, trip);
  session.store.set(earlierTraveledMAtom, 0);
}

/** Takes effect at once, offline too. */
export function endTrip(session: Session): void {
  const trip = session.store.get(activeTripAtom);
  if (trip) {
    session.outbox.getQueue(tripEndQueue).enqueue(trip.id);
    setActiveTrip(session, null);
  }
}

/**
 * Plans the trip again from `origin`, and with `kind` switches its route. Calls run in turn, so
 * that a slow automatic replan cannot undo the driver's switch.
 */
export function replanTrip(
  session: Session,
  origin: Origin,
  kind?: RouteKind,
): Promise<void> {
  const {store} = session;
  const replan = store
    .get(lastReplanAtom)
    .completion.then(() => requestRoutes(session, origin, kind));
  store.set(lastReplanAtom, {completion: replan.catch(() => {})});
  return replan;
}

async function requestRoutes(
  session: Session,
  origin: Origin,
  kind?: RouteKind,
) {
  const trip = session.store.get(activeTripAtom);
  if (!trip) {
    return;
  }
  const body = {
    ...toOriginFields(origin),
    heading: session.store.get(carHeadingAtom),
    kind: kind ?? getActiveRoute(trip).kind,
  };
  const replannedTrip = await session.api
    .put('/trips/{id}/route', {path: {id: trip.id}, body})
    .catch(error => {
      if (
        hasErrorCode(error, 'trip_ended') ||
        hasErrorCode(error, 'trip_not_found')
      ) {
        return null;
      }
      throw error;
    });
  if (session.store.get(activeTripAtom)?.id === trip.id) {
    setActiveTrip(session, replannedTrip);
  }
}

function setActiveTrip({store}: Session, trip: Trip | null): void {
  store.set(
    earlierTraveledMAtom,
    earlierM => earlierM + store.get(traveledMAtom),
  );
  store.set(traveledMAtom, 0);
  store.set(isOffRouteAtom, false);
  store.set(replanFailureAtom, null);
  store.set(activeTripAtom, trip);
}
