import {pickDateTime} from '@dev/testing/calendarFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import AddFlightScreen from './AddFlightScreen';

async function renderWithNumber(number: string) {
  const phone = new TestPhone();
  phone.api.respond('POST /flights');
  await renderScreen(phone, AddFlightScreen);
  fireEvent.changeText(screen.getByLabelText('Flight number'), number);
  return phone.api;
}

it.each(['ua 123', 'UA0123', 'B6 12', '9W7'])('accepts "%s"', async number => {
  await renderWithNumber(number);

  await pressButton('Track this flight');

  expect(screen.getByText('Previous screen')).toBeVisible();
});

it('sends the local date when UTC is already on the next day', async () => {
  const api = await renderWithNumber('UA123');
  await pickDateTime(/^Departure date/, '2026-06-12T23:30');

  await pressButton('Track this flight');

  expect(api.listRequests('POST /flights')).toMatchObject([
    {body: {number: 'UA123', date: '2026-06-12'}},
  ]);
});

it('explains the format of a number without an airline code', async () => {
  const api = await renderWithNumber('123');

  await pressButton('Track this flight');

  expect(screen.getByRole('alert')).toHaveTextContent(/two-character code/);
  expect(api.listRequests('POST /flights')).toEqual([]);
});

it('reports an unknown flight beside the number that was typed', async () => {
  const api = await renderWithNumber('UA999');
  api.refuse('POST /flights', 404, {
    message: "We couldn't find that flight.",
    field: 'number',
  });

  await pressButton('Track this flight');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "We couldn't find that flight.",
  );
  expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('UA999');
});
