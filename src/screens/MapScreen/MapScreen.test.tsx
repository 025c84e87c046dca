import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {HOME, LEO_ID, MAYA_ID, START_TIME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen, within} from '@testing-library/react-native';

import type {MapMember} from '@/api/generated';
import type {MapViewProps, MarkerProps} from '@/services/map';

import MapScreen from './MapScreen';

const MAYA: MapMember = {
  userId: MAYA_ID,
  status: 'driving',
  lat: 38.92,
  lng: -77.05,
  at: START_TIME,
  speedMps: 15.2,
  battery: 64,
  address: '1625 P St NW',
  score: 4,
};
const LEO: MapMember = {
  userId: LEO_ID,
  status: 'home',
  ...HOME,
  at: START_TIME,
};

async function renderMap(members: MapMember[], phone = new TestPhone()) {
  phone.api.respond('GET /circle/map', {members});
  return {phone, ...(await renderScreen(phone, MapScreen))};
}

const getCard = (userId: string) => screen.getByTestId(`memberCard-${userId}`);

function listPinLabels(): string[] {
  return screen
    .queryAllByTestId('marker')
    .map(marker => marker.props.accessibilityLabel)
    .filter(label => label !== 'Your Home')
    .sort();
}

describe('members', () => {
  it('show a tornado warning in place of their score', async () => {
    const phone = new TestPhone();
    const features = [createTornadoWarning({memberIdsInPath: [MAYA_ID]})];
    phone.api.respond('GET /storms', createStormReport({features}));

    await renderMap([MAYA], phone);

    expect(getCard(MAYA_ID)).toHaveTextContent(/In the path/);
    expect(getCard(MAYA_ID)).not.toHaveTextContent(/Worry/);
  });

  it('have a pin with their status', async () => {
    await renderMap([MAYA, LEO]);

    expect(listPinLabels()).toEqual([
      'Leo, Home · now',
      'Maya, Driving · 34 mph · now',
    ]);
  });

  it('have a score, or a note that there is no crime data', async () => {
    await renderMap([MAYA, LEO]);

    expect(getCard(MAYA_ID)).toHaveTextContent(/Worry 4/);
    expect(getCard(LEO_ID)).toHaveTextContent(/No crime data/);
  });

  it('have a card but no pin when paused or not sharing', async () => {
    await renderMap([{userId: MAYA_ID, status: 'paused'}]);

    expect(listPinLabels()).toEqual([]);
    expect(getCard(MAYA_ID)).toHaveTextContent(/Paused/);
    expect(getCard(LEO_ID)).toHaveTextContent(/Not sharing with you/);
  });

  it('become stale after 15 min without a ping', async () => {
    await renderMap([{...LEO, at: '2026-06-10T15:45:00Z'}]);

    await advanceTime(60_000);

    expect(listPinLabels()).toEqual(['Leo, Last seen 16 min ago']);
  });

  it('are stale and have no score while offline', async () => {
    const {phone} = await renderMap([MAYA]);

    await phone.setOnline(false);

    expect(listPinLabels()).toEqual(['Maya, Last seen just now']);
    expect(getCard(MAYA_ID)).not.toHaveTextContent(/Worry/);
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('render only their own pin when they move', async () => {
    const phone = new TestPhone();
    const {MapView, Marker} = phone.services.map;
    let renderedLabels: string[] = [];
    phone.services.map = {
      ...phone.services.map,
      MapView(props: MapViewProps) {
        renderedLabels.push(props.accessibilityLabel);
        return <MapView {...props} />;
      },
      Marker(props: MarkerProps) {
        renderedLabels.push(props.accessibilityLabel);
        return <Marker {...props} />;
      },
    };
    await renderMap([MAYA, LEO], phone);
    renderedLabels = [];

    await phone.receiveFrame({
      type: 'ping:update',
      data: {...MAYA, lat: 38.93},
    });

    expect(renderedLabels).toEqual(['Maya, Driving · 34 mph · now']);
  });
});

describe('clusters', () => {
  it('form when the map is zoomed out', async () => {
    await renderMap([MAYA, LEO]);

    fireEvent(screen.getByTestId('map'), 'viewportChange', {
      center: HOME,
      zoom: 9,
      bounds: {south: 38, west: -78, north: 40, east: -76},
    });

    expect(listPinLabels()).toEqual(['Maya and Leo']);
  });

  it('list their people when no zoom separates them', async () => {
    await renderMap([{...MAYA, ...HOME}, LEO]);

    fireEvent.press(screen.getByLabelText('Maya and Leo'));

    expect(screen.getByLabelText('People here')).toHaveTextContent(/Maya.*Leo/);
  });
});

describe('member sheet', () => {
  it('shows the address, last update, speed and battery', async () => {
    await renderMap([MAYA]);

    fireEvent.press(getCard(MAYA_ID));

    const sheet = within(screen.getByLabelText('Maya'));
    for (const text of ['1625 P St NW', 'just now', '34 mph', '64%']) {
      expect(sheet.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [
      'Route to them',
      'RoutePlanner',
      {destination: {name: 'Maya', lat: 38.92, lng: -77.05}},
    ],
    ['Chat', 'Thread', {userId: MAYA_ID}],
  ])('"%s" opens %s', async (label, name, params) => {
    const {navigations} = await renderMap([MAYA]);
    fireEvent.press(getCard(MAYA_ID));

    fireEvent.press(screen.getByRole('button', {name: label}));

    expect(navigations).toMatchObject([{name, params}]);
  });

  it('drops the position when the member stops sharing', async () => {
    const {phone} = await renderMap([MAYA]);
    fireEvent.press(getCard(MAYA_ID));

    phone.api.respond('GET /circle/map', {members: []});
    await phone.receiveFrame({type: 'resync'});

    expect(listPinLabels()).toEqual([]);
    expect(screen.queryByText('1625 P St NW')).toBeNull();
  });
});

it.each([
  ['a circle', {circle: null}, 'Create or join a circle', 'Circle'],
  ['a Family plan', {user: {features: []}}, 'See your family here', 'Plan'],
])('prompts a user without %s', async (_, options, prompt, name) => {
  const {navigations} = await renderMap([], new TestPhone(options));

  fireEvent.press(screen.getByText(prompt));

  expect(navigations).toMatchObject([{name}]);
});

it('does not call members hidden when the map fails to load', async () => {
  const phone = new TestPhone();
  phone.api.refuse('GET /circle/map', 500);

  await renderScreen(phone, MapScreen);

  expect(screen.getByText("Can't load your circle")).toBeOnTheScreen();
  expect(getCard(MAYA_ID)).toHaveTextContent(/Location not loaded/);
});

it('marks the own pin as paused at once, also offline', async () => {
  const phone = new TestPhone();
  phone.services.geolocation.position = HOME;
  await renderMap([], phone);
  await phone.setOnline(false);

  fireEvent.press(screen.getByRole('button', {name: 'Pause sharing'}));

  expect(listPinLabels()).toEqual(['You, Paused']);
});

it('offers the location permission when it is missing', async () => {
  const phone = new TestPhone();
  phone.services.permissions.statuses.location = 'denied';
  await renderMap([], phone);

  fireEvent.press(screen.getByText('Allow'));
  await advanceTime();

  expect(phone.services.permissions.requestedNames).toEqual(['location']);
  expect(screen.queryByText(/Location is off/)).toBeNull();
});

it('explains pings that are refused because the clock is ahead', async () => {
  const phone = new TestPhone();
  phone.services.geolocation.position = HOME;
  phone.api.respond('POST /pings', {rejected: [{index: 0, code: 'in_future'}]});

  await renderMap([], phone);

  expect(screen.getByText(/clock is ahead/)).toBeOnTheScreen();
});

it('opens the Worry Score of a long-pressed point', async () => {
  const {navigations} = await renderMap([]);

  fireEvent(screen.getByTestId('map'), 'longPress', HOME);

  expect(navigations).toMatchObject([
    {name: 'WorryScore', params: {point: HOME}},
  ]);
});

it('pins a searched place and offers a route to it', async () => {
  const {phone, navigations} = await renderMap([]);
  const destination = {name: 'Stead Park', lat: 38.91, lng: -77.04};
  fireEvent.press(screen.getByText('Search a place'));
  await answerPlacePicker(phone, destination);

  fireEvent.press(screen.getByRole('button', {name: 'Route there'}));

  expect(listPinLabels()).toEqual(['Stead Park']);
  expect(navigations.at(-1)).toMatchObject({params: {destination}});
});
