import type {StormFeature, StormFeeds, StormReport} from '@/api/generated';
import type {Tone} from '@/constants/tones';

import {isFeedConclusive} from './describeFeedProblem';
import {formatSentenceCase} from './formatText';
import {
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatTime,
} from './formatTime';
import {formatSpeed} from './formatUnits';

const IMMINENT_ARRIVAL_S = 60;
const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** A cached report outlives its hazards, so each one ends by the phone's clock. */
export function listActiveStorms(report: StormReport, nowMs: number) {
  return report.features.filter(storm => Date.parse(storm.expires) > nowMs);
}

export function areStormFeedsConclusive({
  alerts,
  cyclones,
}: StormFeeds): boolean {
  return isFeedConclusive(alerts) && isFeedConclusive(cyclones);
}

export function hasConnectedStormFeed({alerts, cyclones}: StormFeeds): boolean {
  return alerts.state !== 'not_connected' || cyclones.state !== 'not_connected';
}

export function affectsFamily(storm: StormFeature): boolean {
  return storm.coversHome || storm.memberIdsInPath.length > 0;
}

/** A user whose position is unknown is assumed to be at Home. */
export function mustShelter(
  storm: StormFeature,
  report: StormReport,
  userId: string,
): boolean {
  const isInPath =
    storm.memberIdsInPath.includes(userId) ||
    (storm.coversHome && report.unknownMemberIds.includes(userId));
  return storm.requiresShelterNow && isInPath;
}

export function getStormTone({level, severity}: StormFeature): Tone {
  if (severity === 'minor' || severity === 'moderate') {
    return 'moderate';
  }
  return level === 'warning' ? 'danger' : 'elevated';
}

/** "Tornado warning", "Hurricane Milton". */
export function formatStormName({kind, name}: StormFeature): string {
  return kind === 'cone' ? name : formatSentenceCase(name);
}

/** "12 min", "31 h", "now", or null if the storm has passed or has no arrival time. */
export function formatTimeToHome(storm: StormFeature, nowMs: number) {
  if (storm.homeArrivalAt === null) {
    return null;
  }
  const remainingS = (Date.parse(storm.homeArrivalAt) - nowMs) / 1000;
  if (remainingS < 0 && storm.kind === 'warning') {
    return null;
  }
  return remainingS < IMMINENT_ARRIVAL_S ? 'now' : formatDuration(remainingS);
}

/** "Tornado warning · until 6:15 PM", "Hurricane Milton · 155 mph winds". */
export function formatStormTitle(storm: StormFeature, nowMs: number): string {
  const name = formatStormName(storm);
  if (storm.kind === 'cone') {
    return storm.maxWindMps
      ? `${name} · ${formatSpeed(storm.maxWindMps)} winds`
      : name;
  }
  return Date.parse(storm.startsAt) > nowMs + IMMINENT_ARRIVAL_S * 1000
    ? `${name} · from ${formatDeadline(storm.startsAt, nowMs)}`
    : `${name} · until ${formatDeadline(storm.expires, nowMs)}`;
}

/** "Moving northeast at 23 mph", or null for a stationary storm or unknown motion. */
export function formatStormMotion({headingDeg, speedMps}: StormFeature) {
  if (headingDeg === undefined || speedMps === undefined) {
    return null;
  }
  const direction = COMPASS_POINTS[Math.round(headingDeg / 45) % 8];
  return `Moving ${direction} at ${formatSpeed(speedMps)}`;
}

/** The few words of a chip: "Storm in 31 h", "Tornado warning", "Flood watch nearby". */
export function formatStormLabel(storm: StormFeature, nowMs: number): string {
  const timeToHome = formatTimeToHome(storm, nowMs);
  if (storm.kind === 'cone' && timeToHome !== null && timeToHome !== 'now') {
    return `Storm in ${timeToHome}`;
  }
  return formatStormName(storm) + (affectsFamily(storm) ? '' : ' nearby');
}

function formatDeadline(instant: string, nowMs: number): string {
  return formatDay(instant, nowMs) === 'Today'
    ? formatTime(instant)
    : formatDayAndTime(instant, nowMs).replace('Tomorrow', 'tomorrow');
}
