import type {Page} from '@playwright/test';

import {type DevServer, TEST_PASSWORD} from './support/DevServer';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {TestUser} from './support/TestUser';

function getMapTab(page: Page) {
  return page.getByRole('tab', {name: 'Map'});
}

async function readMailedCode(server: DevServer, email: string) {
  await expect.poll(() => server.listMail(email)).toHaveLength(1);
  const [message] = await server.listMail(email);
  return message?.body.match(/\d{6}/)?.[0] ?? '';
}

async function submitMailedCode(
  server: DevServer,
  phone: Phone,
  email: string,
) {
  await phone.pressButton('I have an account');
  await phone.fillField('Email', email);
  await phone.pressButton('Email me a code instead');
  await phone.pressButton('Send code');
  await phone.fillField('6-digit code', await readMailedCode(server, email));
  await phone.pressButton('Sign in');
}

test('a new user signs up, allows permissions, sets Home and reaches the map', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null, {
    position: server.landmarks.office,
    permissions: {
      location: 'denied',
      backgroundLocation: 'denied',
      notifications: 'denied',
      bluetooth: 'denied',
      motion: 'denied',
    },
  });
  const {page} = phone;
  await phone.saveScreenshots('welcome');

  await phone.pressButton('Get started');
  await phone.fillField('Name', 'Alex');
  await phone.fillField('Email', ' Alex@Example.com ');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.saveScreenshots('sign-up');
  await phone.pressButton('Create account');
  await phone.pressButton('Allow location');
  await phone.saveScreenshots('onboarding');
  await phone.pressButton('Allow all the time');
  await phone.pressButton('Allow notifications');
  await phone.pressButton('Allow Bluetooth');
  await phone.pressButton('Allow motion');
  await phone.pressButton('Set Home');
  await page.getByRole('searchbox').fill('Harbor');
  await page
    .getByRole('button', {name: /Harbor/})
    .first()
    .click();

  await expect(getMapTab(page)).toBeVisible();
  await phone.openLink('porchlight://settings/home');
  await expect(page.getByRole('group', {name: 'Map of Home'})).toBeVisible();
  await phone.saveScreenshots('home');
});

test('a mailed code signs in and keeps the grants of an unconfirmed account', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.setHome(server.landmarks.home);
  await teen.setGrant(parent, true);
  const phone = await openPhone(null, {position: server.landmarks.home});

  await submitMailedCode(server, phone, teen.email);
  await phone.fillField('New password', 'a new password');
  await phone.saveScreenshots('ownership-question');
  await phone.pressButton('I created it');

  await expect(getMapTab(phone.page)).toBeVisible();
  await expect
    .poll(async () => (await parent.api.get('/circle/map')).members)
    .toContainEqual(expect.objectContaining({userId: teen.id, status: 'home'}));
});

test("a mailbox's owner replaces an account that someone else created", async ({
  server,
  openPhone,
}) => {
  const creator = await server.createUser('Dana');
  const phone = await openPhone(null);

  await submitMailedCode(server, phone, creator.email);
  await phone.pressButton('Not mine');
  await phone.pressButton('Delete it and start fresh');
  await phone.fillField('Name', 'Alex');
  await phone.fillField('Password', 'a new password');
  await phone.pressButton('Create account');

  await expect(phone.page.getByText("Where's Home?")).toBeVisible();
  await expect(creator.api.get('/me')).rejects.toMatchObject({status: 401});
});

test('a signed-in user confirms their email', async ({server, openPhone}) => {
  const user = await server.createUser('Dana');
  const phone = await openPhone(user);
  await phone.openLink('porchlight://settings');
  await phone.page.getByText(user.email).click();
  await phone.saveScreenshots('account');

  await phone.pressButton('Send me a code');
  await phone.fillField(
    '6-digit code',
    await readMailedCode(server, user.email),
  );
  await phone.saveScreenshots('confirm-email');
  await phone.pressButton('Confirm');

  await expect
    .poll(() => user.api.get('/me'))
    .toMatchObject({isEmailConfirmed: true});
});

test('a mailed code resets a forgotten password', async ({
  server,
  openPhone,
}) => {
  const {email, id} = await server.createUser('Dana');
  const phone = await openPhone(null);
  await phone.pressButton('I have an account');
  await phone.fillField('Email', email);
  await phone.fillField('Password', 'incorrect');
  await phone.pressButton('Sign in');
  await expect(
    phone.page.getByText("That email and password don't match."),
  ).toBeVisible();
  await phone.saveScreenshots('sign-in');

  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send code');
  await phone.fillField('6-digit code', await readMailedCode(server, email));
  await phone.fillField('New password', 'a new password');
  await phone.saveScreenshots('password-reset');
  await phone.pressButton('Save and sign in');
  await phone.pressButton('I created it');

  await expect(phone.page.getByText("Where's Home?")).toBeVisible();
  const body = {email, password: 'a new password'};
  expect(await server.publicApi.post('/auth/login', {body})).toMatchObject({
    user: {id},
  });
});

test('revoking a device signs it out at once', async ({server, openPhone}) => {
  const user = await server.createUser('Dana');
  const lostPhone = await openPhone(user);
  const body = {
    email: user.email,
    password: TEST_PASSWORD,
    deviceName: 'Pixel 9',
  };
  const phone = await openPhone(
    new TestUser(server, await server.publicApi.post('/auth/login', {body})),
  );

  await phone.openLink('porchlight://settings');
  await phone.saveScreenshots('settings');
  await phone.pressButton('Devices');
  await phone.pressButton('Sign out Unknown device');
  await phone.saveScreenshots('devices');
  await phone.pressButton('Sign it out');

  await expect(lostPhone.page.getByText('You were signed out')).toBeVisible();
});

test('an uploaded photo becomes the avatar', async ({server, openPhone}) => {
  const user = await server.createUser('Dana');
  const phone = await openPhone(user);
  const {page} = phone;
  const buffer = await page.screenshot();
  await phone.openLink('porchlight://settings');
  await page.getByText('Edit your name, photo and phone').click();
  await phone.pressButton('Add a photo');

  const fileChooser = page.waitForEvent('filechooser');
  await phone.pressButton('Choose from library');
  await (
    await fileChooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});

  await expect(page.getByRole('button', {name: 'Change photo'})).toBeVisible();
  expect((await user.api.get('/me')).avatarUrl).toMatch(/^\/avatars\//);
  await phone.saveScreenshots('profile');
});

test('deleting an account removes it from its circle', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const phone = await openPhone(parent);
  await phone.openLink('porchlight://settings');
  await phone.page.getByText(parent.email).click();
  await phone.pressButton('Delete account');

  await phone.fillField('Password', TEST_PASSWORD);
  await phone.saveScreenshots('delete-account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete everything');

  await expect(
    phone.page.getByRole('button', {name: 'Get started'}),
  ).toBeVisible();
  expect(await teen.api.get('/circle')).toMatchObject({
    members: [{userId: teen.id, role: 'owner'}],
  });
});
