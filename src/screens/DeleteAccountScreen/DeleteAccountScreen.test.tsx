import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import DeleteAccountScreen from '.';

async function submitDeletion(phone: TestPhone, answerLabel: string) {
  await renderScreen(phone, DeleteAccountScreen);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByText('Delete my account'));
  fireEvent.press(await screen.findByText(answerLabel));
  await advanceTime();
}

it('deletes nothing without confirmation', async () => {
  const phone = new TestPhone();

  await submitDeletion(phone, 'Keep my account');

  expect(phone.api.listRequests('POST /me/deletion')).toEqual([]);
});

it("clears the phone's data when the socket closes before the response", async () => {
  const phone = new TestPhone();
  phone.api.respond('POST /me/deletion', () =>
    phone.services.socket.disconnect(4401),
  );
  await phone.start();
  const {storage} = phone.session;
  storage.setItem('sightings', '[]');

  await submitDeletion(phone, 'Delete everything');

  expect(storage.listKeys()).toEqual([]);
});
