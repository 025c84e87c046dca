import {START_TIME} from '@dev/testing/fixtures';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {createFeedStatus} from '@dev/testing/stormFixtures';

import type {FeedState} from '@/api/generated';

import {
  describeAlertFactor,
  describeCrimeSource,
  formatScoreHeadline,
} from './scoreText';

const NOW_MS = Date.parse(START_TIME);

it.each<[FeedState, boolean, string]>([
  ['current', false, 'None right now'],
  ['current', true, 'Some may be missing'],
  ['stale', false, 'Last checked 20 min ago'],
  ['unavailable', false, "Can't check right now"],
  ['not_connected', false, 'Not connected'],
])(
  'describes no alerts from a %s feed (incomplete: %s) as "%s"',
  (state, isIncomplete, expected) => {
    const alertFeed = {state, isIncomplete, updatedAt: '2026-06-10T15:40:00Z'};

    expect(describeAlertFactor(createTestScore({alertFeed}), NOW_MS)).toBe(
      expected,
    );
  },
);

it('does not present the alerts of a stale feed as the only ones', () => {
  const result = createTestScore({
    alerts: [
      {
        id: '1',
        name: 'Flood Watch',
        endsAt: START_TIME,
        isSevereWarning: false,
      },
    ],
    alertFeed: createFeedStatus({state: 'stale'}),
  });

  expect(describeAlertFactor(result, NOW_MS)).toBe('Flood watch, maybe others');
});

it.each([
  ['2026-05-11T10:00:00-04:00', false],
  ['2026-05-10T10:00:00-04:00', true],
])('marks data through %s as outdated: %s', (newestIncidentAt, expected) => {
  const result = createTestScore({newestIncidentAt});

  expect(describeCrimeSource(result, NOW_MS)?.isOutdated).toBe(expected);
});

it.each([
  ['2026-06-11T12:00:00Z', true, 'Flood alert until Thu 8 AM'],
  ['2026-06-11T12:00:00Z', false, 'Elevated right now'],
  ['2026-06-10T15:59:00Z', true, 'Elevated right now'],
])(
  'headlines an alert that ends at %s (severe: %s) as "%s"',
  (endsAt, isSevereWarning, expected) => {
    const alerts = [{id: '1', name: 'Flood Alert', endsAt, isSevereWarning}];

    expect(formatScoreHeadline(createTestScore({alerts}), NOW_MS)).toBe(
      expected,
    );
  },
);
