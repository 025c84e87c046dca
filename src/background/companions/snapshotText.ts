import dayjs from 'dayjs';
import {match} from 'ts-pattern';

import type {
  CircleMember,
  MapMember,
  ScoreResult,
  SosEvent,
} from '@/api/generated';
import type {PendingCheckIn} from '@/domain/checkIn';
import {isFeedConclusive} from '@/domain/describeFeedProblem';
import {formatList} from '@/domain/formatText';
import {formatTime} from '@/domain/formatTime';
import {
  describeMember,
  getDisplayStatus,
  hasPosition,
  STALE_AGE_MS,
} from '@/domain/memberStatus';
import {getRiskLevel} from '@/domain/riskLevel';
import {findSevereWarning, NO_CRIME_DATA_TEXT} from '@/domain/scoreText';
import {
  describeUnreachedContacts,
  isResponding,
  type OwnSos,
} from '@/domain/sos';
import type {Freshness, SnapshotRow} from '@/services/companion';

type RowContent = Omit<SnapshotRow, 'id' | 'title'>;

export const NO_CIRCLE_ROW: SnapshotRow = {
  id: 'circle',
  title: 'Family',
  ...createNotice('Create or join a circle'),
};

export function createScoreRow(
  result: ScoreResult | null | undefined,
  isPaused: boolean,
  nowMs: number,
): SnapshotRow {
  const content =
    isPaused || !result
      ? createNotice(isPaused ? 'Paused' : 'Not available')
      : describeScore(result, nowMs);
  return {id: 'score', title: 'Worry Score', ...content};
}

/** `mapMembers` holds those who share with the user, and is undefined until it has loaded. */
export function createMemberRow(
  {userId, displayName}: CircleMember,
  mapMembers: MapMember[] | undefined,
  sosEvents: SosEvent[],
  nowMs: number,
): SnapshotRow {
  const header = {id: userId, title: displayName};
  const sosEvent = sosEvents.find(event => event.userId === userId);
  if (sosEvent) {
    const freshness = createFreshness(sosEvent.startedAt, 'Needs help');
    return {...header, status: 'Needs help', isAlert: true, freshness};
  }

  const member = mapMembers?.find(candidate => candidate.userId === userId);
  if (!hasPosition(member)) {
    const status = mapMembers ? getDisplayStatus(member, nowMs) : 'unavailable';
    return {...header, ...createNotice(describeMember(status, member, nowMs))};
  }

  // The speed is left out, because each change of status uses one of the iOS widget's few reloads.
  const [status, staleStatus] = match(member.status)
    .returnType<[string, string]>()
    .with('home', () => ['Home', 'Last seen at home'])
    .with('driving', () => ['Driving', 'Last seen driving'])
    .with('away', () => ['Out', 'Last seen out'])
    .otherwise(() => ['No recent location', 'No recent location']);
  const freshness = createFreshness(member.at, staleStatus);
  return {...header, status, isAlert: false, freshness};
}

export function describeSosDelivery({delivery, event}: OwnSos): string {
  if (delivery === 'failed') {
    return 'SOS not sent. Use your phone to text or call for help.';
  }
  if (delivery === 'queued' || !event) {
    return 'SOS not sent yet. Your phone keeps trying.';
  }
  if (event.recipients.length === 0) {
    return 'You have no SOS contacts. Call for help.';
  }
  const unreachedNotice = describeUnreachedContacts(event);
  if (unreachedNotice) {
    return `${unreachedNotice}. Text or call them.`;
  }
  const names = event.recipients
    .filter(({contactId}) => isResponding(event, contactId))
    .map(({name}) => name);
  return names.length === 0
    ? 'SOS sent. No answer yet.'
    : `${formatList(names)} ${names.length === 1 ? 'is' : 'are'} responding.`;
}

export function describeCheckIn({kind, deadlineMs}: PendingCheckIn): string {
  return kind === 'crash'
    ? 'Were you in a crash?'
    : `Check in by ${dayjs(deadlineMs).format('ddd')} ${formatTime(deadlineMs)}`;
}

function describeScore(result: ScoreResult, nowMs: number): RowContent {
  const freshness = createFreshness(result.at, 'Out of date');
  const warning = findSevereWarning(result, nowMs);
  if (warning) {
    const staleAtMs = Date.parse(warning.endsAt);
    return {
      status: warning.name,
      isAlert: true,
      freshness: {...freshness, staleAtMs},
    };
  }
  const {label, tone} = getRiskLevel(result.score);
  // A widget has no room for both, and "Low" would rule out a warning.
  const summary = isFeedConclusive(result.alertFeed) ? label : 'Alerts unknown';
  const status =
    result.score === null
      ? NO_CRIME_DATA_TEXT
      : `${result.score} of 10 · ${summary}`;
  return {status, isAlert: tone === 'danger', freshness};
}

function createNotice(status: string): RowContent {
  return {status, isAlert: false, freshness: null};
}

function createFreshness(at: string, staleStatus: string): Freshness {
  const atMs = Date.parse(at);
  return {atMs, staleAtMs: atMs + STALE_AGE_MS, staleStatus};
}
