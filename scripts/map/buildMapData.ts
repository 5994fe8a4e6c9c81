import type { RoadNetwork } from '@/lib/road/types';
import type { MapData } from '../../map/mapData';
import { getBounds } from './bounds';
import { buildIcons } from './buildIcons';
import { buildLabels } from './buildLabels';
import { buildTiles } from './buildTiles';
import type { Countries } from './countries';
import { buildRoadRuns, getPositionsBetween } from './roadGeometry';

/** One sample every 400 m, which is less than a label's height at the maximum zoom. */
const ROAD_SAMPLE_STEP = 4;

export async function buildMapData(network: RoadNetwork, countries: Countries): Promise<MapData> {
  const slovakiaBounds = getBounds(countries.slovakiaRing);
  const runs = buildRoadRuns(network);
  const roadLines = runs.map(({ points }) => points.map(({ position }) => position));
  const tunnelLines = network.tunnels.map(({ road, start, end }) =>
    getPositionsBetween(runs, road, start.chainage, end.chainage),
  );

  return {
    slovakiaBounds,
    tiles: buildTiles(
      {
        foreignBorders: { type: 'MultiLineString', coordinates: countries.foreignRings },
        slovakia: { type: 'Polygon', coordinates: [countries.slovakiaRing] },
        roads: { type: 'MultiLineString', coordinates: roadLines },
        tunnels: { type: 'MultiLineString', coordinates: tunnelLines },
      },
      slovakiaBounds,
    ),
    labels: buildLabels(network, runs, slovakiaBounds),
    roadPositions: roadLines.flat().filter((_, index) => index % ROAD_SAMPLE_STEP === 0),
    icons: await buildIcons(),
  };
}
