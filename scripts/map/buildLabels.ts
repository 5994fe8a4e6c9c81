import { POINTS_PER_KM, type RoadNetwork } from '@/lib/road/types';
import type { Bounds, LabelData, LonLat } from '../../map/mapData';
import { findNearestPosition, type RoadRun } from './roadGeometry';
import { buildTownLabels } from './towns';

const EXIT_MIN_ZOOM = 10.4;
const TUNNEL_MIN_ZOOM = 10;
/** A run gets a shield once it is this long on screen. */
const MIN_SHIELD_RUN_PX = 70;
const MAX_SHIELD_MIN_ZOOM = 10.5;
const MIN_SHIELD_INTERVAL_KM = 1;
const SHIELD_CANDIDATE_INTERVAL_PX = 8;
/** Ground distance of one pixel at zoom 0 and Slovakia's latitude. */
const KM_PER_PX_AT_ZOOM_0 = 103.3;

/** ISO 3166 codes, which need no translation. */
const COUNTRY_POSITIONS: Record<string, LonLat> = {
  CZ: [17.3, 49.45],
  PL: [20.5, 49.68],
  UA: [23.2, 48.75],
  HU: [20.4, 47.85],
  AT: [16.1, 48.6],
};

function getZoomForLength(lengthKm: number, lengthPx: number): number {
  return Number(Math.log2((KM_PER_PX_AT_ZOOM_0 * lengthPx) / lengthKm).toFixed(1));
}

/** Candidates at the middle of the run, then at its quarters, eighths and so on. */
function buildShieldCandidates({ road, points }: RoadRun): LabelData[] {
  const lengthKm = points.length / POINTS_PER_KM;
  const runMinZoom = Math.min(getZoomForLength(lengthKm, MIN_SHIELD_RUN_PX), MAX_SHIELD_MIN_ZOOM);
  const candidates: LabelData[] = [];
  for (let partCount = 2; lengthKm / partCount >= MIN_SHIELD_INTERVAL_KM; partCount *= 2) {
    const intervalMinZoom = getZoomForLength(lengthKm / partCount, SHIELD_CANDIDATE_INTERVAL_PX);
    for (let partIndex = 1; partIndex < partCount; partIndex += 2) {
      candidates.push({
        kind: 'shield',
        text: road,
        position: points[Math.floor((points.length * partIndex) / partCount)]!.position,
        minZoom: Math.max(runMinZoom, intervalMinZoom),
      });
    }
  }
  return candidates;
}

/** Every label of the base map, in descending priority. */
export function buildLabels(
  network: RoadNetwork,
  runs: RoadRun[],
  slovakiaBounds: Bounds,
): LabelData[] {
  const towns = buildTownLabels(slovakiaBounds);
  const exits = network.exits.map((exit): LabelData => ({
    kind: 'exit',
    text: exit.name,
    exitNumber: exit.number ?? undefined,
    position: findNearestPosition(runs, exit.road, exit.chainage),
    minZoom: EXIT_MIN_ZOOM,
  }));
  const tunnels = network.tunnels.map(({ road, name, start, end }): LabelData => ({
    kind: 'tunnel',
    text: name,
    position: findNearestPosition(runs, road, (start.chainage + end.chainage) / 2),
    minZoom: TUNNEL_MIN_ZOOM,
  }));
  const shields = [...runs]
    .sort((first, second) => second.points.length - first.points.length)
    .flatMap(buildShieldCandidates);
  const countries = Object.entries(COUNTRY_POSITIONS).map(([text, position]): LabelData => ({
    kind: 'country',
    text,
    position,
    minZoom: 0,
    isForeign: true,
  }));

  return [
    ...towns.slovak.filter(({ kind }) => kind === 'city'),
    ...exits,
    ...tunnels,
    ...towns.slovak.filter(({ kind }) => kind === 'town'),
    ...shields,
    ...towns.slovak.filter(({ kind }) => kind === 'village'),
    ...towns.foreign,
    ...countries,
  ];
}
