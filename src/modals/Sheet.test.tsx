import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import Button from '@/components/Button';

import {useConfirm} from './ConfirmProvider';

function ConfirmingScreen({navigation}) {
  const confirm = useConfirm();
  return (
    <>
      <Button
        label="Open"
        onPress={() => confirm({title: 'End this trip?', confirmLabel: 'End'})}
      />
      <Button label="Push" onPress={() => navigation.push('Previous')} />
      <Button
        label="Update"
        onPress={() => navigation.setParams({view: 'month'})}
      />
    </>
  );
}

async function pressCoveredButton(label: string) {
  fireEvent.press(screen.getByText(label, {includeHiddenElements: true}));
  await advanceTime();
}

beforeEach(async () => {
  await renderScreen(new TestPhone(), ConfirmingScreen);
  await pressButton('Open');
});

it('closes when another screen opens', async () => {
  await pressCoveredButton('Push');

  expect(screen.queryByText('End this trip?')).toBeNull();
});

it("stays open when its screen's parameters change", async () => {
  await pressCoveredButton('Update');

  expect(screen.getByText('End this trip?')).toBeOnTheScreen();
});
