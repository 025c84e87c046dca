import {FakeGeolocation} from '../fakes/location';
import {Movement} from './Movement';

// 111 m north, then 111 m east.
const PATH = [
  {lat: 0, lng: 0},
  {lat: 0.001, lng: 0},
  {lat: 0.001, lng: 0.001},
];

function startTrip() {
  const geolocation = new FakeGeolocation();
  new Movement(geolocation).followPath(PATH, 10);
  return geolocation;
}

beforeEach(() => jest.useFakeTimers());

it('turns at a waypoint without losing distance', () => {
  const geolocation = startTrip();

  jest.advanceTimersByTime(15_000);

  expect(geolocation.position).toEqual({
    lat: expect.closeTo(0.001, 5),
    lng: expect.closeTo(0.00035, 5),
    heading: expect.closeTo(90),
    speedMps: 10,
  });
});

it('comes to rest at the end of the path', () => {
  const geolocation = startTrip();

  jest.advanceTimersByTime(30_000);

  expect(geolocation.position).toEqual({lat: 0.001, lng: 0.001});
});
