import CheapRuler from 'cheap-ruler';
import isPointInPolygon from 'point-in-polygon';
import { slovakiaBorder } from '@/generated/slovakiaBorder';
import type { Coordinates } from './coordinates';

/** Covers the error of the simplified border and the area of a border crossing. */
const BORDER_MARGIN_M = 2000;

/** True only when the whole accuracy circle lies beyond the border and its margin. */
export function isOutsideSlovakia({ lat, lon }: Coordinates, accuracyM: number | null): boolean {
  if (isPointInPolygon([lon, lat], slovakiaBorder)) return false;
  const ruler = new CheapRuler(lat, 'meters');
  const nearestBorderPoint = ruler.pointOnLine(slovakiaBorder, [lon, lat]).point;
  return ruler.distance([lon, lat], nearestBorderPoint) > BORDER_MARGIN_M + (accuracyM ?? 0);
}
