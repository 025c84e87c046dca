import {buildCallUrl, buildSmsUrl, getEmergencyNumber} from './emergencyLinks';

it.each([
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['LI', '112'],
])('returns the emergency number of %s', (region, expected) => {
  expect(getEmergencyNumber(region)).toBe(expected);
});

it.each([
  ['(202) 555-0143', 'tel:2025550143'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
])('makes %s dialable', (phone, expected) => {
  expect(buildCallUrl(phone)).toBe(expected);
});

it.each([
  ['ios', 'sms://open?addresses=2025550143,+12025550103&body=A%20%26%20B'],
  ['android', 'sms:2025550143,+12025550103?body=A%20%26%20B'],
] as const)('builds a group text for %s', (platform, expected) => {
  const phones = ['(202) 555-0143', '202.555.0143', '+1 202 555 0103'];

  expect(buildSmsUrl(platform, phones, 'A & B')).toBe(expected);
});
