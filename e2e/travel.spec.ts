import type {DevServer} from './support/DevServer';
import {expect, test} from './support/fixtures';
import {computeDelayToLocalHourMs} from './support/localTime';

async function createPlusUser(server: DevServer) {
  const user = await server.createUser('Dana');
  await user.setPlan('plus');
  return user;
}

test('tracks a flight and moves its leave-by time with a delay', async ({
  server,
  openPhone,
  advanceTime,
}) => {
  // After midnight the form's date would name yesterday's flight.
  await advanceTime(computeDelayToLocalHourMs(server.getTimeMs(), 12));
  const user = await createPlusUser(server);
  await user.sendPing(server.landmarks.home);
  const phone = await openPhone(user, {position: server.landmarks.home});
  await phone.openLink('porchlight://flights');

  await phone.pressButton('Add a flight');
  await phone.fillField('Flight number', 'ua 999');
  await phone.pressButton('Track this flight');
  await expect(phone.page.getByText(/couldn't find that flight/)).toBeVisible();
  await phone.saveScreenshots('add-flight');
  await phone.fillField('Flight number', 'ua 0123');
  await phone.pressButton('Track this flight');
  const leaveBy = phone.page.getByText(/^Leave by/);
  const originalLeaveBy = await leaveBy.innerText();

  const {flights} = await user.api.get('/flights');
  await server.devApi.post('/flights/delay', flights[0]);

  await expect(phone.page.getByText('45 min late')).toBeVisible();
  await expect(leaveBy).not.toHaveText(originalLeaveBy);
  await expect
    .poll(async () => (await server.listPushes(user)).map(push => push.title))
    .toEqual(['UA 123 is delayed']);
  await phone.saveScreenshots('flights');
});

test('links a car, plans a trip and sends it to the car', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createPlusUser(server), {
    position: server.landmarks.home,
  });
  const destinationButton = phone.page.getByRole('button', {
    name: /^Egret Soccer Complex/,
  });
  await phone.openLink('porchlight://car');
  await phone.fillField('Pairing code', 'car-1234');
  await phone.saveScreenshots('link-car');
  await phone.pressButton('Link car');
  await expect(phone.page.getByText('212 mi of range')).toBeVisible();
  await phone.saveScreenshots('car');

  await phone.openLink('porchlight://trips');
  await phone.pressButton('Plan a trip');
  await phone.page.getByRole('searchbox').fill('Egret Soccer');
  await destinationButton.click();
  const departures = phone.page.getByRole('radio', {name: /min · arrive/});
  await expect(departures).toHaveCount(5);
  await departures.nth(1).click();
  await phone.saveScreenshots('planned-trip');
  await phone.pressButton('Save');

  await destinationButton.click();
  await phone.pressButton('See routes');
  await phone.pressButton('Send to your car');

  await expect(
    phone.page.getByText('Sent Egret Soccer Complex to your car'),
  ).toBeVisible();
  await phone.saveScreenshots('planner-with-car');
});

test('a downgraded user unlinks their car from the paywall', async ({
  server,
  openPhone,
}) => {
  const user = await createPlusUser(server);
  await user.api.post('/car', {body: {pairingCode: 'CAR-1234'}});
  await user.setPlan('free');
  const phone = await openPhone(user);
  const banner = phone.page.getByText(/kept 1 car link/);
  await phone.openLink('porchlight://car');
  await expect(banner).toBeVisible();
  await phone.saveScreenshots('saved-data');

  await phone.pressButton('Delete');
  await phone.pressButton('Delete for good');

  await expect(banner).toBeHidden();
});
