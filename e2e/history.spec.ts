import type {Coordinate} from '@/api/generated';

import type {DevServer} from './support/DevServer';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const MINUTE_MS = 60_000;

async function createHikingFamily(server: DevServer) {
  const {parent, teen} = await server.createFamily();
  await parent.setPlan('family_plus');
  await teen.api.put('/sos/contacts', {body: {contactIds: [parent.id]}});
  return {parent, teen};
}

async function startFourHourHike(phone: Phone) {
  await phone.openLink('porchlight://hikes');
  await phone.pressButton('New hike');
  await phone.fillField('Trail (optional)', 'Cypress Loop');
  await phone.saveScreenshots('hike-form');
  const registration = phone.page.waitForResponse(
    response =>
      response.url().endsWith('/check-ins') &&
      response.request().method() === 'POST',
  );
  await phone.pressButton('Start hike');
  await registration;
}

/** Each step is about 12 m long and 2 m high. */
async function climbTrail(
  phone: Phone,
  trailhead: Coordinate,
  firstStep: number,
  lastStep: number,
) {
  for (let step = firstStep; step <= lastStep; step++) {
    await phone.page.clock.runFor(1000);
    await phone.setPosition({
      lat: trailhead.lat + step * 0.0001,
      lng: trailhead.lng + Math.sin(step / 3) * 0.0002,
      altitudeM: 2 * step,
    });
    await phone.page.clock.runFor(1000);
  }
}

test('an overdue hike alerts the contacts with the phone switched off', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createHikingFamily(server);
  const {trailhead} = server.landmarks;
  const phone = await openPhone(teen, {position: trailhead});
  await startFourHourHike(phone);
  await phone.page.close();

  await advanceTime(230 * MINUTE_MS);
  await server.runJob('checkin:raise-overdue');
  expect((await parent.api.get('/sos')).events).toEqual([]);
  await advanceTime(11 * MINUTE_MS);

  await expect
    .poll(() => server.listPushes(parent))
    .toContainEqual(
      expect.objectContaining({title: 'Maya is overdue from a hike'}),
    );
  expect((await parent.api.get('/sos')).events).toMatchObject([
    {note: 'Cypress Loop', lat: trailhead.lat, lng: trailhead.lng},
  ]);
});

test('finishing an overdue hike resolves its SOS', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createHikingFamily(server);
  const phone = await openPhone(teen, {position: server.landmarks.trailhead});
  await startFourHourHike(phone);
  await advanceTime(241 * MINUTE_MS);
  await expect(phone.page.getByText('Stop SOS')).toBeVisible();
  await phone.openLink('porchlight://hikes');
  await expect(
    phone.page.getByText(/an SOS is open/).filter({visible: true}),
  ).toBeVisible();
  await phone.saveScreenshots('hike-overdue');

  await phone.pressButton('Finish hike');
  await phone.pressButton("I'm back");

  await expect.poll(() => parent.api.get('/sos')).toEqual({events: []});
});

test('a hike recorded offline survives a restart, checks in and exports', async ({
  server,
  openPhone,
}) => {
  const {teen} = await createHikingFamily(server);
  const {trailhead} = server.landmarks;
  const phone = await openPhone(teen, {position: trailhead});
  await startFourHourHike(phone);
  await phone.setOnline(false);

  await climbTrail(phone, trailhead, 0, 10);
  await phone.restart();
  await climbTrail(phone, trailhead, 11, 24);
  await phone.page.getByRole('button', {name: /Hiking, back by/}).click();
  await expect(phone.page.getByLabel('Distance: 0.2 mi')).toBeVisible();
  await phone.saveScreenshots('hike-active');
  await phone.pressButton('Finish hike');
  await phone.pressButton("I'm back");
  await expect(phone.page.getByText(/check-in hasn't been sent/)).toBeVisible();
  await phone.saveScreenshots('hike-unsent');
  await phone.setOnline(true);

  await expect(phone.page.getByText('Saved hikes')).toBeVisible();
  expect(await teen.api.get('/check-ins')).toEqual({checkIns: []});
  await phone.page.getByRole('button', {name: /Cypress Loop/}).click();
  await phone.pressButton('Export GPX');
  await phone.saveScreenshots('hike');
  const pointCount = await phone.simulate(
    ({share}) =>
      new DOMParser()
        .parseFromString(share.sharedFiles[0]!.content, 'application/xml')
        .querySelectorAll('gpx > trk > trkseg > trkpt').length,
  );
  expect(pointCount).toBe(25);
});

test.describe('with nine days of history', () => {
  test.use({hasDemoFamily: true});

  test('a past drive shows its path and top speed', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await server.signInDemoMember('Dana'));
    const drive = phone.page.getByRole('button', {name: /to Home/}).first();
    await phone.openLink('porchlight://trips');
    await expect(drive).toBeVisible();
    await phone.saveScreenshots('trips');

    await drive.click();

    await expect(phone.page.getByLabel(/^Top speed: \d\d mph/)).toBeVisible();
    await expect(phone.page.getByRole('img', {name: 'Finish'})).toBeVisible();
    await phone.saveScreenshots('past-drive');
  });

  test('Insights learn a routine on opting in and forget it on opting out', async ({
    server,
    openPhone,
  }) => {
    const user = await server.signInDemoMember('Leo');
    const phone = await openPhone(user);
    await phone.openLink('porchlight://insights');
    await expect(phone.page.getByText('Know before you go')).toBeVisible();
    await phone.saveScreenshots('insights-consent');

    await phone.pressButton('Turn on Insights');
    await expect(phone.page.getByText(/Daily around 7:\d\d AM/)).toBeVisible();
    await phone.saveScreenshots('insights');
    await phone.pressButton('Turn off Insights');
    await phone.pressButton('Turn off and delete');

    await expect(phone.page.getByText('Know before you go')).toBeVisible();
    await expect(user.api.get('/insights')).rejects.toMatchObject({
      code: 'insights_disabled',
    });
  });
});
