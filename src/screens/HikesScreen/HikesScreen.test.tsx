import {HikeTestPhone} from '@dev/testing/hikeFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestSosEvent, SOS_ID} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import {startHike} from '@/background/hikes/hikeActions';

import HikesScreen from './HikesScreen';

let phone: HikeTestPhone;

async function renderActiveHike(timeoutS: number | null = 3600) {
  await phone.start();
  startHike(phone.session, 'Ridge', timeoutS);
  await renderScreen(phone, HikesScreen);
}

async function pressFinish() {
  await pressButton('Finish hike');
  await pressButton("I'm back");
}

beforeEach(() => {
  phone = new HikeTestPhone();
});

it('shows the distance as it grows', async () => {
  await renderActiveHike();

  await phone.walkNorth(0, 28);

  expect(screen.getByLabelText('Distance: 80 ft')).toBeOnTheScreen();
});

it('says when GPS is lost', async () => {
  await renderActiveHike();
  await phone.walkNorth(0, 4);
  expect(screen.queryByText(/Waiting for GPS/)).toBeNull();

  await advanceTime(65_000);

  expect(screen.getByText(/Waiting for GPS/)).toBeOnTheScreen();
});

it('extends the return time', async () => {
  await renderActiveHike();

  await pressButton('Add 1 h');

  expect(screen.getByText('Back by 2 PM')).toBeOnTheScreen();
  expect(phone.listBodies('POST /check-ins/{id}/extend')).toEqual([
    {timeoutS: 7200},
  ]);
});

it('adds a return time to a hike without one', async () => {
  await renderActiveHike(null);

  await pressButton('Set for 2 h');

  expect(screen.getByText('Back by 2 PM')).toBeOnTheScreen();
});

it('warns while the return time has not reached the server', async () => {
  phone.api.dropResponse('POST /check-ins');
  await renderActiveHike();

  await advanceTime(3000);

  expect(screen.getByText(/contacts can't be alerted/)).toBeOnTheScreen();
});

it('warns if no contact would be alerted', async () => {
  phone.api.respond('GET /sos/contacts', {
    contactIds: [],
    externalContacts: [],
  });

  await renderActiveHike();

  expect(screen.getByText('No one would get your SOS yet.')).toBeOnTheScreen();
});

it('says that an overdue hike has opened an SOS', async () => {
  await renderActiveHike();

  await phone.receiveEvent(createTestSosEvent({cause: 'hike'}));

  expect(await screen.findByText(/an SOS is open/)).toBeOnTheScreen();
});

it('warns that finishing offline has not checked the hiker in', async () => {
  await renderActiveHike();
  await phone.setOnline(false);

  await pressFinish();
  await advanceTime(3000);

  expect(screen.getByText(/check-in hasn't been sent/)).toBeOnTheScreen();
  expect(screen.getByText('Only on this phone')).toBeOnTheScreen();
});

it('lets a hike finish after a downgrade, and then shows the paywall', async () => {
  phone = new HikeTestPhone({user: {features: []}});
  await renderActiveHike();

  await pressFinish();

  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
  expect(screen.getByText('Upgrade')).toBeOnTheScreen();
});

it('checks in from a phone that did not start the hike', async () => {
  const checkIn = {
    id: SOS_ID,
    kind: 'hike',
    note: '',
    startedAt: '2026-06-10T15:00:00Z',
    deadlineAt: '2026-06-10T18:00:00Z',
  };
  phone.api.respond('GET /check-ins', {checkIns: [checkIn]});
  await renderScreen(phone, HikesScreen);

  await pressFinish();

  expect(phone.listBodies(`POST /check-ins/${SOS_ID}/confirm`)).toHaveLength(1);
});
