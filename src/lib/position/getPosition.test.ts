import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { createPosition } from '../../../test-support/helpReports';
import { getKmLocation, getLocationInSection } from '../../../test-support/roadFixtures';
import { buildTrack, createFix, START_TIME } from '../../../test-support/simulatedFixes';
import { getPosition } from './getPosition';
import { EMPTY_TRACK } from './track';

const OFFICIAL_LOCATION = getKmLocation('D1', 195);

it('is null without a fix', () => {
  expect(getPosition(EMPTY_TRACK, 'granted', START_TIME)).toBeNull();
});

it('has coordinates and no road away from the motorways', () => {
  expect(createPosition({ lat: 48.9, lon: 19.6 })).toMatchObject({
    fix: { lat: 48.9, lon: 19.6 },
    roadPosition: null,
  });
});

describe('the km', () => {
  it('is exact on an official section', () => {
    expect(createPosition({ location: OFFICIAL_LOCATION })).toMatchObject({
      roadPosition: { km: 195 },
      isKmApproximate: false,
    });
  });

  it('is approximate on an estimated section', () => {
    expect(createPosition()).toMatchObject({ roadPosition: { km: 41.2 }, isKmApproximate: true });
  });

  it('is absent on an unknown section', () => {
    const position = createPosition({ location: getLocationInSection('R2-4', 10) });

    expect(position?.roadPosition).toMatchObject({ road: 'R2', direction: 'A', km: null });
  });
});

describe('accuracy', () => {
  it.each([
    [100, false],
    [101, true],
  ])('of %d m gives a warning and an approximate km: %s', (accuracyM, expected) => {
    expect(createPosition({ location: OFFICIAL_LOCATION, accuracyM })).toMatchObject({
      isInaccurate: expected,
      isKmApproximate: expected,
    });
  });

  it.each([
    [300, 'D1'],
    [301, undefined],
  ])('of %d m gives the road %s', (accuracyM, expectedRoad) => {
    expect(createPosition({ accuracyM })?.roadPosition?.road).toBe(expectedRoad);
  });

  it('is too low for a road with approximate access', () => {
    const position = getPosition(buildTrack([createFix()]), 'approximate', START_TIME);

    expect(position).toMatchObject({ isInaccurate: true, roadPosition: null });
  });
});

describe('an old fix', () => {
  it.each([
    [30 * SECOND_MS, false],
    [31 * SECOND_MS, true],
    [-5 * MINUTE_MS, true],
  ])('of %d ms is stale: %s', (ageMs, expected) => {
    expect(createPosition({ ageMs })?.isStale).toBe(expected);
  });

  it('keeps its km when the car stood', () => {
    expect(createPosition({ ageMs: MINUTE_MS })?.roadPosition?.km).toBe(41.2);
  });

  it('gives no km when the car moved', () => {
    const position = createPosition({ ageMs: MINUTE_MS, speedKmh: 90 });

    expect(position?.roadPosition).toMatchObject({ road: 'D1', direction: 'A', km: null });
  });

  it('expires after 10 minutes', () => {
    expect(createPosition({ ageMs: 10 * MINUTE_MS })).not.toBeNull();
    expect(createPosition({ ageMs: 10 * MINUTE_MS + 1 })).toBeNull();
  });
});

describe('at the entrance of a tunnel', () => {
  const entrance = { location: getKmLocation('D1', 189.3), speedKmh: 90 };

  it('names no tunnel while fixes arrive', () => {
    expect(createPosition({ ...entrance, ageMs: 3 * SECOND_MS })?.tunnel).toBeNull();
  });

  it('names the tunnel and the direction in place of the km once fixes stop', () => {
    expect(createPosition({ ...entrance, ageMs: 20 * SECOND_MS })).toMatchObject({
      tunnel: { name: 'Ovčiarsko' },
      roadPosition: { direction: 'A', km: null },
    });
  });

  it('names no tunnel for a car that is leaving it', () => {
    expect(createPosition({ ...entrance, direction: 'B', ageMs: MINUTE_MS })?.tunnel).toBeNull();
  });

  it('keeps the fix for 60 minutes', () => {
    expect(createPosition({ ...entrance, ageMs: 60 * MINUTE_MS })).not.toBeNull();
    expect(createPosition({ ...entrance, ageMs: 60 * MINUTE_MS + 1 })).toBeNull();
  });
});
