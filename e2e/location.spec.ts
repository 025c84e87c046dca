import type {DevServer} from './support/DevServer';
import {expect, test} from './support/fixtures';
import {computeDelayToLocalHourMs} from './support/localTime';
import type {Phone} from './support/Phone';

const getPin = ({page}: Phone, name: RegExp) =>
  page.getByRole('group', {name: 'Family map'}).getByRole('button', {name});

async function createSharingFamily(server: DevServer) {
  const {parent, teen} = await server.createFamily();
  await teen.setGrant(parent, true);
  return {parent, teen};
}

test('a user without a circle sees "Create or join a circle" and the SOS button', async ({
  server,
  openPhone,
}) => {
  const {page} = await openPhone(await server.createUser('Dana'));

  await expect(page.getByText('Create or join a circle')).toBeVisible();
  await expect(page.getByRole('button', {name: /^SOS/})).toBeVisible();
});

test('turning a grant off removes the pin from the map of that member', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await createSharingFamily(server);
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen, {position: server.landmarks.school});
  await expect(getPin(parentPhone, /^Maya/)).toBeVisible();

  await teenPhone.openLink('porchlight://sharing');
  await teenPhone.page
    .getByRole('switch', {name: 'Share my location with Dana'})
    .click();

  await expect(getPin(parentPhone, /^Maya/)).toHaveCount(0);
  await expect(
    parentPhone.page.getByText('Not sharing with you'),
  ).toBeVisible();
});

test('a member sees "Paused" within 30 s of a pause', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await createSharingFamily(server);
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen, {position: server.landmarks.school});
  await expect(getPin(parentPhone, /^Maya/)).toBeVisible();

  await teenPhone.page.getByRole('button', {name: 'Pause sharing'}).click();

  await expect(
    parentPhone.page.getByTestId(`memberCard-${teen.id}`),
  ).toContainText('Paused', {timeout: 30_000});
  await expect(getPin(parentPhone, /^Maya/)).toHaveCount(0);
});

test('a drive reaches an open map and the access log', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  // At 21:00 the phone's date differs from the UTC date, and midnight cannot pass during the test.
  await advanceTime(computeDelayToLocalHourMs(server.getTimeMs(), 21));
  const {parent, teen} = await createSharingFamily(server);
  const parentPhone = await openPhone(parent);
  await expect(
    parentPhone.page.getByTestId(`memberCard-${teen.id}`),
  ).toContainText('No location yet');

  await teen.sendDrivingPings(server.landmarks.downtown, 15.2);

  await expect(getPin(parentPhone, /^Maya, Driving · 34 mph/)).toBeVisible();
  const teenPhone = await openPhone(teen);
  await teenPhone.openLink('porchlight://privacy');
  await expect(teenPhone.page.getByText('TodayDana')).toBeVisible();
});

test('the SOS button stays reachable beside a sheet on a small phone', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await createSharingFamily(server);
  await teen.sendPing(server.landmarks.school);
  const {page} = await openPhone(parent);
  await page.setViewportSize({width: 320, height: 568});

  await page.getByTestId(`memberCard-${teen.id}`).click();

  // A trial click fails if another element would receive it.
  await page.getByRole('button', {name: 'Close'}).click({trial: true});
  await page.getByRole('button', {name: /^SOS/}).click({trial: true});
});

test('the camera layer stays on after a restart and opens a live view', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await createSharingFamily(server);
  await teen.sendPing(server.landmarks.downtown);
  const phone = await openPhone(parent, {position: server.landmarks.home});
  await phone.pressButton('Map layers');
  await phone.page.getByRole('switch', {name: 'Road cameras'}).click();

  await phone.restart();
  await getPin(phone, /camera/i)
    .first()
    .dispatchEvent('click');

  await expect(
    phone.page.getByRole('dialog').getByText(/latest picture/),
  ).toBeVisible();
});
