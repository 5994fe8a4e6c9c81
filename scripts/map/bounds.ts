import type { Position } from 'geojson';
import type { Bounds } from '../../map/mapData';

/** Covers every view: the map centre stays within Slovakia's bounds, and the zoom has a minimum. */
export const DATA_BOUNDS: Bounds = [11.5, 42.5, 28, 54.7];

export function containsPosition(
  [minLon, minLat, maxLon, maxLat]: Bounds,
  [lon, lat]: Position,
): boolean {
  return lon! >= minLon && lon! <= maxLon && lat! >= minLat && lat! <= maxLat;
}

export function getBounds(positions: Position[]): Bounds {
  const longitudes = positions.map(([lon]) => lon!);
  const latitudes = positions.map(([, lat]) => lat!);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}
