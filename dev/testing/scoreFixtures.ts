import type {ScoreResult} from '@/api/generated';

import {HOME, START_TIME} from './fixtures';

/** A score of 6 at Home and START_TIME, with recent crime data and a current, empty alert feed. */
export function createTestScore(
  overrides: Partial<ScoreResult> = {},
): ScoreResult {
  return {
    ...HOME,
    at: START_TIME,
    score: 6,
    crimeComponent: 0.59,
    hourComponent: 0.8,
    alertComponent: 0,
    incidentCount: 142,
    newestIncidentAt: '2026-06-08T23:30:00-07:00',
    placeName: '14th St NW and U St NW',
    advice: ['Start a safety timer. Your contacts hear if you don’t check in.'],
    adviceItems: [
      {
        kind: 'safety_timer',
        title: 'Start a safety timer',
        detail: 'Your contacts hear if you don’t check in.',
      },
    ],
    alerts: [],
    alertFeed: {state: 'current', updatedAt: START_TIME, isIncomplete: false},
    ...overrides,
  };
}
