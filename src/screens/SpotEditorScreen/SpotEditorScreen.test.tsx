import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {WORK} from '@dev/testing/placeFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SpotEditorScreen from '.';

const PARK = {name: 'Stead Park', lat: 38.91, lng: -77.04};

it('saves a shared Spot at the picked position', async () => {
  const phone = new TestPhone();
  phone.api.respond('PUT /places/{id}', {places: []});
  await renderScreen(phone, SpotEditorScreen, {});

  fireEvent.changeText(screen.getByLabelText('Name'), 'Practice');
  fireEvent.press(screen.getByText('Share with your circle'));
  fireEvent.press(screen.getByText('Search or drop a pin'));
  await answerPlacePicker(phone, PARK);
  fireEvent.press(screen.getByText('250 ft'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Previous screen');
  expect(phone.api.listRequests('PUT /places/{id}')).toMatchObject([
    {
      body: {
        name: 'Practice',
        lat: 38.91,
        lng: -77.04,
        radiusM: 75,
        isShared: true,
      },
    },
  ]);
});

it('asks for a name and a location', async () => {
  await renderScreen(new TestPhone(), SpotEditorScreen, {});

  fireEvent.press(screen.getByText('Save'));

  expect(
    await screen.findByText('Choose where this Spot is.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
});

it('keeps the other fields when a Spot is renamed', async () => {
  const phone = new TestPhone();
  phone.api.respond('PUT /places/{id}', {places: []});
  await renderScreen(phone, SpotEditorScreen, {place: WORK});

  fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Previous screen');
  expect(phone.api.listRequests(`PUT /places/${WORK.id}`)).toMatchObject([
    {
      body: {
        name: 'Office',
        lat: 38.88,
        lng: -77.01,
        radiusM: 150,
        isShared: false,
      },
    },
  ]);
});

it('keeps the input when the server refuses', async () => {
  const phone = new TestPhone();
  phone.api.refuse('PUT /places/{id}', 409, {message: 'Delete one first.'});
  await renderScreen(phone, SpotEditorScreen, {position: PARK});

  fireEvent.changeText(screen.getByLabelText('Name'), 'Practice');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Delete one first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Practice');
});

it('offers no sharing without a circle', async () => {
  await renderScreen(new TestPhone({circle: null}), SpotEditorScreen, {});

  expect(screen.queryByText('Share with your circle')).toBeNull();
});
