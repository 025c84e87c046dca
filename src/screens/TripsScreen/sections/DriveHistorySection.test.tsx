import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import type {PastDrive} from '@/api/generated';

import DriveHistorySection from './DriveHistorySection';

const DRIVE: PastDrive = {
  startedAt: '2026-06-10T12:10:00Z',
  endedAt: '2026-06-10T12:22:00Z',
  startName: 'Home',
  endName: 'Near 12 Harbor St',
  distanceM: 8047,
  topSpeedMps: 20,
  polyline: '',
};

async function renderDrive(drive: PastDrive) {
  const phone = new TestPhone();
  phone.api.respond('GET /drives', {
    drives: [drive],
    nextBefore: drive.startedAt,
  });
  await renderScreen(phone, DriveHistorySection);
  await screen.findByText('Today');
  return phone;
}

it('shows the time, distance and duration of a drive', async () => {
  await renderDrive(DRIVE);

  expect(screen.getByText('8:10 AM · 5.0 mi · 12 min')).toBeOnTheScreen();
});

it.each([
  ['Home to 12 Harbor St', {}],
  ['Drive to 12 Harbor St', {startName: null}],
  ['Drive from Home', {endName: null}],
  ['Drive', {startName: null, endName: null}],
])('titles a drive "%s"', async (expectedTitle, names) => {
  await renderDrive({...DRIVE, ...names});

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('appends the page before the oldest drive shown', async () => {
  const phone = await renderDrive(DRIVE);
  const drives = [{...DRIVE, startedAt: '2026-06-09T12:10:00Z'}];
  phone.api.respond('GET /drives', {drives, nextBefore: null});

  await pressButton('Show earlier drives');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(phone.api.listRequests('GET /drives').at(-1)?.query).toEqual({
    before: '2026-06-10T12:10:00Z',
  });
});
