import { roadNetwork } from '@/generated/roadNetwork';
import type { RoadPosition, Tunnel } from './types';

export function getRoadTunnels(road: string): Tunnel[] {
  return roadNetwork.tunnels.filter((tunnel) => tunnel.road === road);
}

/** The tunnel that contains `position`, or whose entrance is at most `approachKm` ahead of it. */
export function findTunnel(position: RoadPosition, approachKm: number): Tunnel | null {
  const startMarginKm = position.direction === 'B' ? 0 : approachKm;
  const endMarginKm = position.direction === 'A' ? 0 : approachKm;
  const tunnel = getRoadTunnels(position.road).find(
    ({ start, end }) =>
      position.chainage >= start.chainage - startMarginKm &&
      position.chainage <= end.chainage + endMarginKm,
  );
  return tunnel ?? null;
}
