import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '@/context/AppContext';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { LocationAccess } from '@/lib/position/fix';
import type { Position } from '@/lib/position/getPosition';
import type { RoadPosition } from '@/lib/road/types';

/** Changes with every fix. Prefer the narrower hooks below. */
export function usePosition(): Position | null {
  return useStore(useStores().position, (state) => state.position);
}

export function useLocationAccess(): LocationAccess | null {
  return useStore(useStores().position, (state) => state.access);
}

/** False once a moving car's fix is stale, except in a tunnel. */
function isUsablePosition(position: Position | null): position is Position {
  return position !== null && (!position.isOutdated || position.tunnel !== null);
}

/** Changes every 100 m. */
export function useRoadPosition(): RoadPosition | null {
  return useStore(
    useStores().position,
    useShallow(({ position }) => (isUsablePosition(position) ? position.roadPosition : null)),
  );
}

/** The coordinates rounded to `fractionDigits`, so that smaller movements cause no render. */
export function useCoordinates(fractionDigits: number): Coordinates | null {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(fractionDigits));
  return useStore(
    useStores().position,
    useShallow(({ position }) =>
      isUsablePosition(position)
        ? { lat: roundDegrees(position.fix.lat), lon: roundDegrees(position.fix.lon) }
        : null,
    ),
  );
}
