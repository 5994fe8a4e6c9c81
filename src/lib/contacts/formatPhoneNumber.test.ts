import { formatPhoneNumber } from './formatPhoneNumber';

it.each([
  ['0800100007', '0800 100 007'],
  ['+421232777777', '+421 2 32 777 777'],
  ['+421900000000', '+421 900 000 000'],
  ['18300', '18 300'],
  ['112', '112'],
])('formats %s as %s', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});
