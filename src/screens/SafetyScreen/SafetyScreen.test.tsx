import {HOME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {
  createStormFeeds,
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {FeedStatus} from '@/api/generated';
import {dismissedDeviceKeysAtom, suspectTrackersAtom} from '@/atoms/trackers';
import {type DetectedDevice, groupByDevice} from '@/domain/trackers/sample';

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

it('refreshes the score when a storm warning arrives', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /score', createTestScore({score: 2}));
  phone.api.respond('GET /storms', createStormReport());
  phone.services.geolocation.setPosition(HOME);
  await renderScreen(phone, SafetyScreen);
  phone.api.respond('GET /score', createTestScore({score: 8}));
  phone.api.respond(
    'GET /storms',
    createStormReport({features: [createTornadoWarning()]}),
  );

  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'storms'},
  });

  expect(await screen.findByText('High right now')).toBeOnTheScreen();
});

it('says what Storms needs without a Home or a position', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /storms', createStormReport({origin: undefined}));

  await renderScreen(phone, SafetyScreen);

  expect(screen.getByText('Needs your Home or location')).toBeOnTheScreen();
});

it.each<[Partial<FeedStatus>, Partial<FeedStatus>, string]>([
  [{}, {}, 'No storms nearby'],
  [{isIncomplete: true}, {}, "Can't check for every storm"],
  [{}, {isIncomplete: true}, "Can't check for every storm"],
  [{state: 'stale'}, {}, "Can't check for every storm"],
  [{state: 'not_connected'}, {state: 'not_connected'}, 'Not connected'],
])(
  'summarizes empty alerts %j and cyclones %j as "%s"',
  async (alerts, cyclones, expectedText) => {
    const phone = new TestPhone();
    const feeds = createStormFeeds({alerts, cyclones});
    phone.api.respond('GET /storms', createStormReport({feeds}));

    await renderScreen(phone, SafetyScreen);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('names the tier of locked features alone', async () => {
  await renderScreen(
    new TestPhone({user: {features: ['trackers']}}),
    SafetyScreen,
  );

  expect(screen.getAllByText('Plus')).toHaveLength(2);
  expect(screen.queryByText('Core')).toBeNull();
});

it("counts the suspect trackers that are not marked as the user's", async () => {
  const phone = new TestPhone();
  await phone.start();
  const devices = ['own', 'planted'].map((deviceKey): DetectedDevice => ({
    deviceKey,
    kind: 'tile',
    isOwnerNearby: false,
    rssi: -60,
  }));
  const {store} = phone.session;
  store.set(suspectTrackersAtom, groupByDevice([{...HOME, atMs: 0, devices}]));
  store.set(dismissedDeviceKeysAtom, ['own']);

  await renderScreen(phone, SafetyScreen);

  expect(screen.getByText('1 device moved with you')).toBeOnTheScreen();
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
