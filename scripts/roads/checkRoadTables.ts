import type { RoadTables } from './roadTables';

type SectionRow = RoadTables['sections'][number];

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

function checkPosts(section: SectionRow, allPosts: RoadTables['kmPosts']): void {
  const posts = allPosts.filter(({ section_id }) => section_id === section.section_id);
  if (posts[0]?.km !== section.km_from || posts.at(-1)?.km !== section.km_to) {
    throw new Error(`${section.source}: km_posts.csv needs rows at this km_from and km_to`);
  }
  const unorderedPost = posts.find((post, index) => index > 0 && post.km <= posts[index - 1]!.km);
  if (unorderedPost) {
    throw new Error(`${unorderedPost.source}: km ${unorderedPost.km} does not increase`);
  }
}

/** Checks the rules that span rows or tables. Throws an error that names the file and line. */
export function checkRoadTables(tables: RoadTables): void {
  const { roads, sections, kmPosts, exits, tunnels, chargedSections } = tables;
  [...sections, ...tunnels, ...chargedSections].forEach(checkRange);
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
