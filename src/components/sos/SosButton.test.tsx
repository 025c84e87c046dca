import {renderScreen} from '@dev/testing/renderScreen';
import {SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import SosButton from './SosButton';

let phone: SosTestPhone;

async function holdButton(durationMs: number) {
  const gesture = createGestureController('sosHold');
  act(() => {
    gesture.begin();
    gesture.activate();
  });
  await advanceTime(durationMs);
  act(() => gesture.end());
  await advanceTime(1000);
}

beforeEach(() => {
  phone = new SosTestPhone();
});

it.each([
  [1000, 0],
  [1499, 0],
  [1500, 1],
  [5000, 1],
])('after a hold of %d ms has sent %d SOS', async (durationMs, expected) => {
  await renderScreen(phone, SosButton);

  await holdButton(durationMs);

  expect(phone.listBodies('POST /sos')).toHaveLength(expected);
});

it('explains the hold after a tap', async () => {
  await renderScreen(phone, SosButton);

  await holdButton(100);

  expect(screen.getByText(/hold the button/)).toBeOnTheScreen();
});

it('opens an active SOS on a tap', async () => {
  const {navigations} = await renderScreen(phone, SosButton);
  await holdButton(1500);

  await holdButton(100);

  expect(navigations).toMatchObject([{name: 'Sos'}, {name: 'Sos'}]);
  expect(phone.listBodies('POST /sos')).toHaveLength(1);
});

it.each(['accessibilityAction', 'accessibilityTap'])(
  'asks before sending on %s',
  async eventName => {
    await renderScreen(phone, SosButton);

    fireEvent(screen.getByRole('button', {name: 'SOS'}), eventName);
    await advanceTime();
    expect(phone.listBodies('POST /sos')).toHaveLength(0);
    fireEvent.press(screen.getByRole('button', {name: 'Send SOS'}));
    await advanceTime();

    expect(phone.listBodies('POST /sos')).toHaveLength(1);
  },
);
