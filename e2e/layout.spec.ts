import {randomUUID} from 'node:crypto';

import {DENIED_PERMISSIONS} from '../dev/fakes/permissions';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {LARGEST_FONT_SCALE, SMALL_VIEWPORT} from './support/screenshots';

// The preview has no keyboard. This is the part of a small phone that one leaves uncovered.
const KEYBOARD_VIEWPORT = {width: 320, height: 380};

async function enlargeText(phone: Phone) {
  await phone.page.setViewportSize(SMALL_VIEWPORT);
  await phone.setFontScale(LARGEST_FONT_SCALE);
}

async function expectPressable({page}: Phone, ...names: string[]) {
  for (const name of names) {
    // A trial click fails if another element would receive it.
    await page.getByRole('button', {name, exact: true}).click({trial: true});
  }
}

test.describe('with the largest text', () => {
  test('body text doubles and a tab label keeps its size', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await server.createUser('Dana'));
    const {page} = phone;

    await enlargeText(phone);
    await phone.openLink('porchlight://chats');

    await expect(page.getByText(/^A circle comes with/)).toHaveCSS(
      'font-size',
      '32px',
    );
    await expect(page.getByRole('tab').getByText('Safety')).toHaveCSS(
      'font-size',
      '12px',
    );
  });

  test("the map's banners, cards and controls do not cover each other", async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await server.createUser('Dana'), {
      permissions: DENIED_PERMISSIONS,
    });
    await phone.page.getByText('Create or join a circle').waitFor();
    await phone.pressButton('Pause sharing');

    await enlargeText(phone);

    await expectPressable(
      phone,
      'Settings',
      'Resume',
      'Allow',
      'Map layers',
      'SOS',
    );
  });

  test('an incoming SOS leaves the SOS button uncovered', async ({
    server,
    openPhone,
  }) => {
    const {parent, teen} = await server.createFamily();
    await teen.api.put('/sos/contacts', {body: {contactIds: [parent.id]}});
    const phone = await openPhone(parent);
    await phone.page.getByText('Not sharing with you').waitFor();
    await enlargeText(phone);

    await teen.api.post('/sos', {body: {id: randomUUID(), type: 'sos'}});

    await expectPressable(phone, "I'm responding", 'Dismiss', 'SOS');
  });

  test('a failed list scrolls to its retry button', async ({
    server,
    openPhone,
  }) => {
    const {parent} = await server.createFamily();
    const phone = await openPhone(parent);
    const {page} = phone;
    await enlargeText(phone);
    await phone.setOnline(false);
    await phone.openLink('porchlight://calendar?view=tasks');

    await page.getByText("That didn't load").hover();
    await page.mouse.wheel(0, 500);

    await expect(page.getByLabel('Try again', {exact: true})).toBeInViewport({
      ratio: 1,
    });
  });

  test('the crash prompt shows its countdown and both answers', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await server.createUser('Dana'));
    await enlargeText(phone);

    await phone.setPosition({...server.landmarks.grocery, speedMps: 10});
    await phone.simulate(({accelerometer}) => accelerometer.emitImpact(5));

    await expect(phone.page.getByRole('timer')).toBeInViewport({ratio: 1});
    await expectPressable(phone, "I'm OK", 'Need help');
  });
});

test.describe('with the keyboard open', () => {
  test('a form shows the focused field', async ({server, openPhone}) => {
    const {parent} = await server.createFamily();
    const phone = await openPhone(parent);
    await phone.openLink('porchlight://calendar');
    await phone.pressButton('New event');
    await phone.fillField('Notes (optional)', 'Bring water');

    await phone.page.setViewportSize(KEYBOARD_VIEWPORT);

    await expect(phone.page.getByLabel('Notes (optional)')).toBeInViewport({
      ratio: 1,
    });
  });

  test('a form scrolls to the error of a failed save', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await server.createUser('Dana'));
    await phone.openLink('porchlight://settings');
    await phone.page.getByText('Edit your name, photo and phone').click();
    await phone.page.setViewportSize(KEYBOARD_VIEWPORT);
    await phone.setOnline(false);

    await phone.pressButton('Save');

    await expect(
      phone.page.getByText(/Check your connection/).last(),
    ).toBeInViewport({ratio: 1});
  });

  test("a form shows a picker's error", async ({server, openPhone}) => {
    const {parent} = await server.createFamily();
    const phone = await openPhone(parent);
    await phone.openLink('porchlight://spots');
    await phone.pressButton('Add a Spot');
    await phone.page.setViewportSize(KEYBOARD_VIEWPORT);
    await phone.fillField('Name', 'School');

    await phone.pressButton('Save');

    await expect(
      phone.page.getByText('This Spot needs a location.'),
    ).toBeInViewport({ratio: 1});
  });

  test('a driving warning leaves room for the composer', async ({
    server,
    openPhone,
  }) => {
    const {parent, teen} = await server.createFamily();
    await teen.setGrant(parent, true);
    await teen.sendDrivingPings(server.landmarks.school, 12);
    const phone = await openPhone(parent);
    const {page} = phone;
    await phone.openLink('porchlight://chats');
    await page.getByRole('button', {name: /^Rivera family/}).click();
    await phone.fillField('Message', 'Call me when you get there');
    await page.getByText('Maya is driving').waitFor();

    await phone.setFontScale(LARGEST_FONT_SCALE);
    await page.setViewportSize({...KEYBOARD_VIEWPORT, height: 330});

    await expect(page.getByLabel('Send', {exact: true})).toBeInViewport({
      ratio: 1,
    });
  });
});
