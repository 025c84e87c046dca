import dayjs from 'dayjs';

import type {ScoreAlert, ScoreResult} from '@/api/generated';

import {isFeedConclusive} from './describeFeedProblem';
import {formatCount, formatSentenceCase} from './formatText';
import {formatAge, formatTime} from './formatTime';
import {USES_MILES} from './locale';
import {getRiskLevel} from './riskLevel';

const MAX_CLOCK_SKEW_MS = 60_000;
const MAX_CURRENT_DATA_AGE_DAYS = 30;

export const NO_CRIME_DATA_TEXT = 'No crime data here';

function isForLater({at}: ScoreResult, nowMs: number): boolean {
  return Date.parse(at) - nowMs > MAX_CLOCK_SKEW_MS;
}

/** A cached result can hold a warning that has ended since. */
export function findSevereWarning(
  {alerts}: ScoreResult,
  nowMs: number,
): ScoreAlert | undefined {
  return alerts.find(
    alert => alert.isSevereWarning && Date.parse(alert.endsAt) > nowMs,
  );
}

export function formatAlert({name, endsAt}: ScoreAlert, nowMs: number): string {
  const end = dayjs(endsAt);
  const weekday = end.isSame(nowMs, 'day') ? '' : end.format('ddd ');
  return `${formatSentenceCase(name)} until ${weekday}${formatTime(endsAt)}`;
}

export function formatScoreHeadline(
  result: ScoreResult,
  nowMs: number,
): string {
  const warning = findSevereWarning(result, nowMs);
  if (warning) {
    return formatAlert(warning, nowMs);
  }
  if (result.score === null) {
    return NO_CRIME_DATA_TEXT;
  }
  const {label} = getRiskLevel(result.score);
  return isForLater(result, nowMs)
    ? `${label} at ${formatTime(result.at)}`
    : `${label} right now`;
}

export function describeCrimeFactor(result: ScoreResult): string {
  return result.score === null
    ? 'No data'
    : `${formatCount(result.incidentCount, 'report')} in 90 days`;
}

export function describeHourFactor(result: ScoreResult): string {
  if (result.score === null) {
    return 'No data';
  }
  if (result.hourComponent >= 2 / 3) {
    return 'One of the busiest hours';
  }
  return result.hourComponent >= 1 / 3 ? 'A typical hour' : 'A quieter hour';
}

/** Says "none" only if the feed is current and complete. */
export function describeAlertFactor(
  result: ScoreResult,
  nowMs: number,
): string {
  const [alert, ...otherAlerts] = result.alerts;
  const {state, updatedAt, isIncomplete} = result.alertFeed;
  if (alert) {
    const name = formatSentenceCase(alert.name);
    const summary =
      otherAlerts.length === 0
        ? name
        : `${name} and ${otherAlerts.length} more`;
    return isFeedConclusive(result.alertFeed)
      ? summary
      : `${summary}, maybe others`;
  }
  if (state === 'not_connected') {
    return 'Not connected';
  }
  if (state === 'stale' && updatedAt) {
    return `Last checked ${formatAge(updatedAt, nowMs)}`;
  }
  if (state !== 'current') {
    return "Can't check right now";
  }
  if (isIncomplete) {
    return 'Some may be missing';
  }
  return isForLater(result, nowMs) ? 'None issued so far' : 'None right now';
}

/** Null without crime data. */
export function describeCrimeSource(
  {newestIncidentAt}: ScoreResult,
  nowMs: number,
): {text: string; isOutdated: boolean} | null {
  if (newestIncidentAt === null) {
    return null;
  }
  // The timestamp has the region's offset, so its first ten characters are the date there.
  const date = dayjs(newestIncidentAt.slice(0, 10));
  const layout = date.isSame(nowMs, 'year') ? 'MMM D' : 'MMM D, YYYY';
  const radius = USES_MILES ? 'half a mile' : '800 m';
  return {
    text: `Police reports through ${date.format(layout)}, within ${radius}`,
    isOutdated: dayjs(nowMs).diff(date, 'day') > MAX_CURRENT_DATA_AGE_DAYS,
  };
}
