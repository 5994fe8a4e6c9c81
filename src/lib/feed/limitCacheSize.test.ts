import { limitCacheSize } from './limitCacheSize';

it('keeps entries that fit', () => {
  expect(limitCacheSize(['x'.repeat(700_000), 'y'.repeat(700_000)])).toHaveLength(2);
});

it('leaves out the largest entries above 1.5 MB', () => {
  const entries = [900_000, 10, 800_000].map((length) => 'x'.repeat(length));

  expect(limitCacheSize(entries).map(({ length }) => length)).toEqual([10, 800_000]);
});

it('counts bytes, not characters', () => {
  expect(limitCacheSize(['ž'.repeat(800_000)])).toHaveLength(0);
});
