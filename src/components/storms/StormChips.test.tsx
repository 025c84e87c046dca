import {renderScreen} from '@dev/testing/renderScreen';
import {
  createHurricane,
  createSafetyCheck,
  createStormFeeds,
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {SafetyCheck, StormReport} from '@/api/generated';

import StormChips from './StormChips';

const INCOMPLETE_FEEDS = createStormFeeds({alerts: {isIncomplete: true}});

function renderChips(
  report: Partial<StormReport>,
  {
    check,
    isLayerShown = true,
  }: {check?: SafetyCheck; isLayerShown?: boolean} = {},
) {
  const phone = new TestPhone();
  phone.api.respond('GET /storms', createStormReport(report));
  phone.api.respond('GET /safety-check', {check});
  return renderScreen(phone, () => <StormChips isLayerShown={isLayerShown} />);
}

it.each([
  ['Storm in 31 h', createHurricane()],
  ['Tornado warning', createTornadoWarning()],
  ['Tornado warning nearby', createTornadoWarning({coversHome: false})],
])('opens the storm from the chip "%s"', async (label, storm) => {
  const {navigations} = await renderChips({features: [storm]});

  fireEvent.press(screen.getByText(label));

  expect(navigations).toMatchObject([
    {name: 'Storms', params: {stormId: storm.id}},
  ]);
});

it('shows no chip for an advisory', async () => {
  await renderChips({
    features: [
      createTornadoWarning({name: 'Frost Advisory', level: 'advisory'}),
    ],
  });

  expect(screen.queryByRole('button')).toBeNull();
});

it('leads to an unanswered safety check', async () => {
  const {navigations} = await renderChips({}, {check: createSafetyCheck()});

  fireEvent.press(screen.getByText('Are you safe?'));

  expect(navigations).toMatchObject([{name: 'SafetyCheck'}]);
});

it('marks an empty storm layer as unknown while a feed is incomplete', async () => {
  const {navigations} = await renderChips({feeds: INCOMPLETE_FEEDS});

  fireEvent.press(screen.getByText('Storms unknown'));

  expect(navigations).toMatchObject([{name: 'Storms'}]);
});

it('shows no chip for missing data while the storm layer is hidden', async () => {
  await renderChips({feeds: INCOMPLETE_FEEDS}, {isLayerShown: false});

  expect(screen.queryByRole('button')).toBeNull();
});
