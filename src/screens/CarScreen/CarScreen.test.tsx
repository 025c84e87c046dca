import {answerPlacePicker} from '@dev/testing/answerPlacePicker';
import {HOME} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {Car} from '@/api/generated';

import CarScreen from './CarScreen';

const EMPTY_STATE = {isMoving: false, reportedAt: '2026-06-10T15:35:00Z'};
const CAR: Car = {
  name: 'Family SUV',
  isStale: false,
  state: {
    ...EMPTY_STATE,
    parkedPosition: HOME,
    rangeM: 341_000,
    isLocked: true,
  },
};

async function renderCar(car?: Car, isConnected = true) {
  const phone = new TestPhone();
  phone.api.respond('GET /car', {isConnected, car});
  phone.api.respond('GET /places/reverse', {name: '1625 P St NW'});
  await renderScreen(phone, CarScreen);
  return phone;
}

it('shows the parked address, the lock state and the range', async () => {
  await renderCar(CAR);

  expect(await screen.findByText('1625 P St NW')).toBeVisible();
  expect(screen.getByText('Locked')).toBeVisible();
  expect(screen.getByText('212 mi of range')).toBeVisible();
});

it('shows what the car does not report as unknown', async () => {
  await renderCar({...CAR, state: EMPTY_STATE});

  expect(screen.getAllByText(/^(Location|Locks|Range) unknown$/)).toHaveLength(
    3,
  );
});

it('shows the last state with its age when the provider fails', async () => {
  await renderCar({...CAR, isStale: true});

  expect(
    screen.getByText("Can't reach your car. Updated 25 min ago."),
  ).toBeVisible();
  expect(screen.getByText('Was locked')).toBeVisible();
});

it('links a car with its pairing code', async () => {
  const {api} = await renderCar();
  api.respond('POST /car');
  api.respond('GET /car', {isConnected: true, car: CAR});

  fireEvent.changeText(screen.getByLabelText('Pairing code'), 'CAR-1234');
  await pressButton('Link car');

  expect(api.listRequests('POST /car')).toMatchObject([
    {body: {pairingCode: 'CAR-1234'}},
  ]);
  expect(await screen.findByText('Family SUV')).toBeVisible();
});

it('unlinks the car only after confirmation', async () => {
  const {api} = await renderCar(CAR);
  api.respond('DELETE /car');

  await pressButton('Unlink');
  expect(api.listRequests('DELETE /car')).toEqual([]);
  await pressButton('Unlink car');

  expect(api.listRequests('DELETE /car')).toHaveLength(1);
});

it('sends a picked place to the car', async () => {
  const phone = await renderCar(CAR);
  phone.api.respond('POST /car/destination');

  await pressButton('Send a destination');
  await answerPlacePicker(phone, {...HOME, name: 'Home'});

  expect(phone.api.listRequests('POST /car/destination')).toMatchObject([
    {body: {...HOME, name: 'Home'}},
  ]);
  expect(screen.getByText('Sent Home to your car')).toBeOnTheScreen();
});

it('reports a destination that did not reach the car', async () => {
  const phone = await renderCar(CAR);
  phone.api.refuse('POST /car/destination', 503, {
    message: "We can't reach your car.",
  });

  await pressButton('Send a destination');
  await answerPlacePicker(phone, {...HOME, name: 'Home'});

  expect(screen.getByText("We can't reach your car.")).toBeOnTheScreen();
});

it('says that it is not connected without a provider', async () => {
  await renderCar(undefined, false);

  expect(screen.getByText('Cars are not connected')).toBeVisible();
});
