import {respondWithPlaces} from '@dev/testing/placeFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {placeRequestAtom} from '@/atoms/placePicker';

import PlacePickerScreen from './PlacePickerScreen';

const POSITION = {lat: 38.92, lng: -77.04};
const PARK = {name: 'Stead Park', lat: 38.91, lng: -77.04};

function createPhone(options?: ConstructorParameters<typeof TestPhone>[0]) {
  const phone = new TestPhone(options);
  phone.services.geolocation.setPosition(POSITION);
  phone.api.respond('GET /places/search', {
    results: [{...PARK, kind: 'place', detail: 'Park'}],
    hasMapData: true,
  });
  phone.api.respond('GET /places/reverse', {name: '1625 P St NW'});
  return phone;
}

async function openPicker(phone = createPhone()) {
  if (!phone.runtime) {
    await phone.start();
  }
  const selection = new Promise(resolve =>
    phone.session.store.set(placeRequestAtom, {resolve}),
  );
  await renderScreen(phone, PlacePickerScreen, {title: 'Where to?'});
  return {selection};
}

async function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(50);
}

it('returns the pressed search result and closes', async () => {
  const {selection} = await openPicker();

  await typeText('stead');
  fireEvent.press(await screen.findByText('Stead Park'));

  expect(await selection).toEqual({...PARK, address: 'Park'});
  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('sends one search, near the user, for rapid typing', async () => {
  const phone = createPhone();
  await openPicker(phone);

  await typeText('st');
  await typeText('stead ');
  await screen.findByText('0.7 mi');

  expect(phone.api.listRequests('GET /places/search')).toMatchObject([
    {query: {q: 'stead', ...POSITION}},
  ]);
});

it('searches near Home while paused', async () => {
  const phone = createPhone({user: {paused: true}});
  await openPicker(phone);

  await typeText('stead');
  await screen.findByText('Stead Park');

  expect(phone.api.listRequests('GET /places/search')).toMatchObject([
    {query: {lat: 38.9, lng: -77.03}},
  ]);
});

it('offers a recent place after a restart', async () => {
  const phone = createPhone();
  await openPicker(phone);
  await typeText('stead');
  fireEvent.press(await screen.findByText('Stead Park'));
  screen.unmount();

  await phone.restart();
  await openPicker(phone);

  expect(screen.getByText('Stead Park')).toBeOnTheScreen();
});

it('returns null when the user goes back', async () => {
  const {selection} = await openPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await selection).toBeNull();
});

it('names the current location by its address', async () => {
  const {selection} = await openPicker();

  fireEvent.press(screen.getByText('Current location'));
  await advanceTime();

  expect(await selection).toEqual({name: '1625 P St NW', ...POSITION});
});

it('returns the position of a moved pin while offline', async () => {
  const phone = createPhone();
  const {selection} = await openPicker(phone);
  await phone.setOnline(false);
  fireEvent.press(screen.getByText('Choose on the map'));

  fireEvent(screen.getByTestId('map'), 'viewportChange', {
    center: {lat: 39, lng: -77},
    zoom: 16,
  });
  fireEvent.press(screen.getByRole('button', {name: 'Use this spot'}));

  expect(await selection).toEqual({name: 'Dropped pin', lat: 39, lng: -77});
});

it.each([
  [true, 'No places found'],
  [false, "Search isn't set up yet"],
])(
  'explains no results when hasMapData is %s',
  async (hasMapData, expected) => {
    const phone = createPhone();
    phone.api.respond('GET /places/search', {results: [], hasMapData});
    await openPicker(phone);

    await typeText('xylophone');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('narrows the Spots to the typed text', async () => {
  const phone = createPhone();
  respondWithPlaces(phone);
  const {selection} = await openPicker(phone);
  await screen.findByText('School');

  await typeText('wor');
  await screen.findByText('Stead Park');

  expect(screen.queryByText('School')).toBeNull();
  fireEvent.press(screen.getByText('Work'));
  expect(await selection).toEqual({name: 'Work', lat: 38.88, lng: -77.01});
});
