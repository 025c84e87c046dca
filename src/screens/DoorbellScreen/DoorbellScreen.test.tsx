import {DANA_ID, LEO_ID, MAYA_ID, START_TIME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {DoorbellRing} from '@/api/generated';

import DoorbellScreen from '.';

const RING: DoorbellRing = {
  id: '00000000-0000-4000-8000-0000000000b1',
  ownerId: DANA_ID,
  rangAt: START_TIME,
  presences: [
    {userId: DANA_ID, status: 'away'},
    {userId: MAYA_ID, status: 'nearly_home'},
    {userId: LEO_ID, status: 'unknown'},
  ],
};

async function renderDoorbell(ownerId: string) {
  const phone = new TestPhone();
  phone.api.respond('GET /doorbell', {
    isConnected: true,
    doorbells: [{ownerId, name: 'Front door'}],
  });
  phone.api.respond('GET /doorbell/rings', {rings: [RING]});
  await renderScreen(phone, DoorbellScreen);
  await screen.findByText('Today, 12 PM');
  return phone;
}

it('says that doorbells are not connected', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /doorbell', {isConnected: false, doorbells: []});

  await renderScreen(phone, DoorbellScreen);

  expect(
    await screen.findByText('Doorbells are not connected'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Link a doorbell')).toBeNull();
});

it('lists each member under their presence at a ring', async () => {
  await renderDoorbell(DANA_ID);

  const actual = screen
    .getAllByText(/^[\w ]+: /)
    .map(line => line.props.children);
  expect(actual).toEqual(['Nearly home: Maya', 'Away: you', 'Unknown: Leo']);
});

it('unlinks after a confirmation', async () => {
  const phone = await renderDoorbell(DANA_ID);
  phone.api.respond('DELETE /doorbell', () =>
    phone.api.respond('GET /doorbell', {isConnected: true, doorbells: []}),
  );

  fireEvent.press(screen.getByLabelText('Unlink doorbell'));
  fireEvent.press(await screen.findByLabelText('Unlink'));

  expect(await screen.findByText('No doorbell yet')).toBeOnTheScreen();
});

it("does not offer to unlink another member's doorbell", async () => {
  await renderDoorbell(MAYA_ID);

  expect(screen.getByText("At Maya's Home")).toBeOnTheScreen();
  expect(screen.queryByText('Unlink')).toBeNull();
});
