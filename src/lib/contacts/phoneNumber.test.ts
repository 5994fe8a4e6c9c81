import fc from 'fast-check';
import { normalizePhoneNumber } from './phoneNumber';

test.each([
  ['0800 100 007', '0800100007'],
  ['112', '112'],
  [' +421 2 32-777-777', '+421232777777'],
  ['(+421) 2/32 777 777', '+421232777777'],
  ['+421 (0)2 32 777 777', '+421232777777'],
  ['(0)2 32 777 777', '0232777777'],
  ['*21*0900+1#', '2109001'],
])('normalises "%s" to %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

test('returns only digits and a leading plus for any text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(normalizePhoneNumber(text)).toMatch(/^\+?\d*$/);
    }),
  );
});
