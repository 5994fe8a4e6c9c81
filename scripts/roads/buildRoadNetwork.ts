import { getDistanceM, type Coordinates } from '@/lib/geo/coordinates';
import { getSectionLocation } from '@/lib/road/sectionLocation';
import {
  COORDINATE_SCALE,
  POINTS_PER_KM,
  type RoadLocation,
  type RoadNetwork,
  type RoadSection,
} from '@/lib/road/types';
import type { RoadTables } from './roadTables';

type KmPost = RoadTables['kmPosts'][number];
type SectionRow = RoadTables['sections'][number];

/** One point at each multiple of 100 m between the first and the last post. */
function interpolatePoints(posts: KmPost[]): Coordinates[] {
  const points: Coordinates[] = [];
  const firstStep = Math.ceil(posts[0]!.km * POINTS_PER_KM);
  for (let step = firstStep; step / POINTS_PER_KM <= posts.at(-1)!.km; step++) {
    const km = step / POINTS_PER_KM;
    const nextIndex = posts.findIndex((post, index) => index > 0 && post.km >= km);
    const [previous, next] = [posts[nextIndex - 1]!, posts[nextIndex]!];
    const fraction = (km - previous.km) / (next.km - previous.km);
    points.push({
      lat: previous.lat + (next.lat - previous.lat) * fraction,
      lon: previous.lon + (next.lon - previous.lon) * fraction,
    });
  }
  return points;
}

/** A gap between sections with km markers is their difference; any other gap is a straight line. */
function getChainageOffset(
  row: SectionRow,
  previous: RoadSection | undefined,
  posts: KmPost[],
): number {
  if (!previous) return 0;
  if (previous.kmQuality !== 'unknown' && row.km_quality !== 'unknown') {
    return previous.chainageOffset;
  }
  const previousEnd = posts.filter((post) => post.section_id === previous.id).at(-1)!;
  const start = posts.find((post) => post.section_id === row.section_id)!;
  const gapKm = getDistanceM(previousEnd, start) / 1000;
  return Number((previous.chainageOffset + previous.kmTo + gapKm - row.km_from).toFixed(2));
}

/** `tables` must have passed `checkRoadTables`. */
export function buildRoadNetwork(tables: RoadTables): RoadNetwork {
  const sections: RoadSection[] = [];
  const points: Coordinates[] = [];
  for (const row of tables.sections) {
    const previous = sections.filter((section) => section.road === row.road).at(-1);
    const sectionPoints = interpolatePoints(
      tables.kmPosts.filter((post) => post.section_id === row.section_id),
    );
    sections.push({
      id: row.section_id,
      road: row.road,
      kmFrom: row.km_from,
      kmTo: row.km_to,
      kmQuality: row.km_quality,
      operator: row.operator,
      destinations: { A: row.destination_a, B: row.destination_b },
      chainageOffset: getChainageOffset(row, previous, tables.kmPosts),
      firstPointIndex: points.length,
      pointCount: sectionPoints.length,
    });
    points.push(...sectionPoints);
  }

  const getLocation = (sectionId: string, km: number): RoadLocation =>
    getSectionLocation(
      sections.find((section) => section.id === sectionId)!,
      km,
    );

  return {
    roadDestinations: Object.fromEntries(
      tables.roads.map((row) => [row.road, { A: row.destination_a, B: row.destination_b }]),
    ),
    sections,
    exits: tables.exits
      .map((row) => ({
        ...getLocation(row.section_id, row.km),
        number: row.exit_number || null,
        name: row.name,
      }))
      .sort((first, second) => first.chainage - second.chainage),
    tunnels: tables.tunnels.map((row) => {
      const start = getLocation(row.section_id, row.km_from);
      return {
        road: start.road,
        name: row.name,
        start,
        end: getLocation(row.section_id, row.km_to),
      };
    }),
    latitudes: points.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
    longitudes: points.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
  };
}
