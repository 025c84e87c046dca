import {renderScreen} from '@dev/testing/renderScreen';
import {SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SafetyTimerScreen from './SafetyTimerScreen';

let phone: SosTestPhone;

async function startTimer() {
  fireEvent.press(screen.getByText('Start timer'));
  await advanceTime();
}

beforeEach(() => {
  phone = new SosTestPhone();
});

it('starts a timer with the chosen duration and note', async () => {
  await renderScreen(phone, SafetyTimerScreen);

  fireEvent.press(screen.getByText('15 min'));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Library ');
  await startTimer();

  expect(phone.listBodies('POST /check-ins')).toMatchObject([
    {kind: 'timer', timeoutS: 900, note: 'Library'},
  ]);
  expect(screen.getByText('Check in by 12:15 PM')).toBeOnTheScreen();
});

it('takes a time that has passed today to mean tomorrow', async () => {
  await renderScreen(phone, SafetyTimerScreen);

  fireEvent.press(screen.getByLabelText('Check in by: 12:30 PM'));
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'confirm',
    new Date('2026-06-10T00:30:00-04:00'),
  );
  await startTimer();

  expect(phone.listBodies('POST /check-ins')).toMatchObject([
    {timeoutS: 45_000},
  ]);
});

it('warns while the timer has not reached the server', async () => {
  await renderScreen(phone, SafetyTimerScreen);
  await phone.setOnline(false);

  await startTimer();

  expect(await screen.findByText(/can't be alerted/)).toBeOnTheScreen();
});

it('warns if no contact would be alerted', async () => {
  phone.api.respond('GET /sos/contacts', {
    contactIds: [],
    externalContacts: [],
  });

  await renderScreen(phone, SafetyTimerScreen);

  expect(screen.getByText('No one would get your SOS yet.')).toBeOnTheScreen();
});
