import {renderScreen} from '@dev/testing/renderScreen';
import {createCarFix, moveCar, startTestTrip} from '@dev/testing/routeFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {setPaused} from '@/background/location/pause';

import DriveScreen from './DriveScreen';

async function renderDrive() {
  const phone = await startTestTrip();
  await renderScreen(phone, DriveScreen);
  return phone;
}

// A sheet opens on the next frame, and its query starts after that.
async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(100);
  await advanceTime(100);
}

it('counts down to the next turn and to the arrival', async () => {
  const phone = await renderDrive();

  await moveCar(phone, createCarFix(0, 900));

  expect(screen.getByText('330 ft')).toBeVisible();
  expect(screen.getByText('Turn right onto Oak Street')).toBeVisible();
  expect(
    screen.getByText('0.7 mi · arrive 12:03 PM in typical traffic'),
  ).toBeVisible();
});

it('switches to Safest without ending the trip', async () => {
  const phone = await renderDrive();

  await pressText('Switch route');
  await pressText('Safest · 7 min');

  expect(screen.getByText('7 min · Safest')).toBeVisible();
  expect(phone.api.listRequests('POST /trips/{id}/end')).toEqual([]);
});

it('lists the weather, closures and cameras of a later part with its time', async () => {
  await renderDrive();

  await pressText('Along the way');

  expect(screen.getByLabelText('Along the way')).toHaveTextContent(
    /Oak StLight rain, 68°F12:01 PMLane closure: PavingOak St at 5th/,
  );
});

it('says that it keeps the route while offline', async () => {
  const phone = await renderDrive();

  await phone.setOnline(false);

  expect(screen.getByText("You're offline. Keeping this route.")).toBeVisible();
});

it('does not promise a new route while location is paused', async () => {
  const phone = await renderDrive();
  act(() => setPaused(phone.session, true));

  await moveCar(phone, createCarFix(0, 1100), 3000);

  expect(screen.getByText('Head back to the route')).toBeVisible();
});

it('requests no other routes while location is paused', async () => {
  const phone = await renderDrive();
  act(() => setPaused(phone.session, true));

  await pressText('Switch route');

  expect(phone.api.listRequests('POST /routes')).toEqual([]);
});

it('replans during a pause once the driver allows it', async () => {
  const phone = await renderDrive();
  act(() => setPaused(phone.session, true));

  await pressText('Allow');
  await moveCar(phone, createCarFix(0, 1100), 3000);

  expect(phone.api.listRequests('PUT /trips/{id}/route')).toHaveLength(1);
});

it('says when the position is out of date', async () => {
  const phone = await renderDrive();

  phone.services.geolocation.setPosition(null);
  await advanceTime(21_000);

  expect(screen.getByText('Searching for GPS…')).toBeVisible();
});

it('keeps the screen awake until the arrival', async () => {
  const phone = await renderDrive();
  expect(phone.services.keepAwake.isActive).toBe(true);

  await moveCar(phone, createCarFix(990, 1000, {heading: 90}));

  expect(screen.getByText("You've arrived")).toBeVisible();
  expect(phone.services.keepAwake.isActive).toBe(false);
});

it('ends the trip after a confirmation', async () => {
  const phone = await renderDrive();

  await pressText('End');
  await pressText('End trip');

  expect(phone.api.listRequests('POST /trips/trip-1/end')).toHaveLength(1);
});
