import { getDistanceM } from '@/lib/geo/coordinates';
import type { RoadTables } from './roadTables';

type SectionRow = RoadTables['sections'][number];
type KmPost = RoadTables['kmPosts'][number];

/** The straight distance between two posts may differ from their km difference by this much. */
const MAX_POST_DISTANCE_ERROR_M = 250;

function checkRange(row: { source: string; km_from: number; km_to: number }): void {
  if (row.km_from >= row.km_to) {
    throw new Error(`${row.source}: km_from ${row.km_from} is not below km_to ${row.km_to}`);
  }
}

function checkKm(
  sections: SectionRow[],
  row: { source: string; section_id: string },
  km: number,
): void {
  const section = sections.find(({ section_id }) => section_id === row.section_id);
  if (!section) throw new Error(`${row.source}: unknown section_id "${row.section_id}"`);
  if (km < section.km_from || km > section.km_to) {
    throw new Error(`${row.source}: km ${km} is outside section ${section.section_id}`);
  }
}

function checkPostPair(previous: KmPost, post: KmPost): void {
  if (post.km <= previous.km) throw new Error(`${post.source}: km ${post.km} does not increase`);
  const distanceM = Math.round(getDistanceM(previous, post));
  if (Math.abs(distanceM - (post.km - previous.km) * 1000) > MAX_POST_DISTANCE_ERROR_M) {
    throw new Error(
      `${post.source}: lat and lon of km ${post.km} are ${distanceM} m from those of km ${previous.km}`,
    );
  }
}

function checkPosts(section: SectionRow, allPosts: KmPost[]): void {
  const posts = allPosts.filter(({ section_id }) => section_id === section.section_id);
  if (posts[0]?.km !== section.km_from || posts.at(-1)?.km !== section.km_to) {
    throw new Error(`${section.source}: km_posts.csv needs rows at this km_from and km_to`);
  }
  posts.slice(1).forEach((post, index) => checkPostPair(posts[index]!, post));
}

/** Chainage follows the order of the rows, so a road's km markers must increase with it. */
function checkSectionOrder(section: SectionRow, earlierSections: SectionRow[]): void {
  if (earlierSections.some(({ section_id }) => section_id === section.section_id)) {
    throw new Error(`${section.source}: duplicate section_id "${section.section_id}"`);
  }
  if (section.km_quality === 'unknown') return;
  const overlappingSection = earlierSections.find(
    ({ road, km_quality, km_to }) =>
      road === section.road && km_quality !== 'unknown' && km_to > section.km_from,
  );
  if (overlappingSection) {
    throw new Error(
      `${section.source}: km_from ${section.km_from} is below km_to of ${overlappingSection.section_id}`,
    );
  }
}

/** Checks the rules that span rows or tables. Throws an error that names the file and line. */
export function checkRoadTables(tables: RoadTables): void {
  const { roads, sections, kmPosts, exits, tunnels, chargedSections } = tables;
  [...sections, ...tunnels, ...chargedSections].forEach(checkRange);
  sections.forEach((section, index) => checkSectionOrder(section, sections.slice(0, index)));
  [...kmPosts, ...exits].forEach((row) => checkKm(sections, row, row.km));
  sections.forEach((section) => checkPosts(section, kmPosts));
  for (const tunnel of tunnels) {
    checkKm(sections, tunnel, tunnel.km_from);
    checkKm(sections, tunnel, tunnel.km_to);
  }
  const unknownRoadRow = [...sections, ...chargedSections].find(
    (row) => !roads.some(({ road }) => road === row.road),
  );
  if (unknownRoadRow) {
    throw new Error(`${unknownRoadRow.source}: unknown road "${unknownRoadRow.road}"`);
  }
}
