import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import JoinCircleScreen from '.';

it('fills in the code of an invite link without joining', async () => {
  const phone = new TestPhone({circle: null});

  await renderScreen(phone, JoinCircleScreen, {inviteCode: 'K7M2QX'});

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
  expect(phone.api.listRequests('POST /circle/join')).toEqual([]);
});

it.each([' K7M 2QX ', 'K7M-2QX', 'Join us, or open porchlight://join/K7M2QX'])(
  'extracts the code from %j',
  async text => {
    await renderScreen(new TestPhone({circle: null}), JoinCircleScreen);

    fireEvent.changeText(screen.getByLabelText('Invite code'), text);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
  },
);
