import {respondWithPlaces, SCHOOL} from '@dev/testing/placeFixtures';
import {PLAN_CATALOG} from '@dev/testing/planCatalog';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SpotsScreen from '.';

it('opens the pressed Spot', async () => {
  const phone = new TestPhone();
  respondWithPlaces(phone);
  const {navigations} = await renderScreen(phone, SpotsScreen);

  fireEvent.press(await screen.findByText('School'));

  expect(navigations).toMatchObject([
    {name: 'Spot', params: {placeId: SCHOOL.id}},
  ]);
});

it('lists a Spot as soon as a member shares it', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /places', {places: []});
  await renderScreen(phone, SpotsScreen);
  await screen.findByText('No Spots yet');

  respondWithPlaces(phone);
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'places'},
  });

  expect(await screen.findByText('School')).toBeOnTheScreen();
});

it('shows the paywall to a free user', async () => {
  const phone = new TestPhone({user: {features: []}});
  phone.api.respond('GET /plans', PLAN_CATALOG);

  await renderScreen(phone, SpotsScreen);

  expect(screen.getAllByText(/Saved Spots/)).not.toHaveLength(0);
  expect(phone.api.listRequests('GET /places')).toEqual([]);
});
