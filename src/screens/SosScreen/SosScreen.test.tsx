import {LEO_ID, START_TIME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createSosRecipient,
  createTestSosEvent,
  RUTH,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {startSos} from '@/background/sos/sosActions';

import SosScreen from './SosScreen';

let phone: SosTestPhone;

async function renderActiveSos() {
  await phone.setSpeed(0);
  startSos(phone.session, {id: SOS_ID});
  await renderScreen(phone, SosScreen);
}

beforeEach(async () => {
  phone = new SosTestPhone();
  await phone.start();
});

it('shows queued, sent and acknowledged as different states', async () => {
  await phone.setOnline(false);
  await renderActiveSos();
  expect(screen.getAllByText('Not sent yet')).toHaveLength(2);

  await phone.setOnline(true);
  expect(screen.getByText('Sent')).toBeOnTheScreen();

  await phone.receiveEvent(
    createTestSosEvent({
      state: 'acknowledged',
      acks: [{sosId: SOS_ID, contactId: LEO_ID, at: START_TIME}],
    }),
  );
  expect(screen.getByText('Leo is responding')).toBeOnTheScreen();
});

it('offers a text with cached numbers and a map link after 10 s without confirmation', async () => {
  await phone.setOnline(false);
  await renderActiveSos();
  await advanceTime(9000);
  expect(screen.queryByText('Text for help')).toBeNull();

  await advanceTime(1000);
  fireEvent.press(screen.getByText('Text for help'));

  expect(phone.services.linking.openedUrls.map(decodeURIComponent)).toEqual([
    'sms:2025550103,2025550143?body=SOS from Dana. I need help. My location just now: https://maps.google.com/?q=38.92000,-77.03000',
  ]);
});

it('offers a text at once for a refused SOS', async () => {
  phone.api.refuse('POST /sos', 400);

  await renderActiveSos();

  expect(screen.getByText("Your SOS didn't send")).toBeOnTheScreen();
  expect(screen.getByText('Text for help')).toBeOnTheScreen();
});

it('says so when no contact was alerted', async () => {
  phone.event = createTestSosEvent({recipients: []});

  await renderActiveSos();

  expect(screen.getByText(/No one was alerted/)).toBeOnTheScreen();
  expect(screen.getByText('Text for help')).toBeOnTheScreen();
  expect(screen.getByText('Call 911')).toBeOnTheScreen();
});

it('says at once that a queued SOS has no contact to alert', async () => {
  phone.api.respond('GET /sos/contacts', {
    contactIds: [],
    externalContacts: [],
  });
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'sosContacts'},
  });
  await phone.setOnline(false);

  await renderActiveSos();

  expect(screen.getByText(/You have no SOS contacts/)).toBeOnTheScreen();
});

it('does not claim an alert whose delivery is pending', async () => {
  phone.event = createTestSosEvent({
    recipients: [createSosRecipient({delivery: 'pending'})],
  });

  await renderActiveSos();

  expect(screen.getByText('Alerting')).toBeOnTheScreen();
  expect(screen.queryByText(/Sharing your live location/)).toBeNull();
});

it('offers a text if the connection is lost while every delivery is pending', async () => {
  phone.event = createTestSosEvent({
    recipients: [createSosRecipient({delivery: 'pending'})],
  });
  await renderActiveSos();

  await phone.setOnline(false);
  await advanceTime(20_000);

  expect(screen.getByText('Text for help')).toBeOnTheScreen();
});

it('offers a text and a call once a contact turns out to be unreached', async () => {
  await renderActiveSos();
  phone.event = createTestSosEvent({
    recipients: [
      createSosRecipient(),
      createSosRecipient({
        contactId: RUTH.id,
        name: RUTH.name,
        delivery: 'unreached',
      }),
    ],
  });

  await phone.receiveFrame({type: 'resource:changed', data: {resource: 'sos'}});
  fireEvent.press(screen.getByRole('button', {name: 'Call Aunt Ruth'}));

  expect(
    screen.getByText("We couldn't reach Aunt Ruth. Text or call them."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Text for help')).toBeOnTheScreen();
  expect(phone.services.linking.openedUrls).toEqual(['tel:2025550143']);
});

it('opens the dialer on Android', async () => {
  await renderActiveSos();

  fireEvent.press(screen.getByText('Call 911'));

  expect(phone.services.linking.openedUrls).toEqual(['tel:911']);
});

it('asks before opening the dialer on iOS', async () => {
  phone.services.device.platform = 'ios';
  await renderActiveSos();

  fireEvent.press(screen.getByText('Call 911'));
  await advanceTime();
  expect(phone.services.linking.openedUrls).toEqual([]);
  fireEvent.press(screen.getByText('Call now'));
  await advanceTime();

  expect(phone.services.linking.openedUrls).toEqual(['tel:911']);
});

it('stops after a confirmation', async () => {
  await renderActiveSos();

  fireEvent.press(screen.getByText('Stop SOS'));
  fireEvent.press(screen.getByText("I'm safe, stop it"));
  await advanceTime();

  expect(phone.event?.state).toBe('cancelled');
  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
