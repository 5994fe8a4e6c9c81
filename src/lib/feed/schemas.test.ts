import fc from 'fast-check';
import * as v from 'valibot';
import { VALID_FEED_ROWS } from '../../../test-support/feedRows';
import { ROW_SCHEMAS } from './schemas';
import type { FeedEndpoint } from './types';

/** An undefined value removes its field, as in a JSON body. */
function parseRow(endpoint: FeedEndpoint, fields: object): unknown {
  const row: unknown = JSON.parse(JSON.stringify({ ...VALID_FEED_ROWS[endpoint], ...fields }));
  return v.parse(ROW_SCHEMAS[endpoint], row);
}

test.each<[FeedEndpoint, string, unknown, unknown]>([
  ['restrictions', 'id', 1042, '1042'],
  ['restrictions', 'road', 'd1 ', 'D1'],
  ['restrictions', 'road', 'r1A', 'R1a'],
  ['restrictions', 'road', 'D 1', 'D1'],
  ['restrictions', 'road', 'I/18', 'I/18'],
  ['restrictions', 'direction', ' b', 'B'],
  ['restrictions', 'direction', 'north', 'both'],
  ['restrictions', 'kmFrom', ' 41.5 ', 41.5],
  ['restrictions', 'kmFrom', '41,5', 41.5],
  ['restrictions', 'kmFrom', 0, 0],
  ['restrictions', 'type', 'Lane closure', 'lane_closure'],
  ['restrictions', 'type', 'flood', 'other'],
  ['restrictions', 'type', 'constructor', 'other'],
  ['restrictions', 'severity', ' LOW ', 'low'],
  ['restrictions', 'severity', 'extreme', 'medium'],
  ['restrictions', 'severity', null, 'medium'],
  ['restrictions', 'description', '<b>Ice</b>', '<b>Ice</b>'],
  ['restrictions', 'lat', '48.2', 48.2],
  ['restrictions', 'endsAt', undefined, null],
  ['restrictions', 'endsAt', '', null],
  ['restrictions', 'endsAt', '2025-05-01T12:00:00+02:00', '2025-05-01T10:00:00.000Z'],
  ['restrictions', 'status', 'Ended', 'ended'],
  ['cameras', 'online', 'False', false],
  ['cameras', 'online', 0, false],
  ['cameras', 'online', '1', true],
  ['rest-areas', 'services', ['EV_Charging', ' Wi-Fi', ''], ['ev_charging', 'Wi-Fi']],
  ['rest-areas', 'services', ['fuel', 'FUEL'], ['fuel']],
  ['sites', 'category', 'zoo', 'other'],
  ['sites', 'imageUrl', undefined, null],
  ['charged-sections', 'chargeType', 'E-Toll', 'e_toll'],
  ['charged-sections', 'vehicleClasses', ['HEAVY', 'Bus'], ['heavy', 'Bus']],
  ['charged-sections', 'polyline', undefined, []],
  [
    'charged-sections',
    'polyline',
    [
      [0, 0],
      ['48', '17'],
    ],
    [[48, 17]],
  ],
  ['contacts', 'group', 'Info line', 'info_line'],
  ['contacts', 'group', 'Towing', 'Towing'],
  ['contacts', 'phone', '+421 000 000-100', '+421000000100'],
  ['contacts', 'phone', '+421 800 100 007', '0800100007'],
  ['contacts', 'phone', '00421 800 100 007', '0800100007'],
])('%s: reads %s %j as %j', (endpoint, fieldName, value, expected) => {
  expect(parseRow(endpoint, { [fieldName]: value })).toEqual({
    ...VALID_FEED_ROWS[endpoint],
    [fieldName]: expected,
  });
});

test.each<[FeedEndpoint, string, unknown]>([
  ['restrictions', 'id', ' '],
  ['restrictions', 'id', 2 ** 53],
  ['restrictions', 'road', ''],
  ['restrictions', 'kmFrom', ''],
  ['restrictions', 'kmFrom', null],
  ['restrictions', 'kmFrom', '0x10'],
  ['restrictions', 'kmFrom', -1],
  ['restrictions', 'kmFrom', 41_200],
  ['restrictions', 'severity', undefined],
  ['restrictions', 'lat', 91],
  ['restrictions', 'lon', 'east'],
  ['restrictions', 'endsAt', 'tomorrow'],
  ['restrictions', 'status', 'cancelled'],
  ['cameras', 'online', ''],
  ['cameras', 'online', null],
  ['cameras', 'imageUrl', 'file:///image.jpg'],
  ['rest-areas', 'direction', 'north'],
  ['rest-areas', 'services', 'fuel;shop'],
  ['sites', 'imageUrl', 'javascript:alert(1)'],
  ['charged-sections', 'chargeType', 'free'],
  ['contacts', 'phone', 'none'],
  ['contacts', 'phone', 800100007],
  ['news', 'title', ''],
])('%s: rejects %s %j', (endpoint, fieldName, value) => {
  expect(() => parseRow(endpoint, { [fieldName]: value })).toThrow(v.ValiError);
});

describe.each(['restrictions', 'cameras', 'rest-areas', 'sites'] as const)('%s', (endpoint) => {
  test.each([
    [0, 0],
    [undefined, undefined],
    ['', ''],
    [48.19, null],
  ])('has no coordinates for lat %j and lon %j', (lat, lon) => {
    expect(parseRow(endpoint, { lat, lon })).toMatchObject({ lat: null, lon: null });
  });
});

test('keeps any km range as received, in either order and as numbers or strings', () => {
  const kmValues = fc.integer({ min: 0, max: 999_000 }).map((metres) => metres / 1000);
  fc.assert(
    fc.property(kmValues, kmValues, (kmFrom, kmTo) => {
      expect(parseRow('restrictions', { kmFrom, kmTo: String(kmTo) })).toMatchObject({
        kmFrom,
        kmTo,
      });
    }),
  );
});
