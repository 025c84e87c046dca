import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import TrackersScreen from './TrackersScreen';

it('links to Settings when Bluetooth access is blocked', async () => {
  const phone = new TestPhone();
  phone.services.permissions.statuses.bluetooth = 'blocked';
  await renderScreen(phone, TrackersScreen);

  fireEvent.press(screen.getByText('Open Settings'));

  expect(phone.services.permissions.openedSettings).toEqual(['bluetooth']);
});

it('says that it is not scanning while Bluetooth is off', async () => {
  const phone = new TestPhone();
  phone.services.bluetooth.setState('off');

  await renderScreen(phone, TrackersScreen);

  expect(screen.getByText(/Bluetooth is off/)).toBeOnTheScreen();
  expect(screen.getByText('Not scanning')).toBeOnTheScreen();
});

it('tells an iPhone user what iOS hides', async () => {
  const phone = new TestPhone();
  phone.services.device.platform = 'ios';

  await renderScreen(phone, TrackersScreen);

  expect(screen.getByText(/iPhone hides/)).toBeOnTheScreen();
});
