import { getBandDeviation } from '../band';

it.each([
  [189.99, 'under'],
  [189.99999, 'in'],
  [190, 'in'],
  [205, 'in'],
  [205.00001, 'in'],
  [205.01, 'over'],
])('gives %d g the status "%s" in a band of 190-205 g', (weightG, expectedStatus) => {
  expect(getBandDeviation(weightG, { minG: 190, maxG: 205 }).status).toBe(expectedStatus);
});
