import {expect, test} from './support/fixtures';

test('the protection checklist fixes each item in one tap', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.api.put('/sos/contacts', {body: {contactIds: [parent.id]}});
  const phone = await openPhone(teen, {
    permissions: {backgroundLocation: 'denied', unrestrictedBattery: 'denied'},
  });
  await phone.openLink('porchlight://protection');
  await expect(phone.page.getByText('8 of 10 on')).toBeVisible();
  await phone.saveScreenshots('protection-incomplete');

  await phone.pressButton('Allow: Location all the time');
  await phone.pressButton('Allow: Unrestricted battery');

  await expect(phone.page.getByText('Everything is on')).toBeVisible();
  await phone.saveScreenshots('protection-complete');
});
