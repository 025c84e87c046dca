import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

const HOUR_MS = 60 * 60_000;

async function startPhone() {
  const phone = new TestPhone();
  phone.api.respond('POST /auth/refresh', {token: 'renewed-token'});
  await phone.start();
  return phone;
}

async function restartAfter(phone: TestPhone, durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await phone.restart();
}

it('keeps a token that is under 6 hours old', async () => {
  const phone = await startPhone();

  await restartAfter(phone, 5 * HOUR_MS);

  expect(await phone.services.tokenStore.readToken()).toBe('test-token');
});

it('stores a renewed token after 6 hours', async () => {
  const phone = await startPhone();

  await restartAfter(phone, 6 * HOUR_MS);

  expect(await phone.services.tokenStore.readToken()).toBe('renewed-token');
});

it('stays signed in when the renewal fails', async () => {
  const phone = await startPhone();
  phone.api.dropResponse('POST /auth/refresh');

  await restartAfter(phone, 6 * HOUR_MS);

  expect(phone.session.getToken()).toBe('test-token');
});

it('discards a renewed token that arrives after sign-out', async () => {
  const phone = await startPhone();
  phone.api.respond(
    'POST /auth/refresh',
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve({token: 'late-token'}), 1000),
      ),
  );
  await restartAfter(phone, 6 * HOUR_MS);

  await phone.runtime?.signOut();
  await advanceTime(1000);

  expect(await phone.services.tokenStore.readToken()).toBeNull();
});

it("sends the phone's time zone when the profile has another", async () => {
  const phone = new TestPhone({user: {timeZone: 'Europe/Vaduz'}});
  phone.api.respond('PATCH /me', {...phone.user, timeZone: 'America/New_York'});

  await phone.start();

  expect(phone.api.listRequests('PATCH /me')).toMatchObject([
    {body: {timeZone: 'America/New_York'}},
  ]);
});
