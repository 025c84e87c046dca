import {HOME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {createTestScore} from '@dev/testing/scoreFixtures';
import {TestPhone} from '@dev/testing/TestPhone';
import {act, screen} from '@testing-library/react-native';

import OwnScoreChip from './OwnScoreChip';

const DISTANT_POINT = {lat: HOME.lat + 0.01, lng: HOME.lng};

async function renderChip(score: number | null, paused = false) {
  const phone = new TestPhone({user: {paused}});
  phone.api.respond('GET /score', createTestScore({score}));
  phone.services.geolocation.setPosition(HOME);
  await renderScreen(phone, OwnScoreChip);
  return phone;
}

it('updates the score after the user moves', async () => {
  const phone = await renderChip(3);
  phone.api.respond(
    'GET /score',
    createTestScore({...DISTANT_POINT, score: 7}),
  );

  act(() => phone.services.geolocation.setPosition(DISTANT_POINT));

  expect(
    await screen.findByLabelText('Worry Score 7. Around you'),
  ).toBeOnTheScreen();
});

it('hides the score of a previous place while offline', async () => {
  const phone = await renderChip(3);
  await phone.setOnline(false);

  act(() => phone.services.geolocation.setPosition(DISTANT_POINT));

  expect(await screen.findByText('Score unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('3')).toBeNull();
});

it('says that there is no crime data', async () => {
  await renderChip(null);

  expect(screen.getByText('No crime data here')).toBeOnTheScreen();
});

it('sends no position while paused', async () => {
  const phone = await renderChip(3, true);

  expect(screen.getByText('Score paused')).toBeOnTheScreen();
  expect(phone.api.listRequests('GET /score')).toEqual([]);
});
