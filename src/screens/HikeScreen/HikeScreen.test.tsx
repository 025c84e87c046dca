import {createTestHike, HikeTestPhone} from '@dev/testing/hikeFixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {screen} from '@testing-library/react-native';

import {HIKE_QUEUE} from '@/background/hikes/hikeActions';

import HikeScreen from './HikeScreen';

const HIKE_ID = '00000000-0000-4000-8000-0000000000a1';

let phone: HikeTestPhone;

async function renderQueuedHike() {
  phone.session.outbox
    .getQueue(HIKE_QUEUE)
    .enqueue({id: HIKE_ID, hike: createTestHike()});
  await renderScreen(phone, HikeScreen, {hikeId: HIKE_ID});
}

beforeEach(async () => {
  phone = new HikeTestPhone();
  await phone.start();
});

it('exports a hike that has not been uploaded, offline', async () => {
  await phone.setOnline(false);
  await renderQueuedHike();

  await pressButton('Export GPX');

  expect(phone.services.share.sharedFiles).toMatchObject([
    {name: 'hike-2026-06-10-1200.gpx', mimeType: 'application/gpx+xml'},
  ]);
});

it('keeps a refused hike for another try', async () => {
  phone.api.refuse('PUT /hikes/{id}', 409, {message: 'Delete one.'});
  await renderQueuedHike();
  expect(screen.getByText(/wasn't uploaded. Delete one./)).toBeOnTheScreen();
  phone.api.respond('PUT /hikes/{id}');

  await pressButton('Try again');

  expect(phone.session.outbox.getQueue(HIKE_QUEUE).getItems()).toEqual([]);
});

it('deletes a hike after a confirmation', async () => {
  phone.api.respond('GET /hikes/{id}', createTestHike());
  await renderScreen(phone, HikeScreen, {hikeId: HIKE_ID});

  await pressButton('Delete hike');
  await pressButton('Delete');

  expect(phone.api.listRequests(`DELETE /hikes/${HIKE_ID}`)).toHaveLength(1);
  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('offers no export without a track', async () => {
  phone.api.respond('GET /hikes/{id}', createTestHike({points: []}));

  await renderScreen(phone, HikeScreen, {hikeId: HIKE_ID});

  expect(await screen.findByText('No track')).toBeOnTheScreen();
  expect(screen.queryByText('Export GPX')).toBeNull();
});
