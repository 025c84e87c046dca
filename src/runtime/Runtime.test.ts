import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import {startRuntime} from './Runtime';

let phone;

beforeEach(async () => {
  phone = new TestPhone();
  await phone.start();
  await advanceTime(10_000);
});

it('works from the cache after a restart without a network', async () => {
  await phone.setOnline(false);
  await phone.restart();
  await advanceTime(60_000);

  await phone.restart();

  expect(phone.session.queryClient.getQueryData(['circle'])).toMatchObject({
    name: 'Rivera family',
  });
});

it('waits for a locked keychain instead of signing out', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  phone.runtime.stopSession();
  phone.services.storage.isLocked = true;
  const runtimePromise = startRuntime(phone.services);
  await advanceTime(1000);

  phone.services.storage.isLocked = false;
  await advanceTime(1000);

  expect((await runtimePromise).getSession()?.userId).toBe(phone.user.id);
});

it('leaves nothing on the phone after a sign-out', async () => {
  await phone.runtime.signOut();
  await advanceTime(10_000);

  expect(phone.services.storage.getAllKeys()).toEqual([]);
  expect(phone.services.tokenStore.token).toBeNull();
});

it('deletes the cache when the server revokes the session', async () => {
  phone.services.socket.disconnect(4401);
  await advanceTime(10_000);

  expect(phone.services.storage.getAllKeys().join()).not.toContain(
    'queryCache',
  );
});
