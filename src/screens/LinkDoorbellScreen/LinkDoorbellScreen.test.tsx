import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import LinkDoorbellScreen from '.';

it('shows a refused pairing code beside its field', async () => {
  const phone = new TestPhone();
  phone.api.refuse('POST /doorbell', 404, {
    message: 'No doorbell has that code.',
    field: 'pairingCode',
  });
  await renderScreen(phone, LinkDoorbellScreen);

  fireEvent.changeText(screen.getByLabelText('Pairing code'), 'WRONG');
  fireEvent.press(screen.getByText('Link doorbell'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'No doorbell has that code.',
  );
});

it('asks for Home before the pairing code', async () => {
  const phone = new TestPhone({user: {homeLat: null, homeLng: null}});

  await renderScreen(phone, LinkDoorbellScreen);

  expect(screen.getByText('Set Home')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pairing code')).toBeNull();
});
