import { MAP_TONES, type MapPin } from '@/lib/map/protocol';
import { isWithinDistance, type Point } from './geometry';

export interface ProjectedPin extends MapPin {
  point: Point;
}

/** One pin, or a cluster. `pins[0]` has the highest tone. */
export interface Marker {
  point: Point;
  pins: [ProjectedPin, ...ProjectedPin[]];
}

const SLOTS_PER_RING = 6;

/** The order does not depend on the order of `pins`, so a re-sorted list gives the same markers. */
export function sortByPriority(pins: ProjectedPin[]): ProjectedPin[] {
  return [...pins].sort(
    (first, second) =>
      MAP_TONES.indexOf(second.tone) - MAP_TONES.indexOf(first.tone) ||
      (first.id < second.id ? -1 : 1),
  );
}

/** Merges each pin into the first marker within `spacing`. A marker stays on its first pin. */
export function clusterPins(pins: ProjectedPin[], spacing: number): Marker[] {
  const markers: Marker[] = [];
  for (const pin of pins) {
    const marker = markers.find(({ point }) => isWithinDistance(point, pin.point, spacing));
    if (marker) marker.pins.push(pin);
    else markers.push({ point: pin.point, pins: [pin] });
  }
  return markers;
}

function findFreePoint([x, y]: Point, markers: Marker[], spacing: number): Point {
  // The tolerance keeps adjacent slots, which are exactly `spacing` apart, from colliding.
  const isFree = (candidate: Point): boolean =>
    !markers.some(({ point }) => isWithinDistance(point, candidate, spacing * 0.99));
  if (isFree([x, y])) return [x, y];

  for (let ring = 1; ; ring++) {
    const slotCount = ring * SLOTS_PER_RING;
    for (let slot = 0; slot < slotCount; slot++) {
      const angle = (2 * Math.PI * slot) / slotCount;
      const radius = ring * spacing;
      const candidate: Point = [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
      if (isFree(candidate)) return candidate;
    }
  }
}

/** Gives each pin its own marker, moved to the nearest free slot if another is within `spacing`. */
export function spreadPins(pins: ProjectedPin[], spacing: number): Marker[] {
  const markers: Marker[] = [];
  for (const pin of pins) {
    markers.push({ point: findFreePoint(pin.point, markers, spacing), pins: [pin] });
  }
  return markers;
}
