import {expect, test} from './support/fixtures';

test('a restart keeps the session and the offline switch', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'));
  await phone.setOnline(false);

  await phone.restart();

  await expect(phone.page.getByRole('tab', {name: 'Safety'})).toBeVisible();
  expect(await phone.simulate(({network}) => network.isOnline)).toBe(false);
});

test.describe('simulator panel', () => {
  // An emulated color scheme would override the frame's.
  test.use({hasDemoFamily: true, colorScheme: null});

  test.beforeEach(async ({page, server}) => {
    await page.goto(`${server.url}/dev/preview/`);
    await page.getByText(/at 0 m\/s/).waitFor();
  });

  test('drives the owner along a route', async ({page, server}) => {
    const owner = await server.signInDemoMember('Dana');

    await page.getByRole('button', {name: 'Drive', exact: true}).click();

    await expect
      .poll(async () => (await owner.api.get('/circle/map')).members)
      .toContainEqual(
        expect.objectContaining({userId: owner.id, speedMps: 15}),
      );
  });

  test('switches the app to dark mode', async ({page}) => {
    await page.getByLabel('Appearance').selectOption('dark');

    const tab = page.frameLocator('iframe').getByRole('tab', {name: 'Safety'});
    await expect(tab.getByText('Safety')).toHaveCSS(
      'color',
      'rgb(163, 172, 189)',
    );
  });
});
