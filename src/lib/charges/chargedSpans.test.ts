import type { VehicleClass } from '@/lib/feed/types';
import { createFeedItem } from '../../../test-support/feedItems';
import {
  getCoordinates,
  getKmLocation,
  getLocationInSection,
} from '../../../test-support/roadFixtures';
import {
  BUNDLED_CHARGED_SECTIONS,
  findBoundaryExit,
  findChargeAt,
  getChargedPolylines,
  getChargedSpans,
  listChargedSections,
} from './chargedSpans';

describe('the bundled list', () => {
  it.each<[number, VehicleClass, string | undefined]>([
    [41.2, 'light', 'vignette'],
    [41.2, 'heavy', 'e_toll'],
    [5, 'light', undefined],
  ])('at D1 km %d charges a %s vehicle with %s', (km, vehicleClass, expectedType) => {
    const spans = getChargedSpans(BUNDLED_CHARGED_SECTIONS, 'D1', vehicleClass);

    expect(findChargeAt(spans, getKmLocation('D1', km))?.chargeType).toBe(expectedType);
  });

  it('has a line for every section', () => {
    const sectionsWithoutLine = BUNDLED_CHARGED_SECTIONS.filter(
      (section) => getChargedPolylines(section).length === 0,
    );

    expect(sectionsWithoutLine).toEqual([]);
  });

  it('merges adjoining sections, but not across the gap of D1', () => {
    expect(getChargedSpans(BUNDLED_CHARGED_SECTIONS, 'D1', 'heavy')).toMatchObject([
      { start: { km: 0 }, end: { km: 228.68 } },
      { start: { km: 242.9 }, end: { km: 440.4 } },
    ]);
  });
});

it("draws a section with the feed's own polyline", () => {
  const section = createFeedItem('charged-sections', {
    polyline: [
      [48.2, 17.3],
      [48.3, 17.5],
    ],
  });

  expect(getChargedPolylines(section)).toEqual([section.polyline]);
});

it('lists the sections of a class by road and km', () => {
  const sections = [
    createFeedItem('charged-sections', { id: 'third', road: 'R1', kmFrom: 3 }),
    createFeedItem('charged-sections', { id: 'second', kmFrom: 90 }),
    createFeedItem('charged-sections', { id: 'heavy', vehicleClasses: ['heavy'] }),
    createFeedItem('charged-sections', { id: 'first', kmFrom: 15 }),
  ];

  const ids = listChargedSections(sections, 'light').map(({ id }) => id);

  expect(ids).toEqual(['first', 'second', 'third']);
});

it('assigns a section with unknown classes by its charge type', () => {
  const sections = [
    createFeedItem('charged-sections', { vehicleClasses: ['N3'], chargeType: 'e_toll' }),
  ];

  expect(listChargedSections(sections, 'heavy')).toEqual(sections);
  expect(listChargedSections(sections, 'light')).toEqual([]);
});

it.each([
  [2, 12],
  [12, 2],
])('locates a section without markers whose polyline runs from %d to %d', (...distancesKm) => {
  const polyline = distancesKm
    .map((km) => getCoordinates(getLocationInSection('R2-4', km)))
    .map(({ lat, lon }): [number, number] => [lat, lon]);
  const section = createFeedItem('charged-sections', {
    road: 'R2',
    kmFrom: 100,
    kmTo: 110,
    polyline,
  });

  const spans = getChargedSpans([section], 'R2', 'light');

  expect(findChargeAt(spans, getLocationInSection('R2-4', 7))).not.toBeNull();
  expect(findChargeAt(spans, getLocationInSection('R2-4', 14))).toBeNull();
});

it('names no exit for a charge that ends at the border, 5 km beyond the last one', () => {
  expect(findBoundaryExit(getKmLocation('D2', 0))).toBeNull();
});
