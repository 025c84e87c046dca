import {expect, test} from './support/fixtures';

test('shows the paywall when a free user opens Trackers', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'));
  await phone.openLink('porchlight://safety');

  await phone.page.getByRole('button', {name: /Trackers/}).click();

  await expect(phone.page.getByRole('radio', {name: /^Core/})).toBeVisible();
  await expect(phone.page.getByText('Run a follow check')).toBeHidden();
});

test('lists a tag that came along on a follow check', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser('Dana');
  await user.setPlan('core');
  const {lat, lng} = server.landmarks.downtown;
  const phone = await openPhone(user, {position: {lat, lng}});
  const {page} = phone;
  await phone.simulate(({bluetooth}) => {
    bluetooth.scanStarts.subscribe(() =>
      bluetooth.advertise({deviceId: 'tag', serviceUuids: ['fe33']}),
    );
  });
  await phone.openLink('porchlight://trackers');
  await page.getByText('Run a follow check').click();
  await phone.saveScreenshots('follow-check-start');

  await page.getByRole('button', {name: 'Start'}).click();
  for (const step of [0, 1, 2]) {
    await phone.setPosition({lat: lat + step * 0.003, lng});
    await page.clock.runFor(30_000);
  }
  await phone.saveScreenshots('follow-check-progress');
  await page.getByRole('button', {name: 'End', exact: true}).click();

  await expect(page.getByText('1 device came along')).toBeVisible();
  await phone.saveScreenshots('follow-check-result');
});
