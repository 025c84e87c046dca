import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SignInScreen from '.';

async function submitCredentials(phone: TestPhone, email: string) {
  await renderScreen(phone, SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  await advanceTime();
}

it('stores the token in the keychain', async () => {
  const phone = new TestPhone({isSignedIn: false});
  phone.api.respond('POST /auth/login', {token: 'new-token', user: phone.user});

  await submitCredentials(phone, 'dana@example.com');

  expect(await phone.services.tokenStore.readToken()).toBe('new-token');
});

it('rejects a malformed email without a request', async () => {
  const phone = new TestPhone({isSignedIn: false});

  await submitCredentials(phone, 'dana@example');

  expect(screen.getByText(/^Enter an email address/)).toBeVisible();
  expect(phone.api.requests).toEqual([]);
});

it("shows the server's refusal and keeps the input", async () => {
  const phone = new TestPhone({isSignedIn: false});
  phone.api.refuse('POST /auth/login', 429, {message: 'Too many tries.'});

  await submitCredentials(phone, 'dana@example.com');

  expect(await screen.findByText('Too many tries.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});
