import {pickDateTime} from '@dev/testing/calendarFixtures';
import {HikeTestPhone} from '@dev/testing/hikeFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {fireEvent, screen} from '@testing-library/react-native';

import {hikeRecordingAtom} from '@/atoms/hike';

import NewHikeScreen from './NewHikeScreen';

let phone: HikeTestPhone;

beforeEach(async () => {
  phone = new HikeTestPhone();
  await renderScreen(phone, NewHikeScreen);
});

it('registers a check-in that names the trail', async () => {
  fireEvent.changeText(screen.getByLabelText('Trail (optional)'), ' Ridge ');

  await pressButton('Start hike');

  expect(phone.listBodies('POST /check-ins')).toMatchObject([
    {kind: 'hike', timeoutS: 14_400, note: 'Ridge'},
  ]);
});

it('accepts a return on another day', async () => {
  await pickDateTime(/^Return date/, '2026-06-11T09:00:00');

  await pressButton('Start hike');

  expect(phone.listBodies('POST /check-ins')).toMatchObject([
    {timeoutS: 21 * 3600},
  ]);
});

it('records without a return time', async () => {
  fireEvent.press(screen.getByText('None'));

  await pressButton('Start hike');

  expect(phone.session.store.get(hikeRecordingAtom)?.checkInId).toBeNull();
});

it.each([
  [/^Return time/, '2026-06-10T11:00:00', /That time has passed/],
  [/^Return date/, '2026-06-18T00:00:00', /within the next 7 days/],
])('refuses %s %s', async (label, localTime, expectedMessage) => {
  await pickDateTime(label, localTime);

  await pressButton('Start hike');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(phone.session.store.get(hikeRecordingAtom)).toBeNull();
});
