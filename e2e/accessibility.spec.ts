import type {Page} from '@playwright/test';

import {DENIED_PERMISSIONS} from '../dev/fakes/permissions';
import {expect, test} from './support/fixtures';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** Returns the markup of each control without an accessible name, once the screen has loaded. */
async function listUnnamedControls(page: Page): Promise<string[]> {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  return CONTROL_ROLES.map(role => page.getByRole(role, {name: /^$/}))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(elements => elements.map(element => element.outerHTML));
}

test('each tab and linked screen names all its controls for a new solo user', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Alex'), {
    permissions: DENIED_PERMISSIONS,
  });
  const {page} = phone;
  const tabs = page.getByRole('tab');
  const linkPaths = await phone.simulate(simulator => simulator.linkPaths);
  expect(linkPaths).toContain('settings');
  await expect(tabs).toHaveCount(5);

  for (const name of await tabs.allInnerTexts()) {
    await page.getByRole('tab', {name}).click();
    expect.soft(await listUnnamedControls(page), name).toEqual([]);
  }
  for (const linkPath of linkPaths) {
    // A path parameter keeps its placeholder, which is an ID that does not exist.
    await phone.openLink(`porchlight://${linkPath}`);
    await expect(tabs, linkPath).toHaveCount(0);
    expect.soft(await listUnnamedControls(page), linkPath).toEqual([]);
    await page
      .getByRole('button', {name: /^(Back|Done)$/})
      .first()
      .click();
  }
});
