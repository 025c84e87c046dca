import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import Screen from './Screen';

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

function InsetScreen() {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Screen />
    </SafeAreaInsetsContext>
  );
}

function emitKeyboardEvent(name: string, height: number) {
  act(() => DeviceEventEmitter.emit(name, {endCoordinates: {height}}));
}

function expectBottomPadding(paddingBottom: number) {
  expect(screen.getByTestId('screen')).toHaveStyle({paddingBottom});
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide', 0);
  jest.restoreAllMocks();
});

it("ends at the top of iOS's keyboard as it starts to open", async () => {
  await renderScreen(new TestPhone(), InsetScreen);

  emitKeyboardEvent('keyboardWillShow', 300);

  expectBottomPadding(300);
});

it("adds the navigation bar to the height of Android's keyboard", async () => {
  await renderScreen(new TestPhone(), InsetScreen);
  jest.replaceProperty(Platform, 'OS', 'android');

  emitKeyboardEvent('keyboardDidShow', 300);

  expectBottomPadding(334);
});

it('avoids a keyboard that stays open from the previous screen', async () => {
  await renderScreen(new TestPhone(), InsetScreen);
  emitKeyboardEvent('keyboardDidShow', 300);
  screen.unmount();

  await renderScreen(new TestPhone(), InsetScreen);

  expectBottomPadding(300);
});

it('returns to the safe area when the keyboard closes', async () => {
  await renderScreen(new TestPhone(), InsetScreen);
  emitKeyboardEvent('keyboardDidShow', 300);

  emitKeyboardEvent('keyboardDidHide', 0);

  expectBottomPadding(34);
});
