import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import {isOnboardingPendingAtom} from '@/atoms/onboarding';
import {PERMISSION_NAMES} from '@/services/permissions';

import OnboardingScreen from '.';

function createFreshInstall() {
  const phone = new TestPhone({user: {homeLat: null, homeLng: null}});
  PERMISSION_NAMES.forEach(name => {
    phone.services.permissions.statuses[name] = 'denied';
  });
  return phone;
}

async function startOnboarding(phone: TestPhone) {
  await phone.start();
  phone.session.store.set(isOnboardingPendingAtom, true);
  await renderScreen(phone, OnboardingScreen);
}

async function pressRepeatedly(label: RegExp, pressCount: number) {
  for (let index = 0; index < pressCount; index++) {
    fireEvent.press(screen.getByRole('button', {name: label}));
    await advanceTime();
  }
}

it('requests foreground location before background location', async () => {
  const phone = createFreshInstall();
  await startOnboarding(phone);

  await pressRepeatedly(/^Allow/, 5);

  expect(phone.services.permissions.requestedNames).toEqual([
    'location',
    'backgroundLocation',
    'notifications',
    'bluetooth',
    'motion',
  ]);
});

it('omits background location after location is refused', async () => {
  const phone = createFreshInstall();
  phone.services.permissions.requestResults.location = 'blocked';
  await startOnboarding(phone);

  fireEvent.press(screen.getByText('Allow location'));

  expect(await screen.findByText('Allow notifications')).toBeVisible();
});

it('finishes without a system prompt when every step is skipped', async () => {
  const phone = createFreshInstall();
  await startOnboarding(phone);

  await pressRepeatedly(/^Skip/, 5);

  expect(phone.services.permissions.requestedNames).toEqual([]);
  expect(phone.session.store.get(isOnboardingPendingAtom)).toBe(false);
});

it('finishes at once for a user who has a Home and every permission', async () => {
  const phone = new TestPhone();

  await startOnboarding(phone);

  expect(phone.session.store.get(isOnboardingPendingAtom)).toBe(false);
});
