import {createTestRoute} from '@dev/testing/routeFixtures';

import {createAnnouncement} from './routeGuidance';

const route = createTestRoute();

it.each([
  [0, 'Head north on Main Street'],
  [200, 'In 0.5 miles, turn right onto Oak Street'],
  [855, 'In 500 feet, turn right onto Oak Street'],
  [970, 'Turn right onto Oak Street'],
  [1855, 'In 500 feet, arrive at your destination'],
])('announces the step that applies after %d m', (traveledM, expectedText) => {
  expect(createAnnouncement(route, traveledM, 10)?.text).toBe(expectedText);
});

it('calls a turn earlier at highway speed', () => {
  expect(createAnnouncement(route, 855, 30)?.text).toBe(
    'Turn right onto Oak Street',
  );
});

it('adds a step that follows too soon for its own warning', () => {
  const steps = route.steps.map(step => ({
    ...step,
    startM: Math.min(step.startM, 1050),
  }));

  expect(createAnnouncement({...route, steps}, 970, 10)?.text).toBe(
    'Turn right onto Oak Street, then arrive at your destination',
  );
});
