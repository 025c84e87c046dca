import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import ProfileScreen from '.';

it('keeps the typed name when saving fails', async () => {
  const phone = new TestPhone();
  phone.api.dropResponse('PATCH /me');
  await renderScreen(phone, ProfileScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Mom');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/^Can't reach Porchlight/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mom');
});

it('shows a refused photo and deletes its local copy', async () => {
  const phone = new TestPhone();
  phone.api.refuse('PUT /me/avatar', 413, {
    message: 'That photo is too large.',
  });
  await renderScreen(phone, ProfileScreen);

  fireEvent.press(screen.getByText('Add a photo'));
  fireEvent.press(screen.getByText('Choose from library'));

  expect(await screen.findByText('That photo is too large.')).toBeVisible();
  expect(phone.services.photos.copyUris.size).toBe(0);
});

it('cleans up a phone number pasted from Contacts', async () => {
  await renderScreen(new TestPhone(), ProfileScreen);
  const field = screen.getByLabelText('Phone (optional)');

  fireEvent.changeText(field, '\u202d(202)\u00a0555\u20110142\u202c');

  expect(field).toHaveDisplayValue('(202) 555-0142');
});
