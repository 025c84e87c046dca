import {getErrorMessage} from '@/api/ApiError';
import type {Coordinate, Route, Trip} from '@/api/generated';
import {latestFixAtom} from '@/atoms/location';
import {
  activeTripAtom,
  arrivalNameAtom,
  canReplanAtom,
  carHeadingAtom,
  isGuidanceMutedAtom,
  isOffRouteAtom,
  replanFailureAtom,
  trackAtom,
  traveledMAtom,
} from '@/atoms/trip';
import {computeDistanceM} from '@/domain/geo';
import {createAnnouncement} from '@/domain/routeGuidance';
import {
  ARRIVAL_DISTANCE_M,
  listRemainingSteps,
  locateOnTrack,
  MAX_GUIDANCE_ACCURACY_M,
} from '@/domain/routeProgress';
import {getDestination, getHeading} from '@/domain/routes';
import type {Session} from '@/runtime/Session';
import type {Fix} from '@/services/location';

import {endTrip, replanTrip} from './tripActions';

const OFF_ROUTE_FIX_COUNT = 3;
const COARSE_ARRIVAL_FIX_COUNT = 3;
const MIN_REPLAN_INTERVAL_MS = 10_000;
// A car that is parked away from the road would otherwise get the same route again and again.
const MIN_REPLAN_DISTANCE_M = 30;
const REFRESH_INTERVAL_MS = 5 * 60_000;
// A refresh must not change an instruction that the driver is about to follow.
const MIN_REFRESH_CLEARANCE_M = 250;
const UTTERANCE_DURATION_MS = 5000;

/** Follows one trip from fix to fix: progress, speech, replanning and arrival. */
export class TripNavigator {
  private offRouteCount = 0;
  private arrivalCount = 0;
  private spokenKeys = new Set<string>();
  private spokenAtMs = 0;
  private plannedFrom: Coordinate | null;
  private replannedAtMs = Date.now() - MIN_REPLAN_INTERVAL_MS;
  private isReplanning = false;

  constructor(private session: Session) {
    this.plannedFrom = session.store.get(latestFixAtom);
  }

  handleFix(): void {
    const {store} = this.session;
    const [trip, track, fix] = [
      store.get(activeTripAtom),
      store.get(trackAtom),
      store.get(latestFixAtom),
    ];
    if (!trip || !track || !fix || fix.accuracyM > MAX_GUIDANCE_ACCURACY_M) {
      return;
    }
    const position = locateOnTrack(track, fix, store.get(traveledMAtom));
    // A driveway or a parking lot can lead to the destination before the route's end.
    const isAtDestination =
      position.isOffRoute &&
      computeDistanceM(fix, getDestination(trip)) <= ARRIVAL_DISTANCE_M;
    store.set(carHeadingAtom, heading => getHeading(fix) ?? heading);
    if (position.hasArrived || isAtDestination) {
      this.handleArrival(trip, fix);
      return;
    }
    this.arrivalCount = 0;
    if (position.isOffRoute) {
      this.handleDeviation(fix);
    } else {
      this.offRouteCount = 0;
      store.set(isOffRouteAtom, false);
      store.set(traveledMAtom, position.traveledM);
      this.announceStep(track.route, position.traveledM, fix.speedMps ?? 0);
      // From the fix itself, the server could start the new route on a parallel road.
      this.refreshRoute(track.route, position.traveledM, {
        ...fix,
        ...position.point,
      });
    }
  }

  // Closures, alerts and weather change during a drive.
  private refreshRoute(route: Route, traveledM: number, fix: Fix): void {
    const [nextStep] = listRemainingSteps(route, traveledM);
    if (nextStep && nextStep.startM - traveledM >= MIN_REFRESH_CLEARANCE_M) {
      void this.replanIfDue(fix, REFRESH_INTERVAL_MS);
    }
  }

  private handleDeviation(fix: Fix): void {
    const hasMoved =
      !this.plannedFrom ||
      computeDistanceM(this.plannedFrom, fix) >= MIN_REPLAN_DISTANCE_M;
    if (++this.offRouteCount >= OFF_ROUTE_FIX_COUNT && hasMoved) {
      this.session.store.set(isOffRouteAtom, true);
      this.spokenKeys.clear();
      void this.replanIfDue(fix, MIN_REPLAN_INTERVAL_MS);
    }
  }

  private async replanIfDue(fix: Fix, intervalMs: number): Promise<void> {
    const isDue = Date.now() - this.replannedAtMs >= intervalMs;
    if (!isDue || this.isReplanning || !this.session.store.get(canReplanAtom)) {
      return;
    }
    this.isReplanning = true;
    this.replannedAtMs = Date.now();
    try {
      await replanTrip(this.session, fix);
      this.plannedFrom = fix;
    } catch (error) {
      this.session.store.set(replanFailureAtom, getErrorMessage(error));
    }
    this.isReplanning = false;
  }

  private announceStep(
    route: Route,
    traveledM: number,
    speedMps: number,
  ): void {
    const announcement = createAnnouncement(route, traveledM, speedMps);
    if (!announcement || this.spokenKeys.has(announcement.key)) {
      return;
    }
    if (
      announcement.isUrgent ||
      Date.now() - this.spokenAtMs >= UTTERANCE_DURATION_MS
    ) {
      this.spokenKeys.add(announcement.key);
      this.speakText(announcement.text);
    }
  }

  // An arrival cannot be undone, so one coarse fix that jumps past the last turns is not enough.
  private handleArrival({destName}: Trip, {accuracyM}: Fix): void {
    if (
      accuracyM > ARRIVAL_DISTANCE_M &&
      ++this.arrivalCount < COARSE_ARRIVAL_FIX_COUNT
    ) {
      return;
    }
    this.speakText("You've arrived");
    this.session.store.set(arrivalNameAtom, destName);
    endTrip(this.session);
  }

  private speakText(text: string): void {
    this.spokenAtMs = Date.now();
    if (!this.session.store.get(isGuidanceMutedAtom)) {
      this.session.services.speech.speak(text);
    }
  }
}
