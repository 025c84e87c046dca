import {expect, test} from './support/fixtures';

async function openThread(phone, title) {
  await phone.openLink('porchlight://chats');
  await phone.page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  return phone.page;
}

async function sendText(page, text) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

const getBubble = (page, name) => page.getByRole('button', {name, exact: true});

test('warns before sending to a member whose speed is 12 m/s', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.setGrant(parent, true);
  const page = await openThread(await openPhone(parent), 'Maya');

  await teen.sendPing(server.landmarks.school, {speedMps: 12});
  await page.getByRole('textbox', {name: 'Message'}).fill('Where are you?');

  await expect(page.getByText('Maya is driving')).toBeVisible();
});

test('shows no driving warning without a grant', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.sendPing(server.landmarks.school, {speedMps: 12});
  const page = await openThread(await openPhone(parent), 'Maya');

  await sendText(page, 'Where are you?');

  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await expect(page.getByText('Maya is driving')).toBeHidden();
});

test('delivers a message that was written offline before a restart', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const sender = await openPhone(parent);
  const recipientPage = await openThread(await openPhone(teen), 'Dana');
  await openThread(sender, 'Maya');
  await sender.setOnline(false);
  await sendText(sender.page, '<b>100%</b> مرحبا');
  await sender.restart();

  await sender.setOnline(true);

  await expect(getBubble(recipientPage, '<b>100%</b> مرحبا')).toBeVisible();
});

test('opens the thread from a search result', async ({server, openPhone}) => {
  const {parent} = await server.createFamily();
  const page = await openThread(await openPhone(parent), 'Rivera family');
  await sendText(page, 'Meet at the Café');
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();

  await page.getByRole('button', {name: 'Search chats'}).click();
  await page.getByRole('searchbox').fill('CAFE');
  await page.getByRole('button', {name: /Meet at the Café/}).click();

  await expect(getBubble(page, 'Meet at the Café')).toBeVisible();
});

test('sends a photo that opens in the viewer', async ({server, openPhone}) => {
  const {parent} = await server.createFamily();
  const phone = await openPhone(parent, {position: server.landmarks.home});
  const buffer = await phone.page.screenshot();
  const page = await openThread(phone, 'Rivera family');
  await page.getByRole('button', {name: 'Attach'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a photo'}).click();
  const file = {name: 'map.png', mimeType: 'image/png', buffer};
  await (await fileChooser).setFiles(file);
  await page.getByRole('button', {name: 'Remove Photo'}).waitFor();

  await sendText(page, 'Our street');
  await page.getByText('Sent', {exact: true}).waitFor();
  await phone.saveScreenshots('chat-photo');
  const download = page.waitForResponse(/\/photo$/);
  await page.getByRole('button', {name: /Our street/}).click();

  expect((await download).headers()['content-type']).toBe('image/jpeg');
  await phone.saveScreenshots('chat-photo-viewer');
});
