import {getRiskLevel} from './riskLevel';

it.each([
  [null, 'No data'],
  [3, 'Low'],
  [4, 'Moderate'],
  [6, 'Elevated'],
  [7, 'High'],
])('labels score %s as %s', (score, expectedLabel) => {
  expect(getRiskLevel(score).label).toBe(expectedLabel);
});
