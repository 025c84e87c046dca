import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {ThreatReport} from '@/api/generated';

import {groupRareTypes} from './groupRareTypes';
import ThreatReportScreen from './ThreatReportScreen';

const place = {name: 'Stead Park', lat: 38.91, lng: -77.04};

function createPhone(overrides?: Partial<ThreatReport>) {
  const phone = new TestPhone();
  phone.api.respond('GET /threat-report', {
    score: createTestScore(),
    incidentsByType: [
      {type: 'Theft', count: 141},
      {type: 'Arson', count: 1},
    ],
    incidentsByHour: [...Array<number>(23).fill(5), 27],
    localHour: 12,
    ...overrides,
  });
  return phone;
}

it('reports incidents by type and hour for the chosen destination', async () => {
  const phone = createPhone();
  await renderScreen(phone, ThreatReportScreen);

  fireEvent.press(screen.getByRole('button', {name: 'Choose a destination'}));
  await answerPlacePicker(phone, place);

  expect(await screen.findByText('141 reports')).toBeOnTheScreen();
  expect(
    screen.getByText('Busiest hour: 11 PM (27 reports)'),
  ).toBeOnTheScreen();
  expect(phone.api.listRequests('GET /threat-report')).toMatchObject([
    {query: {lat: 38.91, lng: -77.04}},
  ]);
});

it('shares the report as dated text', async () => {
  const phone = createPhone();
  await renderScreen(phone, ThreatReportScreen, {place});

  fireEvent.press(screen.getByRole('button', {name: 'Share'}));

  expect(phone.services.share.sharedTexts).toEqual([
    `Porchlight threat report: Stead Park
Wed, Jun 10 at 12 PM
Live alerts: None right now

Worry Score 6 of 10 (Elevated)
142 reports in 90 days
• Theft: 141
• Arson: 1
Police reports through Jun 8, within half a mile

What would help
• Start a safety timer. Your contacts hear if you don’t check in.`,
  ]);
});

it('lists alerts and no charts without crime data', async () => {
  const endsAt = '2026-06-10T22:00:00Z';
  const score = createTestScore({
    score: null,
    incidentCount: 0,
    newestIncidentAt: null,
    alerts: [{id: '1', name: 'Flood Watch', isSevereWarning: false, endsAt}],
  });

  await renderScreen(createPhone({score}), ThreatReportScreen, {place});

  expect(screen.getByText('Flood watch until 6 PM')).toBeOnTheScreen();
  expect(screen.queryByText('When it happens')).toBeNull();
});

it('sums the types after the fifth into one row', () => {
  const typeCounts = [9, 8, 7, 6, 5, 4, 3].map(count => ({
    type: `Type ${count}`,
    count,
  }));

  expect(groupRareTypes(typeCounts).slice(5)).toEqual([
    {type: 'Everything else', count: 7},
  ]);
});
