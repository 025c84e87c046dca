import {MAYA_ID, START_TIME} from '@dev/testing/fixtures';
import {respondWithPlaces, SCHOOL} from '@dev/testing/placeFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {MapMember} from '@/api/generated';

import MapScreen from './MapScreen';

async function renderMayaAtSchool(fields?: Partial<MapMember>) {
  const phone = new TestPhone();
  const {lat, lng} = SCHOOL;
  respondWithPlaces(phone);
  phone.api.respond('GET /circle/map', {
    members: [
      {userId: MAYA_ID, status: 'away', lat, lng, at: START_TIME, ...fields},
    ],
  });
  const {navigations} = await renderScreen(phone, MapScreen);
  await screen.findByLabelText('Spot: School');
  return {phone, navigations};
}

it('names the Spot that a member is at', async () => {
  await renderMayaAtSchool();

  expect(screen.getByText('At School · now')).toBeOnTheScreen();
});

it.each([{status: 'driving'}, {status: 'stale'}, {accuracyM: 1000}] as const)(
  'names no Spot for a member with %j',
  async fields => {
    await renderMayaAtSchool(fields);

    expect(screen.queryByText(/At School/)).toBeNull();
  },
);

it('opens a Spot from its pin', async () => {
  const {navigations} = await renderMayaAtSchool();

  fireEvent.press(screen.getByLabelText('Spot: School'));
  await pressButton('Spot and alerts');

  expect(navigations).toMatchObject([
    {name: 'Spot', params: {placeId: SCHOOL.id}},
  ]);
});

it('removes the cached Spots after a downgrade', async () => {
  const {phone} = await renderMayaAtSchool();

  phone.api.respond('GET /me', {...phone.user, features: []});
  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'currentUser'},
  });
  await advanceTime(100);

  expect(screen.queryByLabelText('Spot: School')).toBeNull();
});
