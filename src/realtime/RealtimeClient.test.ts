import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import {getCurrentUser} from '@/api/currentUser';

let phone;

beforeEach(async () => {
  phone = new TestPhone();
  await phone.start();
});

it('reconnects after the server closes the socket', async () => {
  phone.services.socket.disconnect();
  await advanceTime(1000);

  expect(phone.services.socket.connectionCount).toBe(2);
});

it('keeps a socket whose heartbeats are answered', async () => {
  await advanceTime(120_000);

  expect(phone.services.socket.connectionCount).toBe(1);
});

it('replaces a socket whose heartbeat is not answered', async () => {
  phone.services.socket.isResponsive = false;
  await advanceTime(36_000);

  expect(phone.services.socket.connectionCount).toBe(2);
});

it('refetches what changed while it was disconnected', async () => {
  phone.services.socket.disconnect();
  phone.api.respond('GET /me', {...phone.user, displayName: 'Dee'});
  await advanceTime(1000);

  expect(getCurrentUser(phone.session).displayName).toBe('Dee');
});

it('refetches a resource that the server reports as changed', async () => {
  phone.api.respond('GET /me', {...phone.user, displayName: 'Dee'});

  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'currentUser'},
  });

  expect(getCurrentUser(phone.session).displayName).toBe('Dee');
});

it('ends the session on close code 4401', async () => {
  phone.services.socket.disconnect(4401);

  expect(phone.runtime.getSession()).toBeNull();
});
