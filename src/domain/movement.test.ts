import type {Fix} from '@/services/location';

import {type Movement, MovementClassifier} from './movement';

const METERS_PER_DEGREE = 111_320;

type Sample = {atS: number; northM?: number} & Partial<Fix>;

function classifySamples(samples: Sample[]): Movement | undefined {
  const classifier = new MovementClassifier();
  return samples
    .map(({atS, northM = 0, ...fields}) =>
      classifier.classifyFix({
        lat: 38.9 + northM / METERS_PER_DEGREE,
        lng: -77.03,
        accuracyM: 5,
        speedMps: 0,
        heading: null,
        altitudeM: null,
        timestampMs: atS * 1000,
        ...fields,
      }),
    )
    .at(-1);
}

it.each<[string, Movement, Sample[]]>([
  ['a first fix at rest', 'stationary', [{atS: 0}]],
  ['a 60 m walk', 'moving', [{atS: 0}, {atS: 45, northM: 60}]],
  [
    'a 150 m drift at 100 m accuracy',
    'stationary',
    [
      {atS: 0, accuracyM: 100},
      {atS: 30, northM: 150, accuracyM: 100},
    ],
  ],
  [
    'a walk after a coarse first fix',
    'moving',
    [{atS: 0, accuracyM: 2000}, {atS: 30}, {atS: 75, northM: 60}],
  ],
  [
    'over 5 min at rest after a walk',
    'stationary',
    [{atS: 0}, {atS: 45, northM: 60}, {atS: 346, northM: 60}],
  ],
  ['one fix above 7 m/s', 'driving', [{atS: 0, speedMps: 7.1}]],
  ['3 min at a red light', 'driving', [{atS: 0, speedMps: 12}, {atS: 180}]],
  ['over 3 min parked', 'moving', [{atS: 0, speedMps: 12}, {atS: 181}]],
])('classifies %s as %s', (_, expected, samples) => {
  expect(classifySamples(samples)).toBe(expected);
});
