import {expect, test} from './support/fixtures';

test('a Spot saved in the app alerts the parent when the teen arrives', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.setGrant(parent, true);
  await teen.sendPing(server.landmarks.downtown);
  const phone = await openPhone(parent, {position: server.landmarks.home});
  await phone.openLink('porchlight://spots');
  await expect(phone.page.getByText('No Spots yet')).toBeVisible();
  await phone.saveScreenshots('spots-empty');

  await phone.pressButton('Add a Spot');
  await phone.fillField('Name', 'School');
  await phone.pressButton('Location: Search or drop a pin');
  await phone.page.getByRole('searchbox').fill('high school');
  await phone.page.getByRole('button', {name: /Heron Bay High School/}).click();
  await phone.pressButton('Save');
  await expect(
    phone.page.getByRole('heading', {name: 'Only you'}),
  ).toBeVisible();
  await advanceTime(60_000);
  await teen.sendPing(server.landmarks.school);

  await expect
    .poll(() => server.listPushes(parent))
    .toMatchObject([{title: 'Maya arrived at School'}]);
});

test('a ring of a linked doorbell says who is home until they pause', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await parent.setHome(server.landmarks.home);
  await parent.sendPing(server.landmarks.downtown);
  await teen.setGrant(parent, true);
  await teen.sendPing(server.landmarks.home);
  const phone = await openPhone(parent, {position: server.landmarks.downtown});
  await phone.openLink('porchlight://doorbell');

  await phone.pressButton('Link a doorbell');
  await phone.fillField('Pairing code', 'bell-1234');
  await phone.saveScreenshots('doorbell-link');
  await phone.pressButton('Link doorbell');
  await expect(phone.page.getByText(/^No rings yet/)).toBeVisible();
  await server.devApi.post('/doorbell/ring');

  await expect(phone.page.getByText('Home: Maya')).toBeVisible();
  await expect
    .poll(() => server.listPushes(parent))
    .toMatchObject([{body: 'Home: Maya.'}]);

  await teen.api.put('/me/pause', {body: {paused: true}});
  await expect(phone.page.getByText('Unknown: Maya')).toBeVisible();
});
