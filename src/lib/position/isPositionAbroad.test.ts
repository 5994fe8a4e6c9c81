import { MINUTE_MS } from '@/lib/time';
import { getPosition } from './getPosition';
import { isPositionAbroad } from './isPositionAbroad';
import { addFix, EMPTY_TRACK } from './track';

const NEAR_BORDER_IN_AUSTRIA = { lat: 48.03, lon: 16.97 };
const VIENNA = { lat: 48.2085, lon: 16.3721 };

it.each([
  ['a current fix near the border', true, NEAR_BORDER_IN_AUSTRIA, 0],
  ['an old fix from which the car can have crossed', false, NEAR_BORDER_IN_AUSTRIA, 8 * MINUTE_MS],
  ['an old fix far from the border', true, VIENNA, 8 * MINUTE_MS],
])('for %s of a moving car is %s', (_description, expected, coordinates, ageMs) => {
  const track = addFix(EMPTY_TRACK, { ...coordinates, accuracyM: 8, speedKmh: 120, timestamp: 0 });

  expect(isPositionAbroad(getPosition(track, 'granted', ageMs)!)).toBe(expected);
});
