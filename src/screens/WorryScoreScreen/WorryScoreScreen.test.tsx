import type {RecordedRequest} from '@dev/testing/FakeApi';
import {HOME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {ScoreResult} from '@/api/generated';
import {createOwnScoreQuery} from '@/api/score';

import WorryScoreScreen from './WorryScoreScreen';

/** Any later time scores 8. */
function renderScore(overrides?: Partial<ScoreResult>) {
  const phone = new TestPhone();
  phone.api.respond('GET /score', ({query}: RecordedRequest) => {
    const {at} = query as {at?: string};
    return createTestScore(at ? {at, score: 8} : overrides);
  });
  return renderScreen(phone, WorryScoreScreen, {point: HOME});
}

function pickTime(time: string) {
  fireEvent.press(screen.getByRole('radio', {name: 'Pick a time'}));
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'confirm',
    new Date(`2026-06-10T${time}:00-04:00`),
  );
}

async function renderPausedPhone() {
  const phone = new TestPhone({user: {paused: true}});
  phone.api.respond('GET /score', createTestScore());
  phone.services.geolocation.setPosition(HOME);
  await renderScreen(phone, WorryScoreScreen);
  return phone;
}

async function renderOfflineWithOwnScore() {
  const phone = new TestPhone();
  phone.services.geolocation.setPosition(HOME);
  await phone.start();
  const {queryKey} = createOwnScoreQuery(phone.session);
  phone.session.queryClient.setQueryData(queryKey, createTestScore());
  await phone.setOnline(false);
  await renderScreen(phone, WorryScoreScreen);
}

it('shows the cached score around the user while offline', async () => {
  await renderOfflineWithOwnScore();

  expect(screen.getByLabelText('Worry Score 6 out of 10')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('keeps the time chips when a later time fails to load', async () => {
  await renderOfflineWithOwnScore();

  pickTime('23:00');
  await advanceTime(10_000);

  expect(screen.getByText("That didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Now'})).toBeOnTheScreen();
});

it('shows the score, its three factors and the date of the data', async () => {
  await renderScore();

  expect(screen.getByLabelText('Worry Score 6 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('142 reports in 90 days')).toBeOnTheScreen();
  expect(screen.getByText('One of the busiest hours')).toBeOnTheScreen();
  expect(screen.getByText('None right now')).toBeOnTheScreen();
  expect(
    screen.getByText('Police reports through Jun 8, within half a mile'),
  ).toBeOnTheScreen();
});

it('recomputes for a time chip', async () => {
  await renderScore();

  fireEvent.press(screen.getByRole('radio', {name: '11 PM'}));

  expect(await screen.findByText('High at 11 PM')).toBeOnTheScreen();
});

it('recomputes for a picked time', async () => {
  await renderScore();

  pickTime('23:59');

  expect(await screen.findByText('High at 11:59 PM')).toBeOnTheScreen();
});

it('refuses a time that has passed', async () => {
  await renderScore();

  pickTime('11:00');

  expect(
    await screen.findByText('Pick a time between now and 11:59 PM.'),
  ).toBeOnTheScreen();
});

it('returns to now once the picked time passes', async () => {
  await renderScore();
  pickTime('12:02');

  await advanceTime(3 * 60_000);

  expect(screen.getByRole('radio', {name: 'Now'})).toBeChecked();
});

it('shows no number without crime data', async () => {
  await renderScore({score: null, incidentCount: 0, newestIncidentAt: null});

  expect(screen.getByText('No crime data here')).toBeOnTheScreen();
  expect(screen.queryByText(/0 reports|out of 10/)).toBeNull();
});

it('replaces the headline with a severe warning and keeps the number', async () => {
  const endsAt = '2026-06-10T16:45:00Z';

  await renderScore({
    score: 2,
    alerts: [{id: '1', name: 'Tornado Warning', isSevereWarning: true, endsAt}],
  });

  expect(
    screen.getByRole('heading', {name: 'Tornado warning until 12:45 PM'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Worry Score 2 out of 10')).toBeOnTheScreen();
});

it('warns of data that is over 30 days old', async () => {
  await renderScore({newestIncidentAt: '2025-12-31T21:00:00-05:00'});

  expect(
    screen.getByText(/may be out of date.*Dec 31, 2025/),
  ).toBeOnTheScreen();
});

it('opens the safety timer from its advice', async () => {
  const {navigations} = await renderScore();

  fireEvent.press(screen.getByText('Start a safety timer'));

  expect(navigations).toMatchObject([{name: 'SafetyTimer'}]);
});

it('explains a missing location permission', async () => {
  const phone = new TestPhone();
  phone.services.permissions.statuses.location = 'denied';

  await renderScreen(phone, WorryScoreScreen);

  expect(
    screen.getByText('Allow location to see the score around you.'),
  ).toBeOnTheScreen();
});

it('sends no position while paused', async () => {
  const phone = await renderPausedPhone();

  expect(screen.getByText('Your location is paused')).toBeOnTheScreen();
  expect(phone.api.listRequests('GET /score')).toEqual([]);
});

it('scores a paused position on request', async () => {
  await renderPausedPhone();

  fireEvent.press(screen.getByRole('button', {name: 'Check this spot'}));

  expect(await screen.findByText('Elevated right now')).toBeOnTheScreen();
});
