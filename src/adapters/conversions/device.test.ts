import {getVoiceOptions, isForegroundState, toBatteryPercent} from './device';

it.each([
  [0.5699999928474426, 57],
  [0, 0],
  [1, 100],
  [-1, null],
])('converts battery level %p to %p', (level, expected) => {
  expect(toBatteryPercent(level)).toBe(expected);
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
] as const)('reads app state %s as foreground: %p', (state, expected) => {
  expect(isForegroundState(state)).toBe(expected);
});

it.each([
  ['android', 1],
  ['ios', 0.5],
] as const)('speaks at the normal rate of %s, %p', (platform, expected) => {
  expect(getVoiceOptions(platform).rate).toBe(expected);
});
