import {START_TIME} from '@dev/testing/fixtures';
import {PLAN_CATALOG} from '@dev/testing/planCatalog';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import type {Flight} from '@/api/generated';

import FlightsScreen from './FlightsScreen';

const FLIGHT: Flight = {
  id: 'flight-1',
  number: 'B612',
  date: '2026-06-10',
  status: 'scheduled',
  origin: {code: 'BOS', name: 'Boston Logan', lat: 42.37, lng: -71.02},
  destination: {code: 'DCA', name: 'Reagan National', lat: 38.85, lng: -77.04},
  departureAt: '2026-06-10T16:30:00Z',
  scheduledArrivalAt: '2026-06-10T18:00:00Z',
  arrivalAt: '2026-06-10T18:00:00Z',
  isDelayed: false,
  updatedAt: START_TIME,
  isStale: false,
};

async function renderFlight(overrides: Partial<Flight> = {}) {
  const phone = new TestPhone();
  phone.api.respond('GET /flights', {
    isConnected: true,
    flights: [{...FLIGHT, ...overrides}],
  });
  phone.api.respond('DELETE /flights/{id}');
  return {api: phone.api, ...(await renderScreen(phone, FlightsScreen))};
}

it('shows a delay with the new arrival and leave-by times', async () => {
  await renderFlight({
    isDelayed: true,
    arrivalAt: '2026-06-10T18:45:00Z',
    leaveBy: '2026-06-10T18:15:00Z',
    etaS: 1200,
  });

  expect(screen.getByText('45 min late')).toBeVisible();
  expect(screen.getByText('2:45 PM Today')).toBeVisible();
  expect(screen.getByText('Leave by 2:15 PM')).toBeVisible();
});

it('shows the age of stale data instead of "On time"', async () => {
  await renderFlight({isStale: true, updatedAt: '2026-06-10T15:35:00Z'});

  expect(
    screen.getByText("Can't get flight updates. Updated 25 min ago."),
  ).toBeVisible();
  expect(screen.queryByText('On time')).toBeNull();
});

it.each([
  ['at a future leave-by time', '2026-06-10T17:30:00Z', '2026-06-10T17:30:00Z'],
  ['now after the leave-by time', '2026-06-10T15:55:00Z', undefined],
])(
  'plans the route to the airport %s',
  async (_, leaveBy, expectedDepartAt) => {
    const {navigations} = await renderFlight({leaveBy, etaS: 1200});

    await pressButton('Route to DCA');

    expect(navigations).toMatchObject([
      {
        name: 'RoutePlanner',
        params: {destination: FLIGHT.destination, departAt: expectedDepartAt},
      },
    ]);
  },
);

it('offers no route for a canceled flight', async () => {
  await renderFlight({status: 'canceled'});

  expect(screen.getByText('Canceled')).toBeVisible();
  expect(screen.queryByText('Route to DCA')).toBeNull();
});

it('removes a flight only after confirmation', async () => {
  const {api} = await renderFlight();

  await pressButton('Remove B6 12');
  expect(api.listRequests('DELETE /flights/flight-1')).toEqual([]);
  await pressButton('Remove');

  expect(api.listRequests('DELETE /flights/flight-1')).toHaveLength(1);
});

it('says that it is not connected without a provider', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /flights', {isConnected: false, flights: []});

  await renderScreen(phone, FlightsScreen);

  expect(screen.getByText('Flight tracking is not connected')).toBeVisible();
  expect(screen.queryByText('Add a flight')).toBeNull();
});

it('shows the paywall without Plus', async () => {
  const phone = new TestPhone({user: {features: []}, circle: null});
  phone.api.respond('GET /plans', PLAN_CATALOG);

  await renderScreen(phone, FlightsScreen);

  expect(screen.getByText(/^Follow a flight/)).toBeVisible();
  expect(phone.api.listRequests('GET /flights')).toEqual([]);
});
