import type {Route, RouteStep} from '@/api/generated';

import {formatDistance} from './formatUnits';
import {listRemainingSteps} from './routeProgress';

const DEPARTURE_DISTANCE_M = 20;
const CHAINED_STEP_DISTANCE_M = 80;
// A stage begins this long before the maneuver, and at low speed at least this far before it.
const STAGES = [
  {name: 'now', leadS: 5, minDistanceM: 40},
  {name: 'soon', leadS: 25, minDistanceM: 200},
];
const SPOKEN_UNITS: Record<string, string> = {
  ft: 'feet',
  mi: 'miles',
  m: 'meters',
  km: 'kilometers',
};

export interface Announcement {
  /** Equal for one stage of one maneuver, also after a replan. */
  key: string;
  text: string;
  /** Whether it must interrupt an announcement that is still being spoken. */
  isUrgent: boolean;
}

/** The steps to show the driver. The departure stays first until the car is under way. */
export function listGuidanceSteps(
  route: Route,
  traveledM: number,
): RouteStep[] {
  const remainingSteps = listRemainingSteps(route, traveledM);
  const isDeparting =
    traveledM < DEPARTURE_DISTANCE_M &&
    remainingSteps.length === route.steps.length - 1;
  return isDeparting ? route.steps : remainingSteps;
}

/** Returns what applies at this point of the route. The caller speaks each key once. */
export function createAnnouncement(
  route: Route,
  traveledM: number,
  speedMps: number,
): Announcement | null {
  const [step, followingStep] = listGuidanceSteps(route, traveledM);
  if (!step) {
    return null;
  }
  if (step === route.steps[0]) {
    // A periodic replan starts with a departure again, which must not be repeated.
    return {key: step.maneuver, text: step.instruction, isUrgent: true};
  }
  const distanceM = step.startM - traveledM;
  const stage =
    STAGES.find(
      ({leadS, minDistanceM}) =>
        distanceM <= Math.max(minDistanceM, leadS * speedMps),
    )?.name ?? 'ahead';
  const key = [step.lat, step.lng, step.maneuver, stage].join();
  if (stage !== 'now') {
    const text = `In ${formatSpokenDistance(distanceM)}, ${toClause(step)}`;
    return {key, text, isUrgent: false};
  }
  if (!followingStep) {
    return null; // The arrival has its own announcement.
  }
  const isChained =
    followingStep.startM - step.startM <= CHAINED_STEP_DISTANCE_M;
  const text = isChained
    ? `${step.instruction}, then ${toClause(followingStep)}`
    : step.instruction;
  return {key, text, isUrgent: true};
}

export function toClause({instruction}: RouteStep): string {
  return instruction.charAt(0).toLowerCase() + instruction.slice(1);
}

function formatSpokenDistance(distanceM: number): string {
  const [amountText, unit = ''] = formatDistance(distanceM).split(' ');
  const amount = Number(amountText);
  const roundedAmount = amount > 100 ? Math.round(amount / 50) * 50 : amount;
  const text = `${roundedAmount} ${SPOKEN_UNITS[unit]}`;
  return amount === 1 ? text.slice(0, -1) : text;
}
