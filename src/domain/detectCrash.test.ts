import {detectCrash, isDroppedPhone} from './detectCrash';

const NOW_MS = 100_000;
const DRIVING = [{speedMps: 10, timestampMs: NOW_MS}];

/** Returns one sample per magnitude, 10 ms apart. */
function createSamples(...magnitudesG: (number | number[])[]) {
  return magnitudesG
    .flat()
    .map((z, index) => ({x: 0, y: 0, z, timestampMs: index * 10}));
}

const repeatValue = (value: number, count: number) =>
  Array<number>(count).fill(value);

describe('detectCrash', () => {
  it.each([
    ['5 g at 10 m/s', 5, 10, 0, true],
    ['5 g along the negative axis', -5, 10, 0, true],
    ['exactly 4 g', 4, 10, 0, false],
    ['exactly 7 m/s', 5, 7, 0, false],
    ['a speed that is 10 s old', 5, 10, 10_000, true],
    ['a speed that is 11 s old', 5, 10, 11_000, false],
    ['a sample that is not a number', NaN, 10, 0, false],
  ])('decides on %s', (_, magnitudeG, speedMps, ageMs, isExpected) => {
    const speeds = [
      {speedMps, timestampMs: NOW_MS - ageMs},
      {speedMps: 0, timestampMs: NOW_MS},
    ];

    const impact = detectCrash(createSamples(1, magnitudeG), speeds, NOW_MS);

    expect(impact !== null).toBe(isExpected);
  });

  it.each([
    ['150 ms of free fall', [repeatValue(0.1, 16), 2], true],
    ['140 ms of free fall', [repeatValue(0.1, 15), 2], false],
    ['an interrupted fall', [repeatValue(0, 10), 1, repeatValue(0, 10)], false],
    ['a fall 200 ms earlier', [repeatValue(0, 30), repeatValue(1, 20)], false],
  ])('classifies a spike after %s', (_, magnitudesG, isDrop) => {
    const samples = createSamples(1, ...magnitudesG, 12);

    expect(detectCrash(samples, DRIVING, NOW_MS)).toEqual({
      atMs: NOW_MS,
      isDrop,
    });
  });
});

describe('isDroppedPhone', () => {
  const drop = {atMs: 0, isDrop: true};
  const createSpeeds = (speedsMps: number[], intervalMs = 1000) =>
    speedsMps.map((speedMps, index) => ({
      speedMps,
      timestampMs: (index + 1) * intervalMs,
    }));

  it.each([
    ['30 s of driving', createSpeeds(repeatValue(10, 30)), true],
    ['29 s of driving', createSpeeds(repeatValue(10, 29)), false],
    ['a stop, then driving', createSpeeds([0, ...repeatValue(10, 40)]), false],
    ['two speeds 20 s apart', createSpeeds([10, 10], 20_000), false],
  ])('decides on %s', (_, speeds, expected) => {
    expect(isDroppedPhone(drop, speeds)).toBe(expected);
  });

  it('is false without a fall, however long the car keeps moving', () => {
    const speeds = createSpeeds(repeatValue(10, 59));

    expect(isDroppedPhone({...drop, isDrop: false}, speeds)).toBe(false);
  });
});
