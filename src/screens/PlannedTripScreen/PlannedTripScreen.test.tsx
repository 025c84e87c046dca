import {pickDateTime} from '@dev/testing/calendarFixtures';
import {HOME} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {LIBRARY} from '@dev/testing/routeFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {DepartureOption, PlannedTrip, User} from '@/api/generated';

import PlannedTripScreen from './PlannedTripScreen';

const TRIP: PlannedTrip = {
  id: 'trip-1',
  origin: {...HOME, name: 'Home'},
  destination: LIBRARY,
  departAt: '2026-06-10T21:00:00Z',
};

function createDeparture(
  departAt: string,
  etaS: number,
  safetyScore: number | null,
): DepartureOption {
  return {
    departAt,
    routes: [
      {kind: 'fastest', etaS, safetyScore},
      {kind: 'safe', etaS, safetyScore},
      {kind: 'safest', etaS: etaS + 300, safetyScore},
    ],
  };
}

function createPhone(user?: Partial<User>) {
  const phone = new TestPhone({user});
  phone.api.respond('PUT /planned-trips/{id}');
  phone.api.respond('DELETE /planned-trips/{id}');
  phone.api.respond('POST /routes/departures', {
    departures: [
      createDeparture('2026-06-10T21:00:00Z', 1200, 5),
      createDeparture('2026-06-10T22:00:00Z', 900, null),
      {departAt: '2026-06-11T04:00:00Z', routes: []},
    ],
  });
  return phone;
}

async function renderTrip(
  overrides: Partial<PlannedTrip> = {},
  phone = createPhone(),
) {
  const {navigations} = await renderScreen(phone, PlannedTripScreen, {
    ...TRIP,
    ...overrides,
  });
  return {api: phone.api, navigations};
}

function getDeparture(name: RegExp) {
  return screen.getByRole('radio', {name});
}

it('shows the drive time and the safety of each departure', async () => {
  await renderTrip();

  expect(getDeparture(/^5 PM/)).toHaveTextContent(
    '5 PM20 min · arrive 5:20 PMSafety 5',
  );
  expect(getDeparture(/^6 PM/)).toHaveTextContent(
    '6 PM15 min · arrive 6:15 PMNo crime data',
  );
  expect(getDeparture(/^Tomorrow/)).toHaveTextContent(
    'Tomorrow, 12 AMRoads are closed at this time',
  );
});

it('compares the chosen kind of route', async () => {
  await renderTrip();

  fireEvent.press(screen.getByText('Safest'));
  await advanceTime();

  expect(getDeparture(/^5 PM/)).toHaveTextContent(/25 min/);
});

it('saves the departure chosen in the comparison', async () => {
  const {api} = await renderTrip();

  fireEvent.press(getDeparture(/^6 PM/));
  await pressButton('Save');

  expect(api.listRequests('PUT /planned-trips/trip-1')).toMatchObject([
    {body: {destination: LIBRARY, departAt: '2026-06-10T22:00:00.000Z'}},
  ]);
});

it('compares again around a picked time', async () => {
  const {api} = await renderTrip();

  await pickDateTime(/^Departure time/, '2026-06-10T20:30');

  expect(
    api.listRequests('POST /routes/departures').at(-1)?.body,
  ).toMatchObject({departAt: '2026-06-11T00:30:00.000Z'});
});

it('opens the planner with the origin and the departure time', async () => {
  const {navigations} = await renderTrip();

  await pressButton('See routes');

  expect(navigations).toMatchObject([
    {
      name: 'RoutePlanner',
      params: {
        origin: TRIP.origin,
        destination: LIBRARY,
        departAt: '2026-06-10T21:00:00.000Z',
      },
    },
  ]);
});

it('asks for a starting point without a position', async () => {
  await renderTrip({origin: undefined});

  expect(screen.getByText(/Choose a starting point/)).toBeVisible();
});

it.each([
  ["sends the phone's position for a trip without an origin", false, 1],
  ['sends no position while paused', true, 0],
])('%s', async (_, paused, expectedRequestCount) => {
  const phone = createPhone({paused});
  phone.services.geolocation.setPosition(HOME);

  const {api} = await renderTrip({origin: undefined}, phone);

  expect(api.listRequests('POST /routes/departures')).toHaveLength(
    expectedRequestCount,
  );
});

it('shows why there is no comparison', async () => {
  const phone = createPhone();
  phone.api.refuse('POST /routes/departures', 422, {
    message: 'No map data here',
  });

  await renderTrip({}, phone);

  expect(screen.getByText('No map data here')).toBeVisible();
});

it('deletes a trip only after confirmation', async () => {
  const {api} = await renderTrip();

  await pressButton('Delete trip');
  expect(api.listRequests('DELETE /planned-trips/trip-1')).toEqual([]);
  await pressButton('Delete');

  expect(api.listRequests('DELETE /planned-trips/trip-1')).toHaveLength(1);
});
