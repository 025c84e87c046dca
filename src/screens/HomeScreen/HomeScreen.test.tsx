import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import HomeScreen from '.';

it('saves the picked place as Home', async () => {
  const phone = new TestPhone({user: {homeLat: null, homeLng: null}});
  phone.api.respond('PATCH /me', {
    ...phone.user,
    homeLat: 38.91,
    homeLng: -77.04,
  });
  await renderScreen(phone, HomeScreen);
  fireEvent.press(screen.getByText('Set Home'));
  await advanceTime();

  await answerPlacePicker(phone, {
    name: '1625 P St NW',
    lat: 38.91,
    lng: -77.04,
  });

  expect(phone.api.listRequests('PATCH /me')).toMatchObject([
    {body: {homeLat: 38.91, homeLng: -77.04}},
  ]);
});

it('restores the radius when saving it fails', async () => {
  const phone = new TestPhone();
  phone.api.dropResponse('PATCH /me');
  await renderScreen(phone, HomeScreen);

  fireEvent.press(screen.getByText('250 ft'));

  expect(await screen.findByText(/^Can't reach Porchlight/)).toBeOnTheScreen();
  await advanceTime();
  expect(screen.getByRole('radio', {name: '490 ft'})).toBeChecked();
});
