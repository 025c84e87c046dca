import {truncateName} from './formatText';

it.each([
  ['Maya Alexandria Paz', 'Maya Alexandria Paz'],
  ['Maya Alexandria Featherstonehaugh', 'Maya Alexandria Feat…'],
  ['Maya Alexandria Paz🌙🌙', 'Maya Alexandria Paz🌙…'],
])('limits the name %s to 20 code points', (name, expectedName) => {
  expect(truncateName(name)).toBe(expectedName);
});
