import { MINUTE_MS } from '@/lib/time';
import { createPosition, createReport } from '../../../test-support/helpReports';
import { getKmLocation } from '../../../test-support/roadFixtures';
import { getHelpLocation } from './helpLocation';
import { EMPTY_MANUAL_LOCATION, parseKm } from './manualLocation';
import { getSafetyTopic } from './safetyTopics';

describe('getHelpLocation', () => {
  it('reports the measured road with its destinations', () => {
    expect(getHelpLocation(createPosition(), null).helpRoad).toMatchObject({
      road: 'D1',
      direction: 'A',
      km: 41.2,
      destinations: { A: 'Trnava', B: 'Bratislava' },
    });
  });

  it("names the section's operator", () => {
    const position = createPosition({ location: getKmLocation('R1', 60) });

    expect(getHelpLocation(position, null).helpRoad?.operator).toBe('pr1bina');
  });

  it('replaces the measured road with an entered one and keeps the coordinates', () => {
    const position = createPosition();

    const location = getHelpLocation(position, { road: 'D2', direction: 'B', kmText: '12' });

    expect(location).toMatchObject({
      position,
      helpRoad: { road: 'D2', direction: 'B', km: 12, isKmApproximate: false },
    });
  });

  it('keeps the measured road until a road is entered', () => {
    expect(getHelpLocation(createPosition(), EMPTY_MANUAL_LOCATION).helpRoad?.km).toBe(41.2);
  });

  it('keeps the measured direction when only a km is entered on the same road', () => {
    const manual = { road: 'D1', direction: null, kmText: '41.5' };

    expect(getHelpLocation(createPosition(), manual).helpRoad).toMatchObject({
      direction: 'A',
      km: 41.5,
    });
  });

  it('does not give an entered road the km measured on another one', () => {
    const manual = { road: 'D2', direction: null, kmText: '' };

    expect(getHelpLocation(createPosition(), manual).helpRoad).toMatchObject({
      road: 'D2',
      km: null,
    });
  });

  it('accepts a km that the reference does not have', () => {
    const { helpRoad } = getHelpLocation(null, { road: 'R2', direction: 'A', kmText: '999' });

    expect(helpRoad).toMatchObject({ km: 999, hasOfficialDirection: false, operator: null });
  });

  it.each([
    ['in Vienna', createPosition({ lat: 48.21, lon: 16.37 }), true],
    ['at the border on D2', createPosition({ location: getKmLocation('D2', 0) }), false],
    ['without a position', null, false],
  ])('%s reports whether the user is abroad', (_, position, expected) => {
    expect(getHelpLocation(position, null).isAbroad).toBe(expected);
  });
});

describe('parseKm', () => {
  it.each([
    ['41.5', 41.5],
    ['41,5', 41.5],
    [' km 41,5 ', 41.5],
    ['41,', 41],
    [',5', 0.5],
    ['41.26', 41.3],
    ['0', 0],
    ['999', 999],
  ])('reads "%s" as %d', (text, expectedKm) => {
    expect(parseKm(text)).toBe(expectedKm);
  });

  it.each(['', ',', 'km', '-1', '999.1', '1e2', '4 1', '1.2.3'])('rejects "%s"', (text) => {
    expect(parseKm(text)).toBeNull();
  });
});

describe('getSafetyTopic', () => {
  it.each([
    ['accident', 'accident'],
    ['obstacle', 'breakdown'],
    [null, 'breakdown'],
  ] as const)('for the incident %s is %s', (incidentType, expectedTopic) => {
    expect(getSafetyTopic(createReport({ incidentType }))).toBe(expectedTopic);
  });

  it('is the tunnel in a tunnel, even after an accident', () => {
    const position = createPosition({ location: getKmLocation('D1', 190), ageMs: MINUTE_MS });

    expect(getSafetyTopic(createReport({ position, incidentType: 'accident' }))).toBe('tunnel');
  });
});
