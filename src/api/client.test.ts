import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

let phone;

beforeEach(async () => {
  phone = new TestPhone();
  await phone.start();
});

it('encodes path parameters', async () => {
  phone.api.respond('DELETE /circle/members/{userId}');

  await phone.session.api.delete('/circle/members/{userId}', {
    path: {userId: 'a/b'},
  });

  expect(phone.api.listRequests('DELETE /circle/members/{id}')).toMatchObject([
    {route: 'DELETE /circle/members/a%2Fb'},
  ]);
});

it('sends the token as a Bearer header', () => {
  expect(phone.api.listRequests('GET /me')[0].authorization).toBe(
    'Bearer test-token',
  );
});

it('tries a GET three times when no response arrives', async () => {
  phone.api.dropResponse('GET /healthz');

  const result = phone.session.api.get('/healthz').catch(error => error.code);
  await advanceTime(3000);

  expect(await result).toBe('unreachable');
  expect(phone.api.listRequests('GET /healthz')).toHaveLength(3);
});

it('does not repeat a POST', async () => {
  phone.api.dropResponse('POST /circle');

  phone.session.api.post('/circle', {body: {name: 'A'}}).catch(() => {});
  await advanceTime(3000);

  expect(phone.api.listRequests('POST /circle')).toHaveLength(1);
});
