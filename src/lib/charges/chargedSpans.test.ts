import type { VehicleClass } from '@/lib/feed/types';
import { createFeedItem } from '../../../test-support/feedItems';
import { getKmLocation } from '../../../test-support/roadFixtures';
import {
  BUNDLED_CHARGED_SECTIONS,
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
