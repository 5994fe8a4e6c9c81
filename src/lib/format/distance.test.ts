import { roundDistance } from './distance';

it.each([
  [2.34, 'metric', { value: 2.3, fractionDigits: 1, unit: 'km' }],
  [-2.34, 'metric', { value: 2.3, fractionDigits: 1, unit: 'km' }],
  [9.97, 'metric', { value: 10, fractionDigits: 0, unit: 'km' }],
  [12, 'imperial', { value: 7.5, fractionDigits: 1, unit: 'mi' }],
  [100, 'imperial', { value: 62, fractionDigits: 0, unit: 'mi' }],
] as const)('rounds %d km in %s units', (distanceKm, units, expected) => {
  expect(roundDistance(distanceKm, units)).toEqual(expected);
});
