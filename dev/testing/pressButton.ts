import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './TestPhone';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}
