import {HOME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SafetyScreen from './SafetyScreen';

async function renderAfterMinutesOffline(minutes: number) {
  const phone = new TestPhone();
  phone.api.respond('GET /score', createTestScore());
  phone.services.geolocation.setPosition(HOME);
  await renderScreen(phone, SafetyScreen);
  await phone.setOnline(false);
  await advanceTime(minutes * 60_000);
}

it('shows a recent score with its age while offline', async () => {
  await renderAfterMinutesOffline(5);

  expect(screen.getByText('Elevated right now')).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. Updated 5 min ago."),
  ).toBeOnTheScreen();
});

it('hides a score that is over 15 minutes old', async () => {
  await renderAfterMinutesOffline(16);

  expect(await screen.findByText("Can't check right now")).toBeOnTheScreen();
  expect(screen.queryByText('Elevated right now')).toBeNull();
});

it('names the tier of locked features alone', async () => {
  await renderScreen(
    new TestPhone({user: {features: ['trackers']}}),
    SafetyScreen,
  );

  expect(screen.getAllByText('Plus')).toHaveLength(2);
  expect(screen.queryByText('Core')).toBeNull();
});

it.each([
  ['Worry Score', 'WorryScore'],
  ['Storms', 'Storms'],
  ['Threat report', 'ThreatReport'],
  ['Insights', 'Insights'],
  ['Safety timer', 'SafetyTimer'],
  ['Trackers', 'Trackers'],
  ['Hikes', 'Hikes'],
  ['Protection checklist', 'Protection'],
])('opens %s', async (title, expectedRoute) => {
  const {navigations} = await renderScreen(new TestPhone(), SafetyScreen);

  fireEvent.press(screen.getByText(title));

  expect(navigations).toMatchObject([{name: expectedRoute}]);
});
