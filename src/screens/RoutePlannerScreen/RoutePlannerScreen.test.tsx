import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createRoutingPhone,
  createTestPlan,
  LIBRARY,
} from '@dev/testing/routeFixtures';
import {advanceTime, type TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import RoutePlannerScreen from './RoutePlannerScreen';

function renderPlanner(phone: TestPhone, isEvacuation?: boolean) {
  return renderScreen(phone, RoutePlannerScreen, {
    destination: LIBRARY,
    isEvacuation,
  });
}

it('shows three cards with what each route offers', async () => {
  await renderPlanner(createRoutingPhone());

  const [fastest, safe, safest] = screen.getAllByRole('radio');
  expect(fastest).toHaveTextContent('Fastest · 5 min1.2 miSafety 5');
  expect(safe).toHaveTextContent(
    'Safe · 5 min1.2 mi · Same as FastestSafety 5',
  );
  expect(safest).toHaveTextContent(
    'Safest · 7 min1.2 mi · 34% less exposure to crimeSafety 8',
  );
});

it('says that there is no crime data instead of showing a score', async () => {
  const phone = createRoutingPhone();
  phone.api.respond('POST /routes', createTestPlan({safetyScore: null}));

  await renderPlanner(phone);

  expect(screen.getAllByText('No crime data')).toHaveLength(3);
});

it('shows the age of an unreachable closure feed', async () => {
  const phone = createRoutingPhone();
  const plan = createTestPlan();
  plan.sources.closures = {
    state: 'stale',
    updatedAt: '2026-06-10T15:35:00Z',
    isIncomplete: false,
  };
  phone.api.respond('POST /routes', plan);

  await renderPlanner(phone);

  expect(screen.getByText(/Road closures.*25 min ago/)).toBeVisible();
});

it('says that warnings on the route may be missing', async () => {
  const phone = createRoutingPhone();
  const plan = createTestPlan();
  plan.sources.alerts = {...plan.sources.alerts, isIncomplete: true};
  phone.api.respond('POST /routes', plan);

  await renderPlanner(phone);

  expect(
    screen.getByText('Some weather warnings may be missing.'),
  ).toBeVisible();
});

it('starts a trip on the selected route and opens Drive', async () => {
  const phone = createRoutingPhone();
  const {navigations} = await renderPlanner(phone);

  fireEvent.press(screen.getByText('Safest · 7 min'));
  await pressButton('Start');

  expect(phone.api.listRequests('POST /trips')[0]?.body).toMatchObject({
    kind: 'safest',
    destName: 'Library',
  });
  expect(navigations).toEqual([{name: 'Drive'}]);
});

it('keeps the routes and explains a failed start', async () => {
  const phone = createRoutingPhone();
  phone.api.dropResponse('POST /trips');
  await renderPlanner(phone);

  await pressButton('Start');

  expect(screen.getByText(/Can't reach Porchlight/)).toBeVisible();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it('shows a refusal without offering Start', async () => {
  const phone = createRoutingPhone();
  phone.api.refuse('POST /routes', 422, {
    code: 'no_map_data',
    message: 'No map data here',
  });

  await renderPlanner(phone);

  expect(screen.getByText('No map data here')).toBeVisible();
  expect(screen.queryByText('Start')).toBeNull();
});

it('offers one route that ignores crime for an evacuation', async () => {
  const phone = createRoutingPhone();

  await renderPlanner(phone, true);

  expect(phone.api.listRequests('POST /routes')[0]?.body).toMatchObject({
    ignoresCrime: true,
  });
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('sends no position while paused until the user agrees', async () => {
  const phone = createRoutingPhone();
  phone.api.respond('GET /me', {...phone.user, paused: true});
  await renderPlanner(phone);
  expect(phone.api.listRequests('POST /routes')).toEqual([]);

  await pressButton('Use my location for this trip');

  expect(phone.api.listRequests('POST /routes')).toHaveLength(1);
});

it('asks a paused user before a trip from a chosen starting point', async () => {
  const phone = createRoutingPhone();
  phone.api.respond('GET /me', {...phone.user, paused: true});
  await renderScreen(phone, RoutePlannerScreen, {
    destination: LIBRARY,
    origin: {name: 'Work', lat: 38.95, lng: -77.05},
  });
  await pressButton('Start');
  expect(phone.api.listRequests('POST /trips')).toEqual([]);

  await pressButton('Use my location for this trip');

  expect(phone.api.listRequests('POST /trips')).toHaveLength(1);
});

it('plans from a chosen starting point when the phone has no position', async () => {
  const phone = createRoutingPhone();
  phone.services.geolocation.setPosition(null);
  await renderPlanner(phone);

  await pressButton('Choose a starting point');
  await answerPlacePicker(phone, {name: 'School', lat: 38.91, lng: -77.02});
  await advanceTime();

  expect(phone.api.listRequests('POST /routes')[0]?.body).toMatchObject({
    originLat: 38.91,
    originLng: -77.02,
  });
});

it('plans from the origin that it was opened with', async () => {
  const phone = createRoutingPhone();

  await renderScreen(phone, RoutePlannerScreen, {
    destination: LIBRARY,
    origin: {name: 'Work', lat: 38.95, lng: -77.05},
  });

  expect(phone.api.listRequests('POST /routes')[0]?.body).toMatchObject({
    originLat: 38.95,
    originLng: -77.05,
  });
});

it.each([
  ['with a linked car', {name: 'Family SUV', isStale: false}, 1],
  ['only with a linked car', undefined, 0],
])('offers to send the destination %s', async (_, car, expectedCount) => {
  const phone = createRoutingPhone();
  phone.api.respond('GET /car', {isConnected: true, car});

  await renderPlanner(phone);

  expect(
    screen.queryAllByRole('button', {name: 'Send to your car'}),
  ).toHaveLength(expectedCount);
});
