import {computeDashPattern, computeFittingCamera, computeViewport} from './map';

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
const ORIGIN = {lat: 0, lng: 0};

it('shows the whole world in 256 points at zoom 0', () => {
  const {bounds} = computeViewport(
    {center: ORIGIN, zoom: 0},
    {width: 256, height: 256, padding: NO_PADDING},
  );

  expect(bounds).toEqual({
    west: -180,
    east: 180,
    north: expect.closeTo(85.0511),
    south: expect.closeTo(-85.0511),
  });
});

it('includes the padded edge in the bounds', () => {
  const {bounds} = computeViewport(
    {center: ORIGIN, zoom: 2},
    {width: 512, height: 256, padding: {...NO_PADDING, right: 256}},
  );

  expect(bounds).toMatchObject({west: -45, east: 135});
});

it('fits points inside the padding and the marker margin', () => {
  const frame = {
    width: 100 + 48 + 256 + 48,
    height: 800,
    padding: {...NO_PADDING, left: 100},
  };

  expect(computeFittingCamera([ORIGIN, {lat: 0, lng: 45}], frame)).toEqual({
    center: {lat: 0, lng: 22.5},
    zoom: 3,
  });
});

it('fits a single point at zoom 16', () => {
  const frame = {width: 390, height: 800, padding: NO_PADDING};

  expect(computeFittingCamera([{lat: 38.9, lng: -77.03}], frame)).toEqual({
    center: {lat: expect.closeTo(38.9, 6), lng: expect.closeTo(-77.03, 6)},
    zoom: 16,
  });
});

it('uses dashes of fixed pixels on Android', () => {
  expect(computeDashPattern([ORIGIN, {lat: 0, lng: 9}], 'android')).toEqual([
    16, 16,
  ]);
});

it('divides a line of 1.1 km into 25 dashes on iOS', () => {
  expect(computeDashPattern([ORIGIN, {lat: 0, lng: 0.01}], 'ios')).toEqual([
    22, 22,
  ]);
});
