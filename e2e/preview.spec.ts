import {expect, test} from './support/fixtures';

test('a restart keeps the session and the offline switch', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'));
  await phone.setOnline(false);

  await phone.restart();

  await expect(phone.page.getByRole('tab', {name: 'Safety'})).toBeVisible();
  expect(await phone.simulate(({network}) => network.isOnline)).toBe(false);
});
