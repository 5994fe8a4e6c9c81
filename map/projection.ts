import { fromLonLat } from 'ol/proj.js';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { Point } from './geometry';
import type { LonLat } from './mapData';

const RESOLUTION_AT_ZOOM_0 = 156543.034;

/** To Web Mercator, the projection of the view. */
export function projectPosition(position: LonLat): Point {
  return fromLonLat(position) as Point;
}

export function projectCoordinates({ lat, lon }: Coordinates): Point {
  return projectPosition([lon, lat]);
}

/** Inverse of the view's zoom-to-resolution mapping. */
export function getZoom(resolution: number): number {
  return Math.log2(RESOLUTION_AT_ZOOM_0 / resolution);
}
