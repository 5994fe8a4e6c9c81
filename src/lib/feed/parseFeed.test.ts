import fc from 'fast-check';
import { VALID_FEED_ROWS } from '../../../test-support/feedRows';
import { MAX_ROW_COUNT, parseFeed } from './parseFeed';
import { FEED_ENDPOINTS } from './types';

const restriction = VALID_FEED_ROWS.restrictions;

test.each(FEED_ENDPOINTS)('keeps a valid row of %s and drops its unknown fields', (endpoint) => {
  const row = VALID_FEED_ROWS[endpoint];
  expect(parseFeed(endpoint, [{ ...row, source: 'NDS' }])).toEqual({
    items: [row],
    rejectedCount: 0,
  });
});

test('accepts an empty list', () => {
  expect(parseFeed('restrictions', [])).toEqual({ items: [], rejectedCount: 0 });
});

test('skips and counts invalid rows', () => {
  expect(parseFeed('restrictions', [null, 'text', restriction, {}, []])).toEqual({
    items: [restriction],
    rejectedCount: 4,
  });
});

test('keeps the last of duplicate ids without counting a rejection', () => {
  const rows = [
    { ...restriction, id: 7 },
    { ...restriction, id: '7', status: 'ended' },
  ];
  expect(parseFeed('restrictions', rows)).toEqual({ items: [rows[1]], rejectedCount: 0 });
});

test.each([['<!doctype html>'], [null], [{ items: [] }]])('throws for the body %j', (body) => {
  expect(() => parseFeed('restrictions', body)).toThrow('expected a JSON array');
});

test('throws and names the field when no row is valid', () => {
  const rows = [{ ...restriction, startsAt: '2025-05-01T08:10:00' }];
  expect(() => parseFeed('restrictions', rows)).toThrow(/startsAt: .* with a UTC offset/);
});

test('accepts exactly the row limit', () => {
  const rows = Array.from({ length: MAX_ROW_COUNT }, (_, id) => ({ ...restriction, id }));
  expect(parseFeed('restrictions', rows).items).toHaveLength(5000);
});

test('throws above the row limit', () => {
  const rows = new Array(MAX_ROW_COUNT + 1).fill(restriction);
  expect(() => parseFeed('restrictions', rows)).toThrow('5001 rows');
});

describe.each(FEED_ENDPOINTS)('%s with any value in one field', (endpoint) => {
  const validRow = VALID_FEED_ROWS[endpoint];
  const bodies = fc
    .tuple(fc.constantFrom(...Object.keys(validRow)), fc.oneof(fc.string(), fc.jsonValue()))
    .map(([fieldName, value]) => [
      { ...validRow, id: 'valid-row' },
      { ...validRow, [fieldName]: value },
    ]);

  test('either keeps or counts each row', () => {
    fc.assert(
      fc.property(bodies, (body) => {
        const { items, rejectedCount } = parseFeed(endpoint, body);
        expect(items.length + rejectedCount).toBe(body.length);
      }),
    );
  });

  test('gives items that are unchanged by storing and parsing again', () => {
    fc.assert(
      fc.property(bodies, (body) => {
        const storedText = JSON.stringify(parseFeed(endpoint, body).items);
        expect(JSON.stringify(parseFeed(endpoint, JSON.parse(storedText)).items)).toBe(storedText);
      }),
    );
  });
});
