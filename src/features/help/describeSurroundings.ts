import type { TFunction } from 'i18next';
import type { Position } from '@/lib/position/getPosition';
import { findNeighbouringExits } from '@/lib/road/exits';

/** The line under the km: the neighbouring exits, or why the position is less exact. */
export function describeSurroundings(t: TFunction, position: Position): string | null {
  const { roadPosition, tunnel, isOutdated } = position;
  if (tunnel) return t('position.tunnelNoSignal');
  if (isOutdated) return t('position.movedSince');
  if (!roadPosition)
    return t(position.isInaccurate ? 'position.tooInaccurate' : 'position.useCoordinates');

  const { previous, next } = findNeighbouringExits(roadPosition, roadPosition.direction ?? 'A');
  if (previous && next && previous.name !== next.name) {
    return t('position.betweenExits', { previous: previous.name, next: next.name });
  }
  const exit = next ?? previous;
  return exit && t('position.nearExit', { name: exit.name });
}
