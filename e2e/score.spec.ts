import {expect, test} from './support/fixtures';
import {computeDelayToLocalHourMs} from './support/localTime';
import type {Phone} from './support/Phone';

const HOUR_MS = 60 * 60_000;
const OUTSIDE_TOWN = {lat: 44, lng: -74};

async function pickTime(phone: Phone, time: string) {
  await phone.page.getByRole('radio').last().click();
  await phone.page.getByRole('textbox', {name: 'Pick a time'}).fill(time);
  await phone.pressButton('OK');
}

test('check 12: the score changes from 12:00 to 23:00 at ten incidents from 23:00', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  await advanceTime(computeDelayToLocalHourMs(server.getTimeMs(), 10));
  const yesterdayMs = server.getTimeMs() - 24 * HOUR_MS;
  const occurredAt = new Date(
    yesterdayMs + computeDelayToLocalHourMs(yesterdayMs, 23),
  );
  await server.devApi.put('/incidents', {
    incidents: Array(10).fill({...OUTSIDE_TOWN, occurredAt}),
  });
  const user = await server.createUser('Dana');
  await user.setHome(OUTSIDE_TOWN);
  const phone = await openPhone(user);
  const {page} = phone;
  const map = page.getByRole('group', {name: 'Family map'});
  await phone.hold(map, 1000, {x: 120, y: 340});

  await pickTime(phone, '12:00');
  await expect(page.getByText('Low at 12 PM')).toBeVisible();
  await expect(page.getByLabel('Worry Score 1 out of 10')).toBeVisible();

  await pickTime(phone, '23:00');
  await expect(page.getByLabel('Worry Score 3 out of 10')).toBeVisible();
  await expect(page.getByText('10 reports in 90 days')).toBeVisible();
});

test('the Safety tab leads to the score around the user', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  await advanceTime(computeDelayToLocalHourMs(server.getTimeMs(), 17));
  const phone = await openPhone(await server.createUser('Dana'), {
    position: server.landmarks.downtown,
  });
  const {page} = phone;
  await page.getByRole('tab', {name: 'Safety'}).click();
  await expect(page.getByText('Worry Score around you')).toBeVisible();
  await phone.saveScreenshots('safety');

  await page.getByText('Worry Score around you').click();
  await page.getByRole('radio', {name: '11 PM'}).click();

  await expect(page.getByText('High at 11 PM')).toBeVisible();
  await phone.saveScreenshots('worry-score');
});

test('a tornado warning takes the headline where there is no crime data', async ({
  server,
  openPhone,
}) => {
  await server.devApi.post('/storms/tornado', OUTSIDE_TOWN);
  const phone = await openPhone(await server.createUser('Dana'), {
    position: OUTSIDE_TOWN,
  });

  await phone.openLink('porchlight://score');

  await expect(
    phone.page.getByRole('heading', {name: 'Tornado warning until'}),
  ).toBeVisible();
  await expect(phone.page.getByLabel('No Worry Score')).toBeVisible();
  await phone.saveScreenshots('worry-score-warning');
});

test('a misspelled destination gets its threat report', async ({
  server,
  openPhone,
}) => {
  const {home} = server.landmarks;
  const phone = await openPhone(await server.createUser('Dana'), {
    position: home,
  });
  const {page} = phone;
  await phone.openLink('porchlight://threat-report');
  await phone.pressButton('Choose a destination');

  await page.getByRole('searchbox').fill('scool');
  const result = page.getByRole('button', {name: 'High School'});
  await expect(result).toBeVisible();
  await phone.saveScreenshots('place-search');
  await result.click();

  await expect(page.getByText('What gets reported')).toBeVisible();
  await phone.saveScreenshots('threat-report');
  await page.getByText(/^Police reports through/).scrollIntoViewIfNeeded();
  await phone.saveScreenshots('threat-report-charts');
});

test('a pin on the map gets its threat report', async ({server, openPhone}) => {
  const user = await server.createUser('Dana');
  await user.setHome(server.landmarks.home);
  const phone = await openPhone(user, {position: server.landmarks.downtown});
  await phone.openLink('porchlight://threat-report');
  await phone.pressButton('Choose a destination');
  await phone.saveScreenshots('place-picker');

  await phone.pressButton('Choose on the map');
  await expect(phone.page.getByText('Dropped pin')).toBeHidden();
  await phone.saveScreenshots('place-pin');
  await phone.pressButton('Use this spot');

  await expect(phone.page.getByText('What gets reported')).toBeVisible();
});

test('the crime layer shows its legend over the town', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Dana'), {
    position: server.landmarks.downtown,
  });
  await phone.pressButton('Map layers');

  await phone.page.getByRole('switch', {name: 'Crime heat'}).click();
  await phone.pressButton('Close');

  await expect(phone.page.getByText('More crime reports')).toBeVisible();
  await phone.saveScreenshots('crime-heat');
});
