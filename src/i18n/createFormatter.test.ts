import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createFormatter } from './createFormatter';
import type { Language } from './languages';

const english = createFormatter('en', 'metric');
const imperialEnglish = createFormatter('en', 'imperial');
const slovak = createFormatter('sk', 'metric');

/** A date-time without an offset is parsed in the device's time zone. */
function parseLocalTime(dateTime: string): number {
  return new Date(dateTime).getTime();
}

describe('km markers', () => {
  it.each<[Language, string]>([
    ['en', '41.2'],
    ['sk', '41,2'],
    ['cs', '41,2'],
    ['de', '41,2'],
    ['hu', '41,2'],
    ['pl', '41,2'],
  ])('uses the decimal mark of %s', (language, expectedText) => {
    expect(createFormatter(language, 'metric').formatKmValue(41.2)).toBe(expectedText);
  });

  it.each([
    [0, '0.0'],
    [100, '100.0'],
    [41.25, '41.25'],
    [41.205, '41.205'],
    [41.2056, '41.206'],
  ])('formats %d with one to three decimals', (km, expectedText) => {
    expect(english.formatKmValue(km)).toBe(expectedText);
  });

  it('stays in km with imperial units', () => {
    expect(imperialEnglish.formatKm(41.2)).toBe('km\u00A041.2');
  });

  it('joins a range with an en dash', () => {
    expect(slovak.formatKmRange(64, 66.5)).toBe('km\u00A064,0–66,5');
  });

  it('formats a range with equal ends as one value', () => {
    expect(slovak.formatKmRange(64, 64)).toBe('km\u00A064,0');
  });
});

describe('distances', () => {
  it.each([
    [2.44, '2.4\u00A0km'],
    [9.94, '9.9\u00A0km'],
    [9.96, '10\u00A0km'],
    [28.4, '28\u00A0km'],
  ])('has a decimal only below 10 km: %d', (distanceKm, expectedText) => {
    expect(english.formatDistance(distanceKm)).toBe(expectedText);
  });

  it('uses the decimal mark of the language', () => {
    expect(slovak.formatDistance(2.4)).toBe('2,4\u00A0km');
  });

  it('converts to miles with imperial units', () => {
    expect(imperialEnglish.formatDistance(100)).toBe('62\u00A0mi');
  });

  it('drops the sign of a negative distance', () => {
    expect(english.formatDistance(-2.4)).toBe('2.4\u00A0km');
  });

  it('marks an approximate distance in its value part', () => {
    expect(english.formatDistanceParts(2.4, true)).toEqual({ value: '≈2.4', unit: 'km' });
  });
});

describe('accuracy', () => {
  it('rounds up to whole metres', () => {
    expect(english.formatAccuracy(7.1)).toBe('±8\u00A0m');
  });

  it('stays in metres with imperial units', () => {
    expect(imperialEnglish.formatAccuracy(8)).toBe('±8\u00A0m');
  });
});

describe('ages', () => {
  it.each([
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 min ago'],
    [HOUR_MS - 1, '59 min ago'],
    [HOUR_MS, '1 h ago'],
    [DAY_MS - 1, '23 h ago'],
    [DAY_MS, '1 day ago'],
    [3 * DAY_MS, '3 days ago'],
  ])('formats %d ms as "%s"', (ageMs, expectedText) => {
    expect(english.formatAge(ageMs)).toBe(expectedText);
  });

  it('formats a negative age as "just now"', () => {
    expect(english.formatAge(-2 * DAY_MS)).toBe('just now');
  });

  it('uses the language of the formatter', () => {
    expect(slovak.formatAge(3 * DAY_MS)).toBe('pred 3 dňami');
  });
});

describe('times', () => {
  const now = parseLocalTime('2027-01-10T12:00');

  it.each([
    ['2027-01-10T00:00', '0:00'],
    ['2027-01-10T23:59', '23:59'],
  ])("omits the date on the device's current day: %s", (dateTime, expectedText) => {
    expect(english.formatTime(parseLocalTime(dateTime), now)).toBe(expectedText);
  });

  it.each([
    ['2027-01-09T23:59', '9 Jan, 23:59'],
    ['2027-01-11T00:00', '11 Jan, 0:00'],
  ])('adds the date on another day: %s', (dateTime, expectedText) => {
    expect(english.formatTime(parseLocalTime(dateTime), now)).toBe(expectedText);
  });

  it('adds the year in another year', () => {
    expect(english.formatTime(parseLocalTime('2026-01-10T18:00'), now)).toBe('10 Jan 2026, 18:00');
  });

  it("converts a time with an offset to the device's time zone", () => {
    expect(english.formatTime('2027-01-15T18:00:00+05:30', now)).toBe(
      english.formatTime(Date.UTC(2027, 0, 15, 12, 30), now),
    );
  });

  it.each<[Language, string]>([
    ['en', '15 Jan 2027, 18:00'],
    ['sk', '15. 1. 2027, 18:00'],
    ['cs', '15. 1. 2027 18:00'],
    ['de', '15. Jan. 2027, 18:00'],
    ['hu', '2027. jan. 15. 18:00'],
    ['pl', '15 sty 2027, 18:00'],
  ])('uses the date format of %s', (language, expectedText) => {
    const formatter = createFormatter(language, 'metric');

    expect(formatter.formatDateTime(parseLocalTime('2027-01-15T18:00'))).toBe(expectedText);
  });
});

it('uses the new time zone after the device has changed it', () => {
  const formatter = createFormatter('en', 'metric');
  formatter.formatDateTime('2027-01-10T12:00:00Z');
  const { DateTimeFormat } = Intl;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(0);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
    );

  expect(formatter.formatDateTime('2027-01-10T12:00:00Z')).toBe('10 Jan 2027, 12:00');
});
