import fc from 'fast-check';
import { formatCoordinates } from '@/lib/geo/coordinates';
import { INCIDENT_TYPES } from '@/lib/records/types';
import { ROAD_SECTIONS, ROADS } from '@/lib/road/network';
import { getSectionLocation } from '@/lib/road/sectionLocation';
import { MINUTE_MS } from '@/lib/time';
import { createPosition, createReport, createVehicle } from '../../../test-support/helpReports';
import { getKmLocation, getLocationInSection } from '../../../test-support/roadFixtures';
import { buildSmsText, type HelpReport } from './buildSmsText';

const PROMPT = 'My location (road, direction, km):';

function buildText(options: Parameters<typeof createReport>[0]): string {
  return buildSmsText(createReport(options), PROMPT);
}

it('has the specified format', () => {
  const position = createPosition();
  const vehicle = createVehicle({ description: 'Škoda Octavia' });
  const { lat, lon } = position!.fix;

  expect(buildText({ position, vehicle })).toBe(
    `HELP breakdown GPS ${lat.toFixed(5)},${lon.toFixed(5)} ±8m D1 A km 41.2 VEH AB-123CD red Škoda Octavia`,
  );
});

it('leaves out missing parts and reports no chosen type as other', () => {
  const position = createPosition({ lat: 48.9, lon: 19.6, accuracyM: null });

  expect(buildText({ position, incidentType: null, vehicle: null })).toBe(
    'HELP other GPS 48.90000,19.60000',
  );
});

it('leaves out an unknown direction', () => {
  expect(buildText({ position: createPosition({ direction: null }) })).toContain('±8m D1 km 41.2');
});

it('gives the destination and no km on an unknown section', () => {
  const position = createPosition({ location: getLocationInSection('R2-4', 10) });

  expect(buildText({ position })).toContain('±8m R2 smer Lučenec VEH');
});

it('gives the age of a stale fix after the accuracy', () => {
  const position = createPosition({ ageMs: 4 * MINUTE_MS });

  expect(buildText({ position })).toContain('±8m AGE 4min D1 A km 41.2');
});

it('gives the tunnel in place of the km', () => {
  const position = createPosition({ location: getKmLocation('D1', 189.4), ageMs: MINUTE_MS });

  expect(buildText({ position })).toContain('AGE 1min D1 A TUNNEL Ovčiarsko VEH');
});

it('keeps the km in the first segment beside an accuracy of five digits', () => {
  const position = createPosition({ accuracyM: 12_400, ageMs: 10 * MINUTE_MS });

  const text = buildText({ position, manual: { road: 'D1', direction: 'A', kmText: '440' } });

  expect(text.slice(0, 67)).toContain('±13km AGE 10min D1 A km 440.0');
});

describe('without a position', () => {
  it('ends with the prompt', () => {
    expect(buildText({ position: null })).toBe(`HELP breakdown VEH AB-123CD red ${PROMPT}`);
  });

  it('gives an entered road, direction and km in place of the prompt', () => {
    const text = buildText({
      position: null,
      manual: { road: 'D1', direction: 'B', kmText: '41,5' },
    });

    expect(text).toBe('HELP breakdown D1 B km 41.5 VEH AB-123CD red');
  });

  it('keeps the prompt when only the road is entered', () => {
    const text = buildText({ position: null, manual: { road: 'D1', direction: null, kmText: '' } });

    expect(text).toBe(`HELP breakdown D1 VEH AB-123CD red ${PROMPT}`);
  });
});

describe('over 160 code units', () => {
  it('truncates the description and keeps the colour', () => {
    const text = buildText({ vehicle: createVehicle({ description: 'x'.repeat(200) }) });

    expect(text).toHaveLength(160);
    expect(text).toMatch(/AB-123CD red x+$/);
  });

  it('truncates the colour once the description is gone', () => {
    const vehicle = createVehicle({ colour: 'c'.repeat(200), description: 'van' });

    expect(buildText({ vehicle })).toMatch(/AB-123CD c+$/);
  });
});

describe('for any report', () => {
  const directionArbitrary = fc.constantFrom('A' as const, 'B' as const, null);
  const positionArbitrary = fc
    .record({
      location: fc
        .tuple(fc.constantFrom(...ROAD_SECTIONS), fc.nat(100))
        .map(([section, percent]) =>
          getSectionLocation(
            section,
            section.kmFrom + ((section.kmTo - section.kmFrom) * percent) / 100,
          ),
        ),
      direction: directionArbitrary,
      accuracyM: fc.option(fc.oneof(fc.nat(300), fc.double({ min: 1, max: 1e5, noNaN: true }))),
      speedKmh: fc.constantFrom(0, 90, null),
      ageMs: fc.constantFrom(0, MINUTE_MS, 10 * MINUTE_MS, 60 * MINUTE_MS),
    })
    .map(createPosition);
  const manualArbitrary = fc.record({
    road: fc.constantFrom(...ROADS),
    direction: directionArbitrary,
    kmText: fc.nat(9990).map((tenths) => String(tenths / 10)),
  });
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'ž', 'z\u030C', '🚗', '👍🏽', '🇸🇰', '👨‍👩‍👧', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'),
    maxLength: 60,
    size: 'max',
  });
  const vehicleArbitrary = fc
    .record({
      plate: fc.constantFrom('AB', 'WÜ-AB 1234'),
      colour: textArbitrary,
      description: textArbitrary,
    })
    .map(createVehicle);
  const reportArbitrary = fc
    .record({
      position: fc.option(positionArbitrary),
      manual: fc.option(manualArbitrary, { freq: 2 }),
      incidentType: fc.option(fc.constantFrom(...INCIDENT_TYPES)),
      vehicle: vehicleArbitrary,
    })
    .map(createReport);

  function assertForAnyReport(check: (text: string, report: HelpReport) => void): void {
    fc.assert(
      fc.property(reportArbitrary, (report) => check(buildSmsText(report, PROMPT), report)),
    );
  }

  it('is at most 160 code units long', () => {
    assertForAnyReport((text) => expect(text.length).toBeLessThanOrEqual(160));
  });

  it('has the coordinates, road and km in the first 67 code units', () => {
    assertForAnyReport((text, { location: { position, helpRoad } }) => {
      const firstSegment = text.slice(0, 67);

      if (position) expect(firstSegment).toContain(formatCoordinates(position.fix, ','));
      if (helpRoad) expect(firstSegment).toContain(` ${helpRoad.road}`);
      if (helpRoad?.km) expect(firstSegment).toContain(`km ${helpRoad.km.toFixed(1)}`);
    });
  });

  it('has the whole plate', () => {
    assertForAnyReport((text, { vehicle }) => expect(text).toContain(`VEH ${vehicle?.plate}`));
  });

  it('splits no character', () => {
    const listGraphemes = (text: string) =>
      Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

    assertForAnyReport((text, report) => {
      const textWithoutVehicle = buildSmsText({ ...report, vehicle: null }, PROMPT);
      const { plate, colour, description } = report.vehicle!;
      const wholeGraphemes = new Set(
        listGraphemes([textWithoutVehicle, 'VEH', plate, colour, description].join(' ')),
      );

      expect(listGraphemes(text).filter((grapheme) => !wholeGraphemes.has(grapheme))).toEqual([]);
    });
  });
});
