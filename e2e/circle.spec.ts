import {expect, test} from './support/fixtures';

test('a sixth account sees "Circle is full"', async ({server, openPhone}) => {
  const owner = await server.createUser('Dana');
  const members = await Promise.all(
    ['Maya', 'Leo', 'Sam', 'Rosa'].map(name => server.createUser(name)),
  );
  const {inviteCode} = await owner.createCircle(...members);
  await owner.setPlan('family_core');
  const phone = await openPhone(await server.createUser('Alex'));

  await phone.openLink('porchlight://circle');
  await phone.pressButton('Join with an invite code');
  await phone.fillField('Invite code', inviteCode.toLowerCase());
  await phone.pressButton('Join circle');

  await expect(
    phone.page.getByText('Circle is full', {exact: true}),
  ).toBeVisible();
  await phone.saveScreenshots('circle-full');
});

test('joining from an invite link leads to "Who can see you?"', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily();
  const {inviteCode} = await parent.api.get('/circle');
  const phone = await openPhone(await server.createUser('Leo'));

  await phone.openLink(`porchlight://join/${inviteCode}`);
  await phone.pressButton('Join circle');

  await expect(
    phone.page.getByRole('heading', {name: 'Who can see you?'}),
  ).toBeVisible();
});

test('a new owner buys a Family plan for the circle', async ({
  server,
  openPhone,
}) => {
  const owner = await server.createUser('Dana');
  const phone = await openPhone(owner);
  const {page} = phone;
  await phone.openLink('porchlight://circle');
  await phone.pressButton('Create a circle');
  await phone.fillField('Circle name', 'Rivera family');
  await phone.pressButton('Create circle');
  await expect(
    page.getByRole('heading', {name: 'Who can see you?'}),
  ).toBeVisible();
  await phone.pressButton('Back');

  await page.getByText('No Family plan').click();
  await page.getByRole('radio', {name: 'Family Core'}).click();
  await phone.saveScreenshots('plan');
  await phone.pressButton('Get Family Core · $9.99/mo');

  await expect(page.getByRole('radio', {name: 'Family Core'})).toContainText(
    'Current',
  );
  expect((await owner.api.get('/me')).features).toContain('location_sharing');
});

test("a removed member's phone shows that they have no circle", async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen);
  await parentPhone.openLink('porchlight://circle');
  await teenPhone.openLink('porchlight://circle');
  await parentPhone.saveScreenshots('circle');

  await parentPhone.pressButton('Remove Maya');
  await parentPhone.pressButton('Remove from circle');

  await expect(
    teenPhone.page.getByText('Bring your family together'),
  ).toBeVisible();
});

test("a circle is warned when its plan's holder leaves", async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen);
  await parentPhone.openLink('porchlight://circle');
  await teenPhone.openLink('porchlight://plan');

  await parentPhone.pressButton('Leave circle');
  await expect(
    parentPhone.page.getByText(/Family Core stays yours/),
  ).toBeVisible();
  await parentPhone.saveScreenshots('leave-circle');
  await parentPhone.pressButton('Leave');

  await expect(
    teenPhone.page.getByText(/someone who left your circle/),
  ).toBeVisible();
  await teenPhone.saveScreenshots('plan-ending');
});
