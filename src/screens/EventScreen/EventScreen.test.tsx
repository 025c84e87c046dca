import {createEvent} from '@dev/testing/calendarFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';

import {createEventsQuery} from '@/api/calendar';
import type {CalendarEvent} from '@/api/generated';

import EventScreen from './EventScreen';

const PARAMS = {eventId: 'soccer'};

async function renderEvent(overrides?: Partial<CalendarEvent>) {
  const phone = new TestPhone();
  phone.api.respond('GET /events/soccer', createEvent(overrides));
  phone.api.respond('DELETE /events/soccer');
  return {phone, ...(await renderScreen(phone, EventScreen, PARAMS))};
}

it.each([
  ['no_location', /hasn't sent a location/],
  ['no_route', /can't find a drive/],
  ['arrived', /You're there now/],
] as const)(
  'explains the leave-by status %s',
  async (leaveByStatus, expected) => {
    await renderEvent({leaveByStatus});

    expect(screen.getByText(expected)).toBeVisible();
  },
);

it('plans a route to the place', async () => {
  const {navigations} = await renderEvent();

  await pressButton('Route there');

  expect(navigations).toMatchObject([
    {
      name: 'RoutePlanner',
      params: {destination: {name: 'Stead Park', lat: 38.91, lng: -77.04}},
    },
  ]);
});

it.each([
  ['Delete', false, {}],
  ['Delete only this one', true, {occurrenceIndex: 3}],
  ['Delete every week', true, {}],
])('sends the scope of "%s"', async (label, repeatsWeekly, expectedQuery) => {
  const {phone} = await renderEvent({repeatsWeekly, occurrenceIndex: 3});

  await pressButton('Delete event');
  await pressButton(label);

  expect(
    phone.api.listRequests('DELETE /events/soccer').map(({query}) => query),
  ).toEqual([expectedQuery]);
  expect(screen.getByText('Previous screen')).toBeVisible();
});

it('says so when another member deletes the event', async () => {
  const {phone} = await renderEvent();

  phone.api.refuse('GET /events/soccer', 404, {code: 'event_not_found'});
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'events'},
  });

  expect(screen.getByText('No longer on the calendar')).toBeVisible();
});

it('opens offline from a cached range', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /events', {events: [createEvent()]});
  await phone.start();
  await phone.session.queryClient.fetchQuery(
    createEventsQuery(phone.session, dayjs(), dayjs()),
  );
  await phone.setOnline(false);

  await renderScreen(phone, EventScreen, PARAMS);

  expect(screen.getByText('Today, 5 PM – 6 PM')).toBeVisible();
});
