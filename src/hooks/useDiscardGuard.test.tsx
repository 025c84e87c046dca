import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import Button from '@/components/Button';
import Screen from '@/components/Screen';

import {useDiscardGuard} from './useDiscardGuard';

function EditedForm() {
  const leave = useDiscardGuard(true);
  return (
    <Screen title="Form">
      <Button label="Save" onPress={leave} />
    </Screen>
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

beforeEach(() => renderScreen(new TestPhone(), EditedForm));

it('stays on the form when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('leaves the form when the user discards the changes', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Form')).toBeNull();
});

it('leaves a saved form without asking', async () => {
  await pressButton('Save');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
