import {PLAN_CATALOG} from '@dev/testing/planCatalog';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import PlanScreen from '.';

it('returns to the locked feature after a purchase', async () => {
  const phone = new TestPhone({user: {features: []}, circle: null});
  phone.api.respond('GET /plans', PLAN_CATALOG);
  phone.api.respond('POST /plans/purchase', () =>
    phone.api.respond('GET /me', {...phone.user, features: ['live_cameras']}),
  );
  await renderScreen(phone, PlanScreen, {feature: 'live_cameras'});

  fireEvent.press(await screen.findByText(/^Get Core/));

  expect(await screen.findByText('Previous screen')).toBeVisible();
});

it('names the features that a downgrade removes before buying it', async () => {
  const phone = new TestPhone();
  phone.api.respond('GET /plans', PLAN_CATALOG);
  await renderScreen(phone, PlanScreen);

  fireEvent.press(await screen.findByText('Plus'));
  fireEvent.press(screen.getByText(/^Get Plus/));

  expect(
    await screen.findByText(/^Plus doesn't include Live family map\./),
  ).toBeVisible();
  expect(phone.api.listRequests('POST /plans/purchase')).toEqual([]);
});
