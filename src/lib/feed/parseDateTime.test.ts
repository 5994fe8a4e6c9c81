import fc from 'fast-check';
import { parseDateTime } from './parseDateTime';

test.each([
  '2025-05-01T08:10:00Z',
  '2025-05-01T08:10Z',
  '2025-05-01t08:10:00z',
  ' 2025-05-01 08:10:00Z ',
  '2025-05-01T08:10:00.000000000Z',
  '2025-05-01T10:10:00+02:00',
  '2025-05-01T10:10:00+0200',
  '2025-05-01T10:10:00+02',
  '2025-04-30T22:40:00-09:30',
])('converts "%s" to UTC', (text) => {
  expect(parseDateTime(text)).toBe('2025-05-01T08:10:00.000Z');
});

test('reads a short fraction as tenths of a second', () => {
  expect(parseDateTime('2025-05-01T08:10:00.5Z')).toBe('2025-05-01T08:10:00.500Z');
});

test.each([
  ['2025-04-30T24:00:00+02:00', '2025-04-30T22:00:00.000Z'],
  ['2025-12-31T24:00Z', '2026-01-01T00:00:00.000Z'],
])('reads "%s" as the end of that day', (text, expected) => {
  expect(parseDateTime(text)).toBe(expected);
});

test('accepts 29 February of a leap year', () => {
  expect(parseDateTime('2028-02-29T00:00:00Z')).toBe('2028-02-29T00:00:00.000Z');
});

test.each(['2025-05-01T08:10:00', '2025-05-01', '01/05/2025 08:10', '1746087000'])(
  'rejects the ambiguous "%s"',
  (text) => {
    expect(parseDateTime(text)).toBeUndefined();
  },
);

test.each([
  '2025-02-30T08:10:00Z',
  '2025-02-29T08:10:00+01:00',
  '2025-13-01T08:10:00Z',
  '2025-05-01T25:10:00Z',
  '2025-05-01T24:10:00Z',
  '2025-02-29T24:00:00Z',
  '2025-05-01T08:10:00+25:00',
])('rejects the impossible "%s"', (text) => {
  expect(parseDateTime(text)).toBeUndefined();
});

test('gives the same instant for any offset', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(instants, fc.integer({ min: -720, max: 840 }), (instantMs, offsetMinutes) => {
      const wallClock = new Date(instantMs + offsetMinutes * 60_000).toISOString().slice(0, -1);
      const offset = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
      const text = `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;

      expect(parseDateTime(text)).toBe(new Date(instantMs).toISOString());
    }),
  );
});
