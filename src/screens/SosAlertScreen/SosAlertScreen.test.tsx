import {LEO_ID, START_TIME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createIncomingSosEvent,
  ROADSIDE,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {SosEvent} from '@/api/generated';

import SosAlertScreen from './SosAlertScreen';

let phone: SosTestPhone;

function renderAlert(overrides: Partial<SosEvent> = {}) {
  phone = new SosTestPhone();
  phone.event = createIncomingSosEvent(overrides);
  return renderScreen(phone, SosAlertScreen, {sosId: SOS_ID});
}

it('shows the address, the battery and who else is responding', async () => {
  await renderAlert({
    state: 'acknowledged',
    acks: [{sosId: SOS_ID, contactId: LEO_ID, at: START_TIME}],
  });

  expect(screen.getByText('1625 P St NW')).toBeOnTheScreen();
  expect(screen.getByText('Updated just now · battery 46%')).toBeOnTheScreen();
  expect(screen.getByText('Responding')).toBeOnTheScreen();
});

it('marks a position that has stopped updating', async () => {
  await renderAlert();

  await advanceTime(70_000);

  expect(screen.getByText('Last known: 1625 P St NW')).toBeOnTheScreen();
});

it('offers no route without a position', async () => {
  await renderAlert({position: null});

  expect(screen.getByText('No location yet')).toBeOnTheScreen();
  expect(screen.queryByText('Route to them')).toBeNull();
});

it('routes to the sender', async () => {
  const {navigations} = await renderAlert();

  fireEvent.press(screen.getByText('Route to them'));

  expect(navigations).toMatchObject([
    {name: 'RoutePlanner', params: {destination: {name: 'Maya', ...ROADSIDE}}},
  ]);
});

it('confirms an offline answer only once it has been delivered', async () => {
  await renderAlert();
  await phone.setOnline(false);

  fireEvent.press(screen.getByText("I'm responding"));
  await advanceTime();
  expect(screen.getByText('Sending your answer')).toBeOnTheScreen();
  await phone.setOnline(true);

  expect(await screen.findByText(/We've told Maya/)).toBeOnTheScreen();
});

it('removes the position when the SOS ends', async () => {
  await renderAlert();

  await phone.receiveEvent(
    createIncomingSosEvent({state: 'resolved', endedAt: START_TIME}),
  );

  expect(await screen.findByText('This SOS has ended')).toBeOnTheScreen();
  expect(screen.queryByText('1625 P St NW')).toBeNull();
});

it('removes the position when the user is no longer a contact', async () => {
  await renderAlert();

  phone.api.refuse(`GET /sos/${SOS_ID}`, 404, {code: 'sos_not_found'});
  await advanceTime(6000);

  expect(screen.queryByText('1625 P St NW')).toBeNull();
});
