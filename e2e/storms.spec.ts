import {expect, test} from './support/fixtures';

test('acceptance 9: a member under a cone is listed in the path', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await parent.setHome(server.landmarks.home);
  await teen.setGrant(parent, true);
  await teen.sendPing(server.landmarks.school);
  await server.devApi.post('/storms/hurricane', server.landmarks.school);
  const phone = await openPhone(parent);

  await phone.openLink('porchlight://storms');

  await expect(
    phone.page.getByRole('group', {name: 'In the path'}),
  ).toContainText('Maya');
  await phone.saveScreenshots('storms-cone');
});

test('acceptance 11: an offline feed leaves the cached storm with its age', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const user = await server.createUser('Dana');
  await user.setHome(server.landmarks.home);
  const phone = await openPhone(user);
  await phone.openLink('porchlight://storms');
  await expect(phone.page.getByText('No storms nearby')).toBeVisible();
  await phone.saveScreenshots('storms-calm');
  await server.devApi.post('/storms/tornado');
  // A request in flight would outlast the jump in time and replace the refetch after it.
  await expect(phone.page.getByText(/Tornado warning · until/)).toBeVisible();
  await server.devApi.post('/storms/offline');

  await advanceTime(5 * 60_000);

  await expect(phone.page.getByText(/^Updated [56] min ago$/)).toBeVisible();
  await expect(phone.page.getByText(/Tornado warning · until/)).toBeVisible();
  await expect(phone.page.getByText(/warnings can't be reached/)).toBeVisible();
  await phone.saveScreenshots('storms-feed-offline');
});

test('a stale feed without a storm is not shown as calm', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const user = await server.createUser('Dana');
  await server.devApi.post('/storms/offline');
  await advanceTime(5 * 60_000);
  const phone = await openPhone(user, {position: server.landmarks.home});
  await expect(phone.page.getByText('Storms unknown')).toBeVisible();
  await phone.saveScreenshots('map-storms-unknown');

  await phone.pressButton('Storms unknown');

  await expect(
    phone.page.getByText("We can't check for every storm"),
  ).toBeVisible();
});

test('an answer to "Ask who\'s safe" appears live without location sharing', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await parent.setHome(server.landmarks.home);
  await server.devApi.post('/storms/tornado');
  const parentPhone = await openPhone(parent, {
    position: server.landmarks.home,
  });
  const teenPhone = await openPhone(teen);
  await parentPhone.openLink('porchlight://storms');
  const teenRow = parentPhone.page.getByRole('group', {
    name: 'Location unknown',
  });

  await parentPhone.pressButton("Ask who's safe");
  await expect(teenRow).toContainText('No answer');
  await expect.poll(() => server.listPushes(teen)).toHaveLength(1);
  const [push] = await server.listPushes(teen);
  await teenPhone.openLink(push!.data.url!);
  await teenPhone.saveScreenshots('safety-check');
  await teenPhone.pressButton("I'm safe");

  await expect(teenRow).toContainText("I'm safe");
  await parentPhone.saveScreenshots('storms-tornado');
});

test('"Route out" plans a drive to an open shelter', async ({
  server,
  openPhone,
}) => {
  await server.devApi.post('/storms/shelters');
  const phone = await openPhone(await server.createUser('Dana'), {
    position: server.landmarks.home,
  });
  await phone.openLink('porchlight://storms');

  await phone.pressButton('Route out');

  await expect(phone.page.getByText(/^Fastest/)).toBeVisible();
  await expect(
    phone.page.getByRole('heading', {name: /Community Field House/}),
  ).toBeVisible();
});
