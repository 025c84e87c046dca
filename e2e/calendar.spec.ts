import {randomUUID} from 'node:crypto';

import dayjs from 'dayjs';

import {expect, test} from './support/fixtures';
import {computeDelayToLocalHourMs} from './support/localTime';

test('shows a new event live and prompts its attendee to leave', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  const {parent, teen} = await server.createFamily();
  const {home} = server.landmarks;
  await teen.setGrant(parent, true);
  // A new event starts at the next full hour, which is then 55 minutes away.
  await advanceTime(
    computeDelayToLocalHourMs(server.getTimeMs(), 10) + 5 * 60_000,
  );
  const teenPhone = await openPhone(teen, {position: home});
  const parentPhone = await openPhone(parent);
  await teenPhone.openLink('porchlight://calendar');
  await parentPhone.openLink('porchlight://calendar');

  await parentPhone.pressButton('New event');
  await parentPhone.fillField('Title', 'Soccer practice');
  await parentPhone.pressButton('Place (optional): Choose a place');
  await parentPhone.page.getByRole('searchbox').fill('Egret Soccer');
  await parentPhone.page
    .getByRole('button', {name: /^Egret Soccer Complex/})
    .click();
  await parentPhone.page.getByRole('checkbox', {name: 'Maya'}).click();
  await parentPhone.page
    .getByRole('switch', {name: 'Repeat every week'})
    .click();
  await parentPhone.saveScreenshots('event-form');
  await parentPhone.pressButton('Save');

  await expect(teenPhone.page.getByText(/^Leave by/).first()).toBeVisible();
  await expect(
    parentPhone.page.getByText('No leave-by time').first(),
  ).toBeVisible();
  await parentPhone.openLink('porchlight://map');
  await expect(
    parentPhone.page.getByTestId(`memberCard-${teen.id}`),
  ).toContainText('Soccer practice');

  // The leave-by time is more than 10 minutes before the start, in any traffic.
  await advanceTime(45 * 60_000);
  await teen.sendPing(home);
  await server.runJob('calendar:send-prompts');

  await expect
    .poll(async () => (await server.listPushes(teen)).map(push => push.title))
    .toContain('Time to leave for Soccer practice');
});

test('opens an invitation and edits one week of its series', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const start = dayjs(server.getTimeMs()).startOf('hour').add(1, 'day');
  await parent.api.put('/events/{id}', {
    path: {id: randomUUID()},
    body: {
      title: 'Practice',
      start: start.toISOString(),
      end: start.add(10, 'minute').toISOString(),
      timeZone: 'America/New_York',
      repeatsWeekly: true,
      attendeeIds: [teen.id],
    },
  });
  const phone = await openPhone(teen);
  await expect.poll(() => server.listPushes(teen)).toHaveLength(1);
  const [invitation] = await server.listPushes(teen);
  await phone.openLink(String(invitation?.data.url));

  await phone.pressButton('Edit event');
  await phone.pressButton('Edit only this one');
  await phone.fillField('Title', 'Team photo');
  await phone.pressButton('Save');

  await expect(
    phone.page.getByRole('heading', {name: 'Team photo'}),
  ).toBeVisible();
  await phone.openLink('porchlight://calendar');
  const cards = phone.page.getByRole('button', {
    name: /^(Team photo|Practice),/,
  });
  await expect(cards.nth(0)).toContainText('Team photo');
  await expect(cards.nth(1)).toContainText('Practice');
});

test('assigns a task and shows it done on the other phone', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  const parentPhone = await openPhone(parent);
  const teenPhone = await openPhone(teen);
  await parentPhone.openLink('porchlight://calendar?view=tasks');
  await teenPhone.openLink('porchlight://calendar?view=tasks');

  await parentPhone.pressButton('Add a task');
  await parentPhone.fillField('Task', 'Walk the dog');
  await parentPhone.page.getByRole('radio', {name: 'Maya'}).click();
  await parentPhone.pressButton('Save');
  await teenPhone.page.getByRole('checkbox', {name: 'Walk the dog'}).click();

  await expect(
    parentPhone.page.getByRole('checkbox', {name: 'Walk the dog'}),
  ).toBeChecked();
});
