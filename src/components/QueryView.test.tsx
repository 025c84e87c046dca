import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {useCircle} from '@/hooks/useCircle';

import QueryView from './QueryView';
import Text from './Text';

function CircleName() {
  return (
    <QueryView query={useCircle()}>
      {circle => <Text>{circle.name}</Text>}
    </QueryView>
  );
}

it('loads the data again after an error', async () => {
  const phone = new TestPhone();
  phone.api.refuse('GET /circle', 500);
  await renderScreen(phone, CircleName);

  phone.api.respond('GET /circle', {name: 'Okafors', members: []});
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Okafors')).toBeOnTheScreen();
});

it('shows cached data with its age while offline', async () => {
  const phone = new TestPhone();
  await renderScreen(phone, CircleName);

  await phone.setOnline(false);
  await advanceTime(5 * 60_000);

  expect(screen.getByText('Rivera family')).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. Updated 5 min ago."),
  ).toBeOnTheScreen();
});
