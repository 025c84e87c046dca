import {MAYA_ID} from '@dev/testing/fixtures';
import {PLAN_CATALOG} from '@dev/testing/planCatalog';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Feature} from '@/api/generated';

import PlanGate from './PlanGate';
import Text from './Text';

function createFreePhone() {
  return new TestPhone({user: {features: []}, circle: null});
}

function renderGate(
  phone: TestPhone,
  feature: Feature,
  catalog = PLAN_CATALOG,
) {
  phone.api.respond('GET /plans', catalog);
  return renderScreen(phone, () => (
    <PlanGate feature={feature}>
      <Text>Gated content</Text>
    </PlanGate>
  ));
}

it('shows the paywall instead of a feature that the plan lacks', async () => {
  await renderGate(createFreePhone(), 'trackers');

  expect(await screen.findByText('Get Core · $3.99/mo')).toBeVisible();
  expect(screen.queryByText('Gated content')).toBeNull();
});

it('shows the feature after a purchase', async () => {
  const phone = createFreePhone();
  phone.api.respond('POST /plans/purchase', () =>
    phone.api.respond('GET /me', {...phone.user, features: ['trackers']}),
  );
  await renderGate(phone, 'trackers');

  fireEvent.press(await screen.findByText('Get Core · $3.99/mo'));

  expect(await screen.findByText('Gated content')).toBeVisible();
});

it('deletes the data that a downgrade has locked', async () => {
  const phone = createFreePhone();
  phone.api.respond('GET /me/saved-data/spots', {itemCount: 2});
  phone.api.respond('DELETE /me/saved-data/spots', () =>
    phone.api.respond('GET /me/saved-data/spots', {itemCount: 0}),
  );
  await renderGate(phone, 'spots');
  expect(await screen.findByText(/kept 2 Spots/)).toBeVisible();

  await pressButton('Delete');
  await pressButton('Delete for good');

  await waitFor(() => expect(screen.queryByText(/kept 2 Spots/)).toBeNull());
});

it('shows a declined payment inline', async () => {
  const phone = createFreePhone();
  phone.api.refuse('POST /plans/purchase', 422, {message: 'Payment declined.'});
  await renderGate(phone, 'trackers');

  fireEvent.press(await screen.findByText('Get Core · $3.99/mo'));

  expect(await screen.findByText('Payment declined.')).toBeVisible();
});

it('offers a Family Core owner only the plan that keeps the family map', async () => {
  const phone = new TestPhone({
    user: {features: [], familyPlan: 'family_core'},
    circle: {planType: 'family_core'},
  });

  await renderGate(phone, 'flights');

  expect(await screen.findByRole('radio')).toHaveTextContent(/^Family Plus/);
});

it('offers no purchase without a billing provider', async () => {
  await renderGate(createFreePhone(), 'trackers', {
    ...PLAN_CATALOG,
    isBillingConnected: false,
  });

  expect(await screen.findByText(/can't be bought in the app/)).toBeVisible();
  expect(screen.queryByText(/^Get Core/)).toBeNull();
});

it('refers a member to the owner for a Family plan', async () => {
  const phone = new TestPhone({
    user: {id: MAYA_ID, features: []},
    circle: {planType: 'none'},
  });

  await renderGate(phone, 'location_sharing');

  expect(await screen.findByText(/^Dana owns your circle/)).toBeVisible();
});

it('opens the tracker guidance even when the plans cannot load', async () => {
  const phone = createFreePhone();
  await phone.setOnline(false);
  const {navigations} = await renderGate(phone, 'trackers');

  fireEvent.press(screen.getByText('What to do'));

  expect(navigations).toMatchObject([{name: 'TrackerGuidance'}]);
});
