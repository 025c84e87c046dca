import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {createUnreachableError} from '@/api/ApiError';
import {startHike} from '@/background/hikes/hikeActions';

import SettingsScreen from '.';

async function signOut() {
  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(screen.getByText('Yes, sign out'));
  await advanceTime();
}

it('revokes the session on sign-out', async () => {
  const phone = new TestPhone();
  phone.api.respond('POST /auth/logout');
  await renderScreen(phone, SettingsScreen);

  await signOut();

  expect(phone.api.listRequests('POST /auth/logout')).toMatchObject([
    {authorization: 'Bearer test-token'},
  ]);
});

it('signs out while offline', async () => {
  const phone = new TestPhone();
  await renderScreen(phone, SettingsScreen);
  await phone.setOnline(false);

  await signOut();

  expect(await phone.services.tokenStore.readToken()).toBeNull();
});

it('warns of unsent items before signing out', async () => {
  const phone = new TestPhone();
  await renderScreen(phone, SettingsScreen);
  const queue = phone.session.outbox.getQueue({
    name: 'test',
    send: () => Promise.reject(createUnreachableError()),
  });
  queue.enqueue('first');
  queue.enqueue('second');

  fireEvent.press(screen.getByText('Sign out'));

  expect(screen.getByText(/This deletes 2 unsent items/)).toBeVisible();
});

it('warns that signing out deletes a hike in progress', async () => {
  const phone = new TestPhone();
  await renderScreen(phone, SettingsScreen);
  startHike(phone.session, '', null);

  fireEvent.press(screen.getByText('Sign out'));

  expect(screen.getByText(/deletes the hike/)).toBeOnTheScreen();
});
