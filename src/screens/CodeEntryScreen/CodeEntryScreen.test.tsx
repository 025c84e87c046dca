import {START_TIME} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {UnconfirmedAccount} from '@/api/generated';

import CodeEntryScreen from '.';

const ACCOUNT: UnconfirmedAccount = {
  displayName: 'Dana',
  createdAt: START_TIME,
  recipientNames: ['Leo', 'Maya'],
};

async function submitCode(unconfirmedAccount?: UnconfirmedAccount) {
  const phone = new TestPhone({isSignedIn: false});
  phone.api.respond('POST /auth/code/check', {unconfirmedAccount});
  phone.api.respond('POST /auth/code/verify', {
    token: 'new-token',
    user: phone.user,
  });
  await renderScreen(phone, CodeEntryScreen, {
    email: 'dana@example.com',
    isPasswordReset: false,
  });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await pressButton('Sign in');
  return phone;
}

it('signs in to a confirmed account without a question', async () => {
  const phone = await submitCode();

  expect(await phone.services.tokenStore.readToken()).toBe('new-token');
});

it("names an unconfirmed account's recipients before it starts a session", async () => {
  const phone = await submitCode(ACCOUNT);

  expect(screen.getByText('Leo and Maya')).toBeVisible();
  expect(await phone.services.tokenStore.readToken()).toBeNull();
});

it('requires a new password to keep an unconfirmed account', async () => {
  const phone = await submitCode(ACCOUNT);

  await pressButton('I created it');

  expect(screen.getByText(/^Use a password of 8/)).toBeVisible();
  expect(await phone.services.tokenStore.readToken()).toBeNull();
});

it('reports a code that expired during the question', async () => {
  const phone = await submitCode(ACCOUNT);
  phone.api.refuse('POST /auth/code/verify', 401, {
    message: 'That code has expired.',
    field: 'code',
  });

  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await pressButton('I created it');

  expect(await screen.findByText('That code has expired.')).toBeVisible();
});
