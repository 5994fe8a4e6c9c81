import { useMemo, useState } from 'react';
import { useRoadPosition } from '@/hooks/usePosition';
import { resolveRouteOrigin, type RouteChoice, type RouteOrigin } from '@/lib/ahead/routeOrigin';

export interface RouteSelection {
  origin: RouteOrigin;
  /** Null follows the car. */
  choice: RouteChoice | null;
  setChoice: (choice: RouteChoice | null) => void;
}

export function useRouteSelection(): RouteSelection {
  const position = useRoadPosition();
  const [choice, setChoice] = useState<RouteChoice | null>(null);
  const origin = useMemo(() => resolveRouteOrigin(choice, position), [choice, position]);
  return { origin, choice, setChoice };
}
