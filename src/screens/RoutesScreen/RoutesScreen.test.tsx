import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createRoutingPhone,
  createTestTrip,
  LIBRARY,
  startTestTrip,
} from '@dev/testing/routeFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {endTrip} from '@/background/trip/tripActions';

import RoutesScreen from './RoutesScreen';

it('opens the planner for a searched destination', async () => {
  const phone = createRoutingPhone();
  const {navigations} = await renderScreen(phone, RoutesScreen);

  fireEvent.press(screen.getByText('Where to?'));
  await answerPlacePicker(phone, LIBRARY);

  expect(navigations.at(-1)).toMatchObject({
    name: 'RoutePlanner',
    params: {destination: LIBRARY},
  });
});

it('navigates a trip from another phone only after Resume', async () => {
  const phone = createRoutingPhone();
  phone.api.respond('GET /trips/active', {trip: createTestTrip()});
  await renderScreen(phone, RoutesScreen);
  expect(phone.services.speech.utterances).toEqual([]);

  fireEvent.press(screen.getByText('Resume'));
  await advanceTime(1000);

  expect(phone.services.speech.utterances).toEqual([
    'Head north on Main Street',
  ]);
});

it('does not offer a trip whose end has not reached the server', async () => {
  const phone = await startTestTrip();
  phone.api.respond('GET /trips/active', {trip: createTestTrip()});
  phone.api.dropResponse('POST /trips/{id}/end');
  endTrip(phone.session);

  await renderScreen(phone, RoutesScreen);

  expect(screen.queryByText('Resume')).toBeNull();
});
