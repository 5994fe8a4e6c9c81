import { formatCoordinates, type Coordinates } from './coordinates';

/** The URL that opens directions in the system maps app. */
export function getNavigationUrl(target: Coordinates, platform: string): string {
  const query = formatCoordinates(target, ',');
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

/** A link that shows the point on any recipient's device. */
export function getShareUrl({ lat, lon }: Coordinates): string {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(5)}&mlon=${lon.toFixed(5)}&zoom=15`;
}
