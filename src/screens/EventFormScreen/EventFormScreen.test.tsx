import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {createEvent, pickDateTime} from '@dev/testing/calendarFixtures';
import {DANA_ID, MAYA_ID} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {CalendarParams} from '@/navigation/routes/calendar';

import EventFormScreen from './EventFormScreen';

const SAVE_ROUTE = 'PUT /events/{id}';
const SERIES = createEvent({
  repeatsWeekly: true,
  occurrenceIndex: 3,
  timeZone: 'America/Phoenix',
});

async function renderForm(
  params: CalendarParams['EventForm'] = {date: '2026-06-12'},
) {
  const phone = new TestPhone();
  phone.api.respond(SAVE_ROUTE);
  await renderScreen(phone, EventFormScreen, params);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Practice');
  return phone;
}

async function saveForm(phone: TestPhone) {
  await pressButton('Save');
  return phone.api.listRequests(SAVE_ROUTE).at(-1);
}

it("creates a weekly event in the phone's time zone", async () => {
  const phone = await renderForm();
  await pressButton(/^Place/);
  await answerPlacePicker(phone, {name: 'Stead Park', lat: 38.91, lng: -77.04});
  fireEvent.press(screen.getByRole('checkbox', {name: 'Maya'}));
  fireEvent.press(screen.getByRole('switch', {name: 'Repeat every week'}));

  expect((await saveForm(phone))?.body).toEqual({
    title: 'Practice',
    notes: '',
    start: '2026-06-12T13:00:00.000Z',
    end: '2026-06-12T14:00:00.000Z',
    timeZone: 'America/New_York',
    isAllDay: false,
    repeatsWeekly: true,
    lat: 38.91,
    lng: -77.04,
    placeName: 'Stead Park',
    attendeeIds: [DANA_ID, MAYA_ID],
  });
  expect(screen.getByText('Previous screen')).toBeVisible();
});

it('keeps the duration when the start moves', async () => {
  const phone = await renderForm();

  await pickDateTime(/^Start time/, '2026-06-12T17:30');

  expect(await saveForm(phone)).toMatchObject({
    body: {start: '2026-06-12T21:30:00.000Z', end: '2026-06-12T22:30:00.000Z'},
  });
});

it('includes the last day of an all-day event', async () => {
  const phone = await renderForm();
  fireEvent.press(screen.getByRole('switch', {name: 'All day'}));

  await pickDateTime(/^End date/, '2026-06-14T10:00');

  expect(await saveForm(phone)).toMatchObject({
    body: {start: '2026-06-12T04:00:00.000Z', end: '2026-06-15T04:00:00.000Z'},
  });
});

it('keeps the time zone of a series that is edited from another zone', async () => {
  const phone = await renderForm({event: SERIES, scope: 'all'});

  expect(await saveForm(phone)).toMatchObject({
    route: 'PUT /events/soccer',
    query: {occurrenceIndex: 3},
    body: {timeZone: 'America/Phoenix', repeatsWeekly: true},
  });
});

it('saves one edited week as a new event that replaces it', async () => {
  const phone = await renderForm({event: SERIES, scope: 'occurrence'});

  expect(await saveForm(phone)).toMatchObject({
    route: expect.not.stringContaining('soccer'),
    body: {repeatsWeekly: false, replaces: {id: 'soccer', occurrenceIndex: 3}},
  });
});

it('saves under the same ID after a failure', async () => {
  const phone = await renderForm();
  phone.api.refuse(SAVE_ROUTE, 500, {message: 'Please try again.'});
  const firstRequest = await saveForm(phone);
  expect(screen.getByText('Please try again.')).toBeVisible();

  await saveForm(phone);

  expect(phone.api.listRequests(SAVE_ROUTE)).toEqual([
    firstRequest,
    firstRequest,
  ]);
});

it('shows a refused end and saves after its correction', async () => {
  const phone = await renderForm();
  phone.api.refuse(SAVE_ROUTE, 400, {field: 'end', message: 'Too early.'});
  await saveForm(phone);
  expect(screen.getByRole('alert', {name: 'Too early.'})).toBeVisible();

  phone.api.respond(SAVE_ROUTE);
  await pickDateTime(/^End time/, '2026-06-12T11:00');
  await saveForm(phone);

  expect(screen.getByText('Previous screen')).toBeVisible();
});
