import {expect, test} from './support/fixtures';

test('an open sheet does not cover the SOS screen that a link opens', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'));
  await phone.openLink('porchlight://settings');
  await phone.pressButton('Sign out');
  await phone.page.getByRole('button', {name: 'Cancel'}).click({trial: true});

  await phone.openLink('porchlight://sos');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that closes before its opening animation leaves the screen', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'));
  const {page} = phone;
  await phone.openLink('porchlight://settings');
  await page.evaluate(() => {
    new MutationObserver((_records, observer) => {
      const button = document.querySelector<HTMLElement>('[aria-label=Cancel]');
      if (button) {
        observer.disconnect();
        button.click();
        document.body.dataset.cancelled = 'true';
      }
    }).observe(document.body, {childList: true, subtree: true});
  });

  await phone.pressButton('Sign out');

  await expect(page.locator('body')).toHaveAttribute('data-cancelled');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
