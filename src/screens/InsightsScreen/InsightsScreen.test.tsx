import {HOME} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import type {ExpectedVisit, Insights, User} from '@/api/generated';

import InsightsScreen from './InsightsScreen';

const PLACE = {...HOME, name: 'Home', dayCount: 6, routines: []};
const VISIT: ExpectedVisit = {
  name: '12 Harbor St',
  usualAt: '2026-06-10T21:30:00Z',
  isLate: false,
  score: createTestScore({score: 2}),
};

async function renderInsights(
  insights: Partial<Insights>,
  {enabled = true, user}: {enabled?: boolean; user?: Partial<User>} = {},
) {
  const phone = new TestPhone({user});
  const consent = {enabled};
  phone.api.respond('GET /insights/consent', () => ({...consent}));
  phone.api.respond('PUT /insights/consent', () => (consent.enabled = true));
  phone.api.respond(
    'DELETE /insights/consent',
    () => (consent.enabled = false),
  );
  phone.api.respond('GET /insights', {
    minSampleCount: 5,
    places: [PLACE],
    briefing: [],
    ...insights,
  });
  const {navigations} = await renderScreen(phone, InsightsScreen);
  await screen.findByText(
    /Frequent places|Still learning|Turn on|Upgrade|need Plus/,
  );
  return {phone, navigations};
}

async function optOut() {
  await pressButton('Turn off Insights');
  await pressButton('Turn off and delete');
}

it('requests nothing until the user opts in', async () => {
  const {phone} = await renderInsights({}, {enabled: false});
  expect(phone.api.listRequests('GET /insights')).toEqual([]);

  await pressButton('Turn on Insights');

  expect(await screen.findByText('Frequent places')).toBeOnTheScreen();
});

it("deletes the phone's copy on opting out", async () => {
  const {phone} = await renderInsights({});

  await optOut();

  expect(await screen.findByText('Turn on Insights')).toBeOnTheScreen();
  expect(phone.session.queryClient.getQueryData(['insights'])).toBeUndefined();
});

it('allows opting out after a downgrade, and then shows the paywall', async () => {
  await renderInsights({}, {user: {features: []}});

  await optOut();

  expect(await screen.findByText('Upgrade')).toBeOnTheScreen();
});

it('says why it has no places', async () => {
  await renderInsights({places: []});

  expect(screen.getByText(/on 5 different days/)).toBeOnTheScreen();
});

it('says why a place has no usual time', async () => {
  await renderInsights({});

  expect(screen.getByText(/takes 5 similar arrivals/)).toBeOnTheScreen();
});

it.each([
  [[1, 2, 3, 4, 5], 'Weekdays around 5:30 PM'],
  [[2, 4], 'Tue and Thu around 5:30 PM'],
])('describes weekdays %j as "%s"', async (weekdays, expectedText) => {
  const routines = [{minuteOfDay: 1050, weekdays, sampleCount: 6}];

  await renderInsights({places: [{...PLACE, routines}]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows no low score beside a severe warning', async () => {
  const warning = {
    id: '1',
    name: 'Tornado Warning',
    isSevereWarning: true,
    endsAt: '2026-06-10T22:00:00Z',
  };
  const score = {...VISIT.score, alerts: [warning]};

  await renderInsights({briefing: [{...VISIT, score}]});

  expect(screen.getByText(/Tornado warning/)).toBeOnTheScreen();
  expect(screen.queryByText('Worry 2')).toBeNull();
});

it('offers a safety timer to a user who is later than usual', async () => {
  const {navigations} = await renderInsights({
    briefing: [{...VISIT, isLate: true}],
  });

  await pressButton('Start a safety timer');

  expect(navigations).toMatchObject([{name: 'SafetyTimer'}]);
});
