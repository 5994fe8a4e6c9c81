import {
  getCoordinates,
  getKmLocation,
  getLocationInSection,
} from '../../../test-support/roadFixtures';
import { getItemDestination, locateFeedItem } from './locateFeedItem';

describe('where the km markers are known', () => {
  it('locates an item by its km, wherever its pin is', () => {
    const item = { road: 'D1', km: 41.2, ...getCoordinates(getKmLocation('D1', 60)) };

    expect(locateFeedItem(item)).toMatchObject({ start: { km: 41.2 }, end: { km: 41.2 } });
  });

  it('accepts kmFrom above kmTo', () => {
    const span = locateFeedItem({ road: 'D1', kmFrom: 55, kmTo: 45 });

    expect(span).toMatchObject({ start: { km: 45 }, end: { km: 55 } });
  });

  it.each([
    [10, 20],
    [20, 10],
  ])('continues km %d to %d onto the next section, which has no markers', (kmFrom, kmTo) => {
    const span = locateFeedItem({ road: 'D4', kmFrom, kmTo });

    expect(span).toMatchObject({ start: { km: 10 }, end: { sectionId: 'D4-3' } });
    expect(span!.end.chainage - span!.start.chainage).toBeCloseTo(10);
  });

  it('does not continue a range that ends at the last marker', () => {
    expect(locateFeedItem({ road: 'D4', kmFrom: 10, kmTo: 13.5 })?.end.km).toBe(13.5);
  });

  it('limits a range to the built road', () => {
    expect(locateFeedItem({ road: 'D1', kmFrom: 225, kmTo: 235 })?.end.km).toBe(228.68);
  });
});

describe('where the km markers are unknown', () => {
  const pin = getCoordinates(getLocationInSection('R2-4', 10));

  it('locates an item by its coordinates', () => {
    const span = locateFeedItem({ road: 'R2', km: 3, ...pin });

    expect(span?.start).toEqual(getLocationInSection('R2-4', 10));
  });

  it('does not confuse a local distance with the same km elsewhere on the road', () => {
    const item = { road: 'D3', km: 5, ...getCoordinates(getLocationInSection('D3-4', 5)) };

    expect(locateFeedItem(item)?.start.sectionId).toBe('D3-4');
  });

  it.each([
    [100, 102, 10, 12],
    [102, 100, 8, 10],
  ])('extends km %d to %d from the pin', (kmFrom, kmTo, expectedStartKm, expectedEndKm) => {
    const span = locateFeedItem({ road: 'R2', kmFrom, kmTo, ...pin });

    expect(span?.start.chainage).toBeCloseTo(
      getLocationInSection('R2-4', expectedStartKm).chainage,
    );
    expect(span?.end.chainage).toBeCloseTo(getLocationInSection('R2-4', expectedEndKm).chainage);
  });

  it('extends a range past the end of the section that holds its pin', () => {
    const stubPin = getCoordinates(getLocationInSection('D1-1', 0.5));

    const span = locateFeedItem({ road: 'D1', kmFrom: 0, kmTo: 199, ...stubPin });

    expect(span?.end.km).toBeCloseTo(199, 0);
  });

  it('ends a range at the gap that it runs into', () => {
    const item = { road: 'R2', kmFrom: 0, kmTo: 5 };

    const span = locateFeedItem({ ...item, ...getCoordinates(getLocationInSection('R2-1', 8)) });

    expect(span?.end).toEqual(getLocationInSection('R2-1', 9.02));
  });

  it('gives null without coordinates', () => {
    expect(locateFeedItem({ road: 'R2', km: 3, lat: null, lon: null })).toBeNull();
  });

  it('gives null when the pin is on another road', () => {
    expect(locateFeedItem({ road: 'R3', km: 3, ...pin })).toBeNull();
  });
});

describe('getItemDestination', () => {
  it('names the town beyond the far end of the item', () => {
    const item = { road: 'D1', kmFrom: 45, kmTo: 55 };

    expect(getItemDestination(item, 'A')).toBe('Trenčín');
    expect(getItemDestination(item, 'B')).toBe('Bratislava');
  });

  it("falls back on the whole road's destination", () => {
    expect(getItemDestination({ road: 'D1', km: 235 }, 'A')).toBe('Košice');
  });

  it('gives null on a road that is not bundled', () => {
    expect(getItemDestination({ road: 'I/18', km: 5 }, 'A')).toBeNull();
  });
});
