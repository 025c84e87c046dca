import {renderScreen} from '@dev/testing/renderScreen';
import {
  createHurricane,
  createSafetyCheck,
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {SafetyCheck, StormFeature} from '@/api/generated';

import StormChips from './StormChips';

function renderChips(features: StormFeature[], check?: SafetyCheck) {
  const phone = new TestPhone();
  phone.api.respond('GET /storms', createStormReport({features}));
  phone.api.respond('GET /safety-check', {check});
  return renderScreen(phone, StormChips);
}

it.each([
  ['Storm in 31 h', createHurricane()],
  ['Tornado warning', createTornadoWarning()],
  ['Tornado warning nearby', createTornadoWarning({coversHome: false})],
])('opens the storm from the chip "%s"', async (label, storm) => {
  const {navigations} = await renderChips([storm]);

  fireEvent.press(screen.getByText(label));

  expect(navigations).toMatchObject([
    {name: 'Storms', params: {stormId: storm.id}},
  ]);
});

it('shows no chip for an advisory', async () => {
  await renderChips([
    createTornadoWarning({name: 'Frost Advisory', level: 'advisory'}),
  ]);

  expect(screen.queryByRole('button')).toBeNull();
});

it('leads to an unanswered safety check', async () => {
  const {navigations} = await renderChips([], createSafetyCheck());

  fireEvent.press(screen.getByText('Are you safe?'));

  expect(navigations).toMatchObject([{name: 'SafetyCheck'}]);
});
