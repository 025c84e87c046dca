import {atom} from 'jotai';

import type {RouteKind, Trip} from '@/api/generated';
import {createTrack} from '@/domain/routeProgress';
import {getActiveRoute} from '@/domain/routes';

import {createPersistedAtom} from './createPersistedAtom';
import {isPausedAtom} from './location';

/** The trip that this phone navigates. The user's other phones stay silent. */
export const activeTripAtom = createPersistedAtom<Trip | null>(
  'activeTrip',
  null,
);

export const trackAtom = atom(get => {
  const trip = get(activeTripAtom);
  return trip && createTrack(getActiveRoute(trip));
});

/** How far along `trackAtom` the car was last seen. */
export const traveledMAtom = atom(0);

/** The distance driven on the trip's earlier routes, so that a replan keeps the progress. */
export const earlierTraveledMAtom = createPersistedAtom('earlierTraveledM', 0);

/** The car's last known heading, since a fix has none at a red light. */
export const carHeadingAtom = atom<number | undefined>(undefined);

export const isOffRouteAtom = atom(false);

/** The user lets this trip send their position during the current pause. */
export const hasPausedTripConsentAtom = createPersistedAtom(
  'hasPausedTripConsent',
  false,
);

export const canReplanAtom = atom(
  get => !get(isPausedAtom) || get(hasPausedTripConsentAtom),
);

/** Why the last automatic replan failed, in the user's words. */
export const replanFailureAtom = atom<string | null>(null);

export const tripMovedAtMsAtom = createPersistedAtom('tripMovedAtMs', 0);

/** The destination of the last trip, if that ended by arriving. */
export const arrivalNameAtom = atom<string | null>(null);

export const isGuidanceMutedAtom = createPersistedAtom(
  'isGuidanceMuted',
  false,
);

export const preferredRouteKindAtom = createPersistedAtom<RouteKind>(
  'preferredRouteKind',
  'safe',
);
