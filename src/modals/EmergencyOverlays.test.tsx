import {renderScreen} from '@dev/testing/renderScreen';
import {
  createIncomingSosEvent,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import EmergencyOverlays from './EmergencyOverlays';

let phone: SosTestPhone;
let navigations: unknown[];

beforeEach(async () => {
  phone = new SosTestPhone();
  ({navigations} = await renderScreen(phone, EmergencyOverlays));
});

it('counts down from 60 s after a crash', async () => {
  await phone.simulateCrash();

  await advanceTime(18_000);

  expect(screen.getByText('0:42')).toBeOnTheScreen();
});

it(`alerts no one after "I'm OK"`, async () => {
  await phone.simulateCrash();

  fireEvent.press(screen.getByText("I'm OK"));
  await advanceTime(60_000);

  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
  expect(phone.listBodies('POST /sos')).toEqual([]);
  expect(phone.services.notifications.displayed).toEqual([]);
});

it('sends the crash SOS at once after "Need help"', async () => {
  await phone.simulateCrash();

  fireEvent.press(screen.getByText('Need help'));
  await advanceTime();

  expect(phone.listBodies('POST /sos')).toMatchObject([{type: 'crash'}]);
  expect(screen.queryByText('Were you in a crash?')).toBeNull();
});

it('speaks an incoming SOS once', async () => {
  await phone.receiveEvent(createIncomingSosEvent());
  await phone.receiveEvent(createIncomingSosEvent({position: null}));

  expect(phone.services.speech.utterances).toEqual(['Maya sent an SOS']);
});

it('acknowledges an incoming SOS and opens its details', async () => {
  await phone.receiveEvent(createIncomingSosEvent());

  fireEvent.press(screen.getByText("I'm responding"));
  await advanceTime();

  expect(phone.event?.state).toBe('acknowledged');
  expect(navigations).toMatchObject([
    {name: 'SosAlert', params: {sosId: SOS_ID}},
  ]);
});

it('shows a dismissed SOS again only when it is raised anew', async () => {
  await phone.receiveEvent(createIncomingSosEvent());
  fireEvent.press(screen.getByLabelText('Dismiss'));
  await phone.receiveEvent(createIncomingSosEvent({position: null}));
  expect(screen.queryByText('Maya sent an SOS')).toBeNull();

  await phone.receiveEvent(
    createIncomingSosEvent({alertedAt: '2026-06-10T16:05:00Z'}),
  );

  expect(screen.getByText('Maya sent an SOS')).toBeOnTheScreen();
});
