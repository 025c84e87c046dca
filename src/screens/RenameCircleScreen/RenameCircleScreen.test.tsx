import {createTestCircle} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import RenameCircleScreen from './RenameCircleScreen';

beforeEach(async () => {
  const phone = new TestPhone();
  phone.api.respond('PATCH /circle', createTestCircle());
  await renderScreen(phone, RenameCircleScreen);
  fireEvent.changeText(screen.getByLabelText('Circle name'), 'The Riveras');
});

it('asks before discarding a typed name', async () => {
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without asking after a save', async () => {
  await pressButton('Save');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
