import {respondWithPlaces, SCHOOL, WORK} from '@dev/testing/placeFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {Place} from '@/api/generated';

import SpotScreen from '.';

async function renderSpot(place: Place) {
  const phone = new TestPhone();
  respondWithPlaces(phone);
  await renderScreen(phone, SpotScreen, {placeId: place.id});
  await screen.findByText('Someone leaves');
  return phone;
}

it("offers no change to another member's Spot", async () => {
  await renderSpot(SCHOOL);

  expect(screen.getByText('Shared by Maya')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Edit|Delete) Spot$/)).toBeNull();
});

it('switches off departures for this Spot', async () => {
  const phone = await renderSpot(SCHOOL);

  fireEvent.press(screen.getByText('Someone leaves'));
  await advanceTime();

  expect(phone.api.listRequests('PUT /alert-settings')).toMatchObject([
    {body: {topic: {kind: 'departure', targetId: SCHOOL.id}, enabled: false}},
  ]);
});

it('deletes an own Spot after a confirmation', async () => {
  const phone = await renderSpot(WORK);
  phone.api.respond('DELETE /places/{id}');

  fireEvent.press(screen.getByLabelText('Delete Spot'));
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(phone.api.listRequests(`DELETE /places/${WORK.id}`)).toHaveLength(1);
});

it('stops showing a Spot that its owner made private', async () => {
  const phone = await renderSpot(SCHOOL);

  phone.api.respond('GET /places', {places: [WORK]});
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'places'},
  });

  expect(
    await screen.findByText("This Spot isn't available"),
  ).toBeOnTheScreen();
});
