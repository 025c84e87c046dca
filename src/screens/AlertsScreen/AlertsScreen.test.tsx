import {MAYA_ID} from '@dev/testing/fixtures';
import {respondWithPlaces, SCHOOL} from '@dev/testing/placeFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import AlertsScreen from '.';

const getSwitch = (name: string) => screen.getByRole('switch', {name});

async function renderAlerts(phone = new TestPhone()) {
  respondWithPlaces(phone, [{kind: 'arrival', targetId: SCHOOL.id}]);
  phone.api.respond('GET /circle/map', {
    members: [{userId: MAYA_ID, status: 'paused'}],
  });
  await renderScreen(phone, AlertsScreen);
  await screen.findByText('School');
  return phone;
}

it("does not apply a Spot's switch to Home", async () => {
  await renderAlerts();

  expect(screen.getByText('Departures only')).toBeOnTheScreen();
  expect(getSwitch('Someone arrives')).toBeChecked();
});

it('keeps two switches that are pressed in quick succession', async () => {
  await renderAlerts();

  fireEvent.press(getSwitch('Low battery'));
  fireEvent.press(getSwitch('Maya'));
  await advanceTime(100);

  expect(getSwitch('Low battery')).not.toBeChecked();
  expect(getSwitch('Maya')).not.toBeChecked();
  expect(getSwitch('Leo')).toBeChecked();
});

it('restores a switch when saving it fails', async () => {
  const phone = await renderAlerts();
  phone.api.refuse('PUT /alert-settings', 404, {message: 'Not in your circle'});

  fireEvent.press(getSwitch('Maya'));

  expect(await screen.findByText('Not in your circle')).toBeOnTheScreen();
  await advanceTime();
  expect(getSwitch('Maya')).toBeChecked();
});

it('says which members cannot cause an alert', async () => {
  await renderAlerts();

  expect(getSwitch('Maya')).toHaveTextContent(/No alerts while paused/);
  expect(getSwitch('Leo')).toHaveTextContent(/until they share with you/);
});

it('says that alerts need a Family plan', async () => {
  await renderAlerts(new TestPhone({user: {features: ['spots']}}));

  expect(
    screen.getByText(/need a circle with a Family plan/),
  ).toBeOnTheScreen();
});
