import CheapRuler from 'cheap-ruler';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type Polyline = [lat: number, lon: number][];

const SLOVAKIA_MIDDLE_LATITUDE = 48.7;
const ruler = new CheapRuler(SLOVAKIA_MIDDLE_LATITUDE, 'meters');

/** Flat-earth distance in metres. The error is under 2 % inside Slovakia. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Degrees clockwise from north, in the range -180 to 180. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  return ruler.bearing([from.lon, from.lat], [to.lon, to.lat]);
}

/** The smaller angle between two bearings, in the range 0 to 180. */
export function getAngleBetween(firstBearing: number, secondBearing: number): number {
  const difference = Math.abs(firstBearing - secondBearing) % 360;
  return difference > 180 ? 360 - difference : difference;
}

export function getBoundingBox(
  center: Coordinates,
  radiusM: number,
): [minLon: number, minLat: number, maxLon: number, maxLat: number] {
  return ruler.bufferPoint([center.lon, center.lat], radiusM);
}

/** Narrows a record with nullable coordinates, such as a feed row or a request. */
export function hasCoordinates<Item extends { lat: number | null; lon: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lon !== null;
}

/** Five decimals (about 1 m), with a decimal point in every language. */
export function formatCoordinates({ lat, lon }: Coordinates, separator = ', '): string {
  return `${lat.toFixed(5)}${separator}${lon.toFixed(5)}`;
}
