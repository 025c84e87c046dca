import {LEO_ID, MAYA_ID} from '@dev/testing/fixtures';
import {respondWithGrants} from '@dev/testing/locationFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SharingScreen from './SharingScreen';

const getToggle = (name: string) =>
  screen.getByRole('switch', {name: `Share my location with ${name}`});

async function renderSharing(phone = new TestPhone()) {
  respondWithGrants(phone, [LEO_ID]);
  return {phone, ...(await renderScreen(phone, SharingScreen))};
}

it('shows each other member with their grant', async () => {
  await renderSharing();

  expect(screen.getAllByRole('switch')).toHaveLength(2);
  expect(getToggle('Maya')).not.toBeChecked();
  expect(getToggle('Leo')).toBeChecked();
});

it('turns a grant on', async () => {
  const {phone} = await renderSharing();

  fireEvent.press(getToggle('Maya'));
  await advanceTime();

  expect(getToggle('Maya')).toHaveTextContent(/Can see you/);
  expect(phone.api.listRequests('PUT /grants')).toMatchObject([
    {body: {toUserId: MAYA_ID, enabled: true}},
  ]);
});

it('shows an offline change as not yet saved', async () => {
  const {phone} = await renderSharing();
  await phone.setOnline(false);

  fireEvent.press(getToggle('Leo'));

  expect(getToggle('Leo')).not.toBeChecked();
  expect(getToggle('Leo')).toHaveTextContent(/Saves when you're online/);
});

it('never sends a grant that was withdrawn while offline', async () => {
  const {phone} = await renderSharing();
  await phone.setOnline(false);

  fireEvent.press(getToggle('Maya'));
  fireEvent.press(getToggle('Maya'));
  await advanceTime(10_000);
  await phone.setOnline(true);
  await advanceTime(10_000);

  expect(phone.api.listRequests('PUT /grants')).toMatchObject([
    {body: {toUserId: MAYA_ID, enabled: false}},
  ]);
});

it('leads to the plans when the circle has no Family plan', async () => {
  const {navigations} = await renderSharing(
    new TestPhone({user: {features: []}}),
  );

  fireEvent.press(screen.getByText('See plans'));

  expect(navigations).toMatchObject([
    {name: 'Plan', params: {feature: 'location_sharing'}},
  ]);
});
