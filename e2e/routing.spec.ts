import {decodePolyline} from '@/domain/polyline';
import {getActiveRoute} from '@/domain/routes';

import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import type {TestUser} from './support/TestUser';

async function planToSchool(phone: Phone) {
  await phone.page.getByRole('tab', {name: 'Routes'}).click();
  await phone.pressButton('Where to?');
  await phone.page.getByRole('searchbox').fill('high school');
  await phone.page.getByRole('button', {name: 'Heron Bay High School'}).click();
  await expect(phone.page.getByRole('radio')).toHaveCount(3);
}

async function getActiveTrip(user: TestUser) {
  const {trip} = await user.api.get('/trips/active');
  expect(trip?.state).toBe('active');
  const route = getActiveRoute(trip!);
  return {id: trip!.id, route, points: decodePolyline(route.polyline)};
}

test('acceptance 8: switching to Safest mid-drive keeps the trip active', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Dana');
  const phone = await openPhone(user, {position: server.landmarks.home});
  const {page} = phone;

  await planToSchool(phone);
  await expect(page.getByRole('radio')).toHaveText([
    /^Fastest ·/,
    /^Safe ·/,
    /^Safest ·/,
  ]);
  await phone.saveScreenshots('route-planner');
  await page.getByRole('radio', {name: /^Fastest/}).click();
  await phone.pressButton('Start');
  await expect(page.getByText(/min · Fastest/)).toBeVisible();
  const started = await getActiveTrip(user);

  await phone.setPosition(started.points[3]!);
  await phone.pressButton('Switch route');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await phone.saveScreenshots('route-switcher');
  await page.getByRole('radio', {name: /^Safest/}).click();

  await expect(page.getByText(/min · Safest/)).toBeVisible();
  expect(await getActiveTrip(user)).toMatchObject({
    id: started.id,
    route: {kind: 'safest'},
  });
  await phone.saveScreenshots('drive');
});

test('a trip survives a restart and a wrong turn, and ends on arrival', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Dana');
  const phone = await openPhone(user, {position: server.landmarks.home});
  await planToSchool(phone);
  await phone.pressButton('Start');
  await expect(phone.page.getByText(/min · Safe/)).toBeVisible();
  const started = await getActiveTrip(user);

  await phone.restart();
  await expect(phone.page.getByText(/min · Safe/)).toBeVisible();
  await phone.setPosition(server.landmarks.grocery);
  await expect
    .poll(async () => (await getActiveTrip(user)).route.id)
    .not.toBe(started.route.id);
  await phone.setPosition(started.points.at(-1)!);

  await expect(phone.page.getByText("You've arrived")).toBeVisible();
  await expect.poll(() => user.api.get('/trips/active')).toEqual({});
  await phone.saveScreenshots('arrival');
});

test('a Core user opens a live camera along the route', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Dana');
  await user.setPlan('core');
  await server.devApi.post('/roads/reopen');
  const phone = await openPhone(user, {position: server.landmarks.home});
  await planToSchool(phone);

  await phone.pressButton('Along the way');
  await phone.saveScreenshots('route-conditions');
  const imageResponse = phone.page.waitForResponse(/\/cameras\/.*\/views\/0/);
  await phone.page.getByRole('button', {name: 'Road camera'}).first().click();

  expect((await imageResponse).headers()['content-type']).toBe('image/png');
  await phone.saveScreenshots('camera');
});

test('a pause during a trip asks before the route is switched', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Dana');
  const phone = await openPhone(user, {position: server.landmarks.home});
  await planToSchool(phone);
  await phone.pressButton('Start');
  await expect(phone.page.getByText(/min · Safe/)).toBeVisible();

  await user.api.put('/me/pause', {body: {paused: true}});
  await expect(phone.page.getByText(/New routes need/)).toBeVisible();
  await phone.saveScreenshots('drive-paused');
  await phone.pressButton('Allow');
  await phone.pressButton('Switch route');

  await expect(phone.page.getByRole('radio')).toHaveCount(3);
});
