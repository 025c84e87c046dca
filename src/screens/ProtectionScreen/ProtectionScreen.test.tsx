import {renderScreen} from '@dev/testing/renderScreen';
import {SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {act, fireEvent, screen} from '@testing-library/react-native';

import ProtectionScreen from './ProtectionScreen';

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

it('turns on a missing permission in one tap', async () => {
  const phone = new SosTestPhone();
  phone.services.permissions.statuses.unrestrictedBattery = 'denied';
  await renderScreen(phone, ProtectionScreen);

  await pressButton('Allow: Unrestricted battery');

  expect(screen.getByText('Everything is on')).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  const phone = new SosTestPhone();
  phone.services.permissions.statuses.preciseLocation = 'blocked';
  await renderScreen(phone, ProtectionScreen);

  await pressButton('Settings: Precise location');

  expect(phone.services.permissions.openedSettings).toEqual([
    'preciseLocation',
  ]);
});

it('shows a permission that was revoked while the app was running', async () => {
  const phone = new SosTestPhone();
  await renderScreen(phone, ProtectionScreen);

  phone.services.permissions.statuses.backgroundLocation = 'denied';
  act(() => phone.services.appState.setForeground(true));
  await advanceTime();

  expect(screen.getByText('9 of 10 on')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Allow: Location all the time'}),
  ).toBeOnTheScreen();
});

it('leaves out a permission that the platform lacks', async () => {
  const phone = new SosTestPhone();
  phone.services.permissions.statuses.fullScreenAlerts = 'unavailable';

  await renderScreen(phone, ProtectionScreen);

  expect(screen.queryByText('Full-screen alerts')).not.toBeOnTheScreen();
});

it('warns about silent mode when critical alerts are unavailable', async () => {
  const phone = new SosTestPhone();
  phone.services.permissions.statuses.criticalAlerts = 'unavailable';

  await renderScreen(phone, ProtectionScreen);

  expect(screen.getByText(/Keep the ringer on/)).toBeOnTheScreen();
});

it('does not ask for Bluetooth on a plan without trackers', async () => {
  const phone = new SosTestPhone({user: {features: []}});
  phone.services.permissions.statuses.bluetooth = 'denied';

  await renderScreen(phone, ProtectionScreen);

  expect(screen.getByText('Everything is on')).toBeOnTheScreen();
});

it('leads a user without contacts to SOS contacts', async () => {
  const phone = new SosTestPhone();
  phone.api.respond('GET /sos/contacts', {
    contactIds: [],
    externalContacts: [],
  });
  const {navigations} = await renderScreen(phone, ProtectionScreen);

  await pressButton('Add: SOS contacts');

  expect(navigations).toMatchObject([{name: 'SosContacts'}]);
});

it('does not count contacts that it could not load', async () => {
  const phone = new SosTestPhone();
  phone.services.network.setOnline(false);

  await renderScreen(phone, ProtectionScreen);

  expect(
    await screen.findByRole('button', {name: 'Retry: SOS contacts'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('9 of 10 on')).toBeOnTheScreen();
});
