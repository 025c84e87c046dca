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
  const phone = new TestPhone({user: {familyPlan: 'family_plus'}});
  phone.api.respond('GET /plans', PLAN_CATALOG);
  await renderScreen(phone, PlanScreen);

  fireEvent.press(await screen.findByText('Plus'));
  fireEvent.press(screen.getByText(/^Get Plus/));

  expect(
    await screen.findByText(/^Plus doesn't include Live family map\./),
  ).toBeVisible();
  expect(phone.api.listRequests('POST /plans/purchase')).toEqual([]);
});

it('offers a new owner the plan that is about to end', async () => {
  const phone = new TestPhone({circle: {planEndsAt: '2026-06-17T16:00:00Z'}});
  phone.api.respond('GET /plans', PLAN_CATALOG);

  await renderScreen(phone, PlanScreen);

  expect(await screen.findByText(/It ends Wed, Jun 17/)).toBeVisible();
  expect(screen.getByText(/^Get Family Plus/)).toBeVisible();
});
