import type {
  FeedStatus,
  SafetyCheck,
  StormFeature,
  StormFeeds,
  StormReport,
} from '@/api/generated';

import {HOME, MAYA_ID, START_TIME} from './fixtures';

export function createFeedStatus(
  overrides: Partial<FeedStatus> = {},
): FeedStatus {
  return {
    state: 'current',
    updatedAt: START_TIME,
    isIncomplete: false,
    ...overrides,
  };
}

export function createStormFeeds(
  overrides: Partial<Record<keyof StormFeeds, Partial<FeedStatus>>> = {},
): StormFeeds {
  return {
    alerts: createFeedStatus(overrides.alerts),
    cyclones: createFeedStatus(overrides.cyclones),
    shelters: createFeedStatus(overrides.shelters),
  };
}

/** Covers Home, reaches it 12 minutes after START_TIME and ends after 45. */
export function createTornadoWarning(
  overrides: Partial<StormFeature> = {},
): StormFeature {
  return {
    id: 'tornado',
    kind: 'warning',
    level: 'warning',
    severity: 'extreme',
    name: 'Tornado Warning',
    advice: 'Shelter now on the lowest floor, away from windows.',
    instruction: 'Move to a basement.',
    requiresShelterNow: true,
    isAlarm: true,
    issuedBy: 'NWS Sterling',
    startsAt: START_TIME,
    expires: '2026-06-10T16:45:00Z',
    geometry: {
      type: 'MultiPolygon',
      coordinates: JSON.parse('[[[[-78,38],[-76,38],[-77,40],[-78,38]]]]'),
    },
    track: [
      {lat: 38.85, lng: -77.1, at: START_TIME},
      {lat: 39, lng: -76.9, at: '2026-06-10T16:45:00Z'},
    ],
    headingDeg: 60,
    speedMps: 10.3,
    coversHome: true,
    timeToHomeS: 720,
    homeArrivalAt: '2026-06-10T16:12:00Z',
    memberIdsInPath: [],
    ...overrides,
  };
}

/** Covers Home and reaches it 31 hours after START_TIME. */
export function createHurricane(
  overrides: Partial<StormFeature> = {},
): StormFeature {
  return createTornadoWarning({
    id: 'hurricane',
    kind: 'cone',
    level: 'forecast',
    name: 'Hurricane Odette',
    advice: 'Get supplies ready.',
    requiresShelterNow: false,
    isAlarm: false,
    expires: '2026-06-15T16:00:00Z',
    homeArrivalAt: '2026-06-11T23:00:00Z',
    ...overrides,
  });
}

export function createStormReport(
  overrides: Partial<StormReport> = {},
): StormReport {
  return {
    updatedAt: START_TIME,
    feeds: createStormFeeds(),
    features: [],
    unknownMemberIds: [],
    home: {...HOME, evacuationZone: 'B', hasZoneData: true},
    origin: HOME,
    shelters: [],
    ...overrides,
  };
}

/** Maya asked at START_TIME, and nobody has answered. */
export function createSafetyCheck(
  overrides: Partial<SafetyCheck> = {},
): SafetyCheck {
  return {
    id: 'check',
    requesterId: MAYA_ID,
    requestedAt: START_TIME,
    repeatableAt: '2026-06-10T16:05:00Z',
    expiresAt: '2026-06-11T04:00:00Z',
    answers: [],
    ...overrides,
  };
}
