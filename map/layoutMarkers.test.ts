import fc from 'fast-check';
import type { MapTone } from '@/lib/map/protocol';
import { isWithinDistance, type Point } from './geometry';
import {
  clusterPins,
  sortByPriority,
  spreadPins,
  type Marker,
  type ProjectedPin,
} from './layoutMarkers';

const SPACING = 30;

function createPin(id: string, point: Point, tone: MapTone = 'accent'): ProjectedPin {
  return { id, point, tone, icon: 'cafe-outline', lat: 48, lon: 17 };
}

function hasOverlap(markers: Marker[]): boolean {
  return markers.some((first, index) =>
    markers.slice(index + 1).some(({ point }) => isWithinDistance(first.point, point, SPACING - 1)),
  );
}

const coordinate = fc.integer({ min: 0, max: 100 });
const arbitraryPins = fc
  .array(fc.tuple(coordinate, coordinate), { maxLength: 30 })
  .map((points) => points.map((point, index) => createPin(String(index), point)));

describe('clusterPins', () => {
  it('puts a cluster on the pin with the highest tone', () => {
    const pins = [createPin('a', [0, 0], 'neutral'), createPin('b', [10, 0], 'danger')];
    expect(clusterPins(sortByPriority(pins), SPACING)).toMatchObject([
      { point: [10, 0], pins: [{ id: 'b' }, { id: 'a' }] },
    ]);
  });

  it('keeps every pin, in markers that do not overlap', () => {
    fc.assert(
      fc.property(arbitraryPins, (pins) => {
        const markers = clusterPins(pins, SPACING);
        expect(markers.flatMap((marker) => marker.pins)).toHaveLength(pins.length);
        expect(hasOverlap(markers)).toBe(false);
      }),
    );
  });
});

describe('spreadPins', () => {
  it('does not move pins that are apart', () => {
    const markers = spreadPins([createPin('a', [0, 0]), createPin('b', [40, 0])], SPACING);
    expect(markers.map(({ point }) => point)).toEqual([
      [0, 0],
      [40, 0],
    ]);
  });

  it('gives every pin its own marker, without overlap', () => {
    fc.assert(
      fc.property(arbitraryPins, (pins) => {
        const markers = spreadPins(pins, SPACING);
        expect(markers).toHaveLength(pins.length);
        expect(hasOverlap(markers)).toBe(false);
      }),
    );
  });
});
