import fc from 'fast-check';
import { parsePlate } from './parsePlate';

it.each([
  ['ab-123cd', 'AB-123CD'],
  ['  ba 123 xy\n', 'BA 123 XY'],
  ['BA\u00A0 123', 'BA 123'],
  ['mü-ab 12', 'MÜ-AB 12'],
  ['mu\u0308-ab 12', 'MÜ-AB 12'],
  ['AB\u2013123', 'AB-123'],
  ['AB\u2014123', 'AB-123'],
  ['\u202AAB123\u202C', 'AB123'],
  ['\u2068AB123\u2069', 'AB123'],
  ['A1', 'A1'],
  ['ABCDE12345', 'ABCDE12345'],
])('reads %j as %j', (text, expectedPlate) => {
  expect(parsePlate(text)).toEqual({ plate: expectedPlate });
});

it.each(['', ' ', 'A', ' A ', 'ABCDE123456'])('rejects the length of %j', (text) => {
  expect(parsePlate(text)).toEqual({ error: 'length' });
});

it.each(['AB_123', 'AB.123', 'AB🚗', '--', '- -'])('rejects the characters of %j', (text) => {
  expect(parsePlate(text)).toEqual({ error: 'characters' });
});

it('accepts its own output unchanged', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aZ7 -–äßǆΐŉ\u0308\u00A0\u200B'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit, minLength: 2, maxLength: 6 }), (text) => {
      const result = parsePlate(text);
      fc.pre('plate' in result);

      expect(parsePlate(result.plate)).toEqual(result);
    }),
  );
});
