import {toAccelerationSample} from './acceleration';

it('converts the m/s² of Android to g', () => {
  const reading = {x: 39.2266, y: 0, z: 9.80665, timestamp: 1000};

  expect(toAccelerationSample(reading, 'android')).toEqual({
    x: 4,
    y: 0,
    z: 1,
    timestampMs: 1000,
  });
});

it('keeps the g of iOS', () => {
  const reading = {x: 4, y: 0, z: -1, timestamp: 1000};

  expect(toAccelerationSample(reading, 'ios')).toEqual({
    x: 4,
    y: 0,
    z: -1,
    timestampMs: 1000,
  });
});
