import { LANGUAGES, type Language } from '@/i18n/languages';
import { getHelpLocation } from '@/lib/help/helpLocation';
import { MINUTE_MS } from '@/lib/time';
import { createPosition, createReport, createVehicle } from '../../../test-support/helpReports';
import { getKmLocation, getLocationInSection } from '../../../test-support/roadFixtures';
import { buildScript } from './buildScript';

const TUNNEL_POSITION = createPosition({ location: getKmLocation('D1', 190), ageMs: MINUTE_MS });
const UNMARKED_POSITION = createPosition({ location: getLocationInSection('R2-4', 10) });

function createLineMatchers(...fragments: string[]): unknown[] {
  return fragments.map((fragment) => expect.stringContaining(fragment));
}

it("follows the dispatcher's order: road, direction, km, incident, colour, plate", () => {
  expect(buildScript(createReport(), 'en')).toEqual(
    createLineMatchers('D1', 'Trnava', 'about kilometre 41.2', 'broken down', 'red', 'AB-123CD'),
  );
});

it('gives the km with a decimal comma in Slovak', () => {
  expect(buildScript(createReport(), 'sk')[2]).toContain('41,2');
});

it('names the tunnel in place of the km', () => {
  const lines = buildScript(createReport({ position: TUNNEL_POSITION, vehicle: null }), 'en');

  expect(lines).toEqual(createLineMatchers('D1', 'Martin', 'Ovčiarsko tunnel', 'broken down'));
});

it('gives the nearest exit and the coordinates where the km is unknown', () => {
  const lines = buildScript(createReport({ position: UNMARKED_POSITION, vehicle: null }), 'en');

  expect(lines).toEqual(createLineMatchers('R2', 'Lučenec', 'exit', 'GPS', 'broken down'));
});

it('names no exit for a fix that the car has since left', () => {
  const position = createPosition({
    location: getKmLocation('D1', 50),
    speedKmh: 90,
    ageMs: MINUTE_MS,
  });

  expect(buildScript(createReport({ position }), 'en').join(' ')).not.toContain('exit');
});

it.each([0, 120])('gives the age of a stale fix taken at %d km/h', (speedKmh) => {
  const position = createPosition({ speedKmh, ageMs: 9 * MINUTE_MS });

  expect(buildScript(createReport({ position }), 'en')).toContain(
    'This position was measured 9 min ago.',
  );
});

it('rounds the age as the SMS does', () => {
  const report = createReport({ position: createPosition({ ageMs: 4.6 * MINUTE_MS }) });

  expect(buildScript(report, 'en')).toContain('This position was measured 5 min ago.');
});

it('gives no age for a km entered by hand', () => {
  const position = createPosition({ ageMs: 9 * MINUTE_MS });
  const location = getHelpLocation(position, { road: 'D1', direction: 'A', kmText: '50' });

  expect(buildScript({ ...createReport(), location }, 'en').join(' ')).not.toContain('measured');
});

it('says that the position is unknown without one', () => {
  expect(buildScript(createReport({ position: null }), 'en')[0]).toContain('do not know');
});

it('gives a typed colour as it was typed', () => {
  const report = createReport({ vehicle: createVehicle({ colour: 'Petrol & white' }) });

  expect(buildScript(report, 'sk').join(' ')).toContain('Petrol & white');
});

it.each(Object.keys(LANGUAGES) as Language[])(
  'has as many lines in %s as in Slovak',
  (language) => {
    for (const position of [createPosition(), TUNNEL_POSITION, UNMARKED_POSITION, null]) {
      const report = createReport({ position });

      expect(buildScript(report, language)).toHaveLength(buildScript(report, 'sk').length);
    }
  },
);
