import {MAYA_ID} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import CircleScreen from '.';

it('shares the invite code with a link', async () => {
  const phone = new TestPhone();
  await renderScreen(phone, CircleScreen);

  fireEvent.press(screen.getByText('Share invite'));

  expect(phone.services.share.sharedTexts).toEqual([
    'Join Rivera family on Porchlight. Enter the invite code K7M2QX in the app, or open porchlight://join/K7M2QX',
  ]);
});

it("hides the owner's controls from a member", async () => {
  await renderScreen(new TestPhone({user: {id: MAYA_ID}}), CircleScreen);

  expect(screen.getByText('Maya (you)')).toBeVisible();
  expect(screen.queryAllByLabelText(/^(Remove|Rename|Get a new code)/)).toEqual(
    [],
  );
});

it('names the next owner before the owner leaves', async () => {
  await renderScreen(new TestPhone(), CircleScreen);

  fireEvent.press(screen.getByText('Leave circle'));

  expect(screen.getByText(/Maya will become the owner/)).toBeVisible();
});
