import type { MapContent } from '@/lib/map/protocol';

/** Equal for contents with the same items at the same positions, in any order and any tone. */
function getGeometryKey({ pins, lines }: MapContent): string {
  return [
    ...pins.map(({ id, lat, lon }) => JSON.stringify([id, lat, lon])),
    ...lines.map(({ id, polyline }) => JSON.stringify([id, polyline])),
  ]
    .sort()
    .join();
}

/** Whether the view moves to `next`. `hasUserMoved` is true after a pan or zoom since the last fit. */
export function shouldFit(
  previous: MapContent | null,
  next: MapContent,
  hasUserMoved: boolean,
): boolean {
  if (!previous || getGeometryKey(previous) !== getGeometryKey(next)) return true;
  return !hasUserMoved && JSON.stringify(previous.focus) !== JSON.stringify(next.focus);
}
