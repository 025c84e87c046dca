import {randomUUID} from 'node:crypto';

import type {Coordinate} from '@/api/generated';

import type {DevServer} from './support/DevServer';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import type {TestUser} from './support/TestUser';

/** Maya has Dana as her contact, without a plan or a grant. */
async function createSosFamily(server: DevServer) {
  const parent = await server.createUser('Dana');
  const teen = await server.createUser('Maya');
  await parent.createCircle(teen);
  await teen.api.patch('/me', {body: {phone: '202 555 0102'}});
  await teen.api.put('/sos/contacts', {body: {contactIds: [parent.id]}});
  return {parent, teen};
}

function holdSos(phone: Phone, durationMs: number) {
  const button = phone.page.getByRole('button', {name: 'SOS', exact: true});
  return phone.hold(button, durationMs);
}

/** Returns once the prompt is open and the server holds its deadline. */
async function simulateCrash(phone: Phone, user: TestUser, site: Coordinate) {
  await phone.setPosition({...site, speedMps: 10});
  await phone.simulate(({accelerometer}) => accelerometer.emitImpact(5));
  await phone.setPosition(site);
  await expect(phone.page.getByText('Were you in a crash?')).toBeVisible();
  await expect
    .poll(() => user.api.get('/check-ins'))
    .toMatchObject({checkIns: [{kind: 'crash'}]});
}

async function listEvents(user: TestUser) {
  return (await user.api.get('/sos')).events;
}

async function listPushTitles(server: DevServer, user: TestUser) {
  return (await server.listPushes(user)).map(push => push.title);
}

test('acceptance 5: a hold of 1 s sends nothing', async ({
  server,
  openPhone,
}) => {
  const {teen} = await createSosFamily(server);
  const phone = await openPhone(teen);

  await holdSos(phone, 1000);

  await expect(phone.page.getByText(/hold the button/)).toBeVisible();
  expect(await listEvents(teen)).toEqual([]);
});

test('acceptance 5: a hold of 1.6 s alerts a contact, whose answer the sender sees', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await createSosFamily(server);
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen, {position: server.landmarks.school});

  await holdSos(teenPhone, 1600);
  await expect
    .poll(() => listPushTitles(server, parent))
    .toEqual(['Maya sent an SOS']);
  await parentPhone.saveScreenshots('sos-incoming');
  await parentPhone.pressButton("I'm responding");

  await expect(
    teenPhone.page.getByText('Responding', {exact: true}),
  ).toBeVisible();
  await teenPhone.saveScreenshots('sos-acknowledged');
  await parentPhone.saveScreenshots('sos-details');
});

test('a contact whose phone is off shows as not reached until it connects', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createSosFamily(server);
  await parent.api.patch('/me', {body: {phone: '202 555 0101'}});
  const phone = await openPhone(teen, {position: server.landmarks.school});
  await teen.api.post('/sos', {body: {id: randomUUID(), type: 'sos'}});

  await advanceTime(10_000);
  await expect(phone.page.getByText('Not reached')).toBeVisible();
  await phone.saveScreenshots('sos-unreached');
  await openPhone(parent);

  await expect(phone.page.getByText('Sent', {exact: true})).toBeVisible();
});

test('acceptance 6: an unanswered 5 g spike at 10 m/s sends the crash location after 60 s', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createSosFamily(server);
  const crashSite = server.landmarks.grocery;
  const phone = await openPhone(teen);
  await simulateCrash(phone, teen, crashSite);
  await phone.saveScreenshots('crash-prompt');
  expect(await listEvents(parent)).toEqual([]);

  await advanceTime(60_000);

  await expect
    .poll(() => listPushTitles(server, parent))
    .toEqual(['Maya may have been in a crash']);
  expect(await listEvents(parent)).toMatchObject([
    {type: 'crash', ...crashSite},
  ]);
  await expect(
    phone.page.getByRole('heading', {name: 'SOS is active'}),
  ).toBeVisible();
});

test('a phone that is destroyed during the countdown still raises the alert', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createSosFamily(server);
  const phone = await openPhone(teen);
  await simulateCrash(phone, teen, server.landmarks.grocery);

  await phone.page.close();
  await advanceTime(60_000);

  await expect.poll(() => listEvents(parent)).toMatchObject([{type: 'crash'}]);
});

test('an offline SOS offers a text, and is delivered after a restart', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createSosFamily(server);
  const phone = await openPhone(teen, {position: server.landmarks.school});
  await phone.openLink('porchlight://sos');
  await expect(phone.page.getByText('Dana').last()).toBeVisible();
  await phone.saveScreenshots('sos-inactive');
  await phone.setOnline(false);

  await holdSos(phone, 1600);
  await advanceTime(15_000);
  await expect(phone.page.getByText('Text for help')).toBeVisible();
  await phone.saveScreenshots('sos-queued');
  await phone.restart();
  await phone.setOnline(true);

  await expect.poll(() => listEvents(parent)).toHaveLength(1);
});

test("a solo user's contact responds on the emailed page", async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Maya');
  const phone = await openPhone(user, {position: server.landmarks.school});
  await phone.openLink('porchlight://sos-contacts');
  await phone.pressButton('Add a contact');
  await phone.fillField('Name', 'Aunt Ruth');
  await phone.fillField('Email', 'ruth@example.com');
  await phone.saveScreenshots('sos-contact-form');
  await phone.pressButton('Save');
  await expect(phone.page.getByText('ruth@example.com')).toBeVisible();
  await user.api.post('/sos', {body: {id: randomUUID(), type: 'sos'}});
  await expect.poll(() => server.listMail('ruth@example.com')).toHaveLength(1);
  const [email] = await server.listMail('ruth@example.com');

  const contactPhone = await openPhone(null);
  await contactPhone.page.goto(email!.body.match(/http\S+/)![0]);
  await contactPhone.saveScreenshots('sos-live-page');
  await contactPhone.pressButton("I'm responding");

  await expect(phone.page.getByText('Responding', {exact: true})).toBeVisible();
});

test('a safety timer alerts only after its extended deadline', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await createSosFamily(server);
  await teen.setHome(server.landmarks.home);
  const phone = await openPhone(teen);
  await phone.openLink('porchlight://safety-timer');
  await phone.fillField('Note (optional)', 'Walking home');
  await phone.saveScreenshots('timer-form');
  await phone.pressButton('Start timer');
  const extension = phone.page.waitForResponse(/extend$/);
  await phone.pressButton('Add 15 min');
  await extension;
  await phone.saveScreenshots('timer-running');

  await advanceTime(40 * 60_000);
  await server.runJob('checkin:raise-overdue');
  expect(await listEvents(parent)).toEqual([]);
  await advanceTime(5 * 60_000);

  await expect
    .poll(() => listEvents(parent))
    .toMatchObject([{cause: 'timer', note: 'Walking home'}]);
});
