import {createEvent} from '@dev/testing/calendarFixtures';
import {MAYA_ID} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import type {CalendarEvent} from '@/api/generated';

import NextEventRow from './NextEventRow';

function respondWithNextEvent(phone: TestPhone, event: CalendarEvent) {
  phone.api.respond('GET /circle/next-events', {
    members: [{userId: MAYA_ID, event}],
  });
}

async function renderLunchInOneMinute() {
  const phone = new TestPhone();
  respondWithNextEvent(
    phone,
    createEvent({title: 'Lunch', start: '2026-06-10T16:01:00Z'}),
  );
  await renderScreen(phone, () => <NextEventRow userId={MAYA_ID} />);
  expect(screen.getByText('Lunch')).toBeVisible();
  return phone;
}

it('shows the following event once the next one starts', async () => {
  const phone = await renderLunchInOneMinute();
  respondWithNextEvent(phone, createEvent());

  await advanceTime(61_000);

  expect(screen.getByText('Soccer')).toBeVisible();
});

it('hides a started event while offline', async () => {
  const phone = await renderLunchInOneMinute();
  await phone.setOnline(false);

  await advanceTime(61_000);

  expect(screen.queryByText('Lunch')).toBeNull();
});
