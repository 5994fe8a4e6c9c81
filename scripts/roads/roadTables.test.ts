import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildRoadNetwork } from './buildRoadNetwork';
import { checkRoadTables } from './checkRoadTables';
import { readRoadTables } from './roadTables';

/** A road that runs due north: two sections with a gap, then one without km markers. */
const TABLES = {
  roads: ['road,destination_a,destination_b', 'D1,Košice,Bratislava'],
  sections: [
    'section_id,road,km_from,km_to,km_quality,operator,destination_a,destination_b',
    'D1-1,D1,0,1,official,nds,Trnava,Bratislava',
    'D1-2,D1,5.05,6.05,estimated,nds,Trnava,Bratislava',
    'D1-3,D1,0,1,unknown,nds,Žilina,Trnava',
  ],
  km_posts: [
    'section_id,km,lat,lon',
    'D1-1,0,48.0,17',
    'D1-1,0.5,48.0045,17',
    'D1-1,1,48.009,17',
    'D1-2,5.05,48.045,17',
    'D1-2,6.05,48.054,17',
    'D1-3,0,48.072,17',
    'D1-3,1,48.081,17',
  ],
  exits: ['section_id,km,exit_number,name', 'D1-3,0.5,,Senec', 'D1-1,0.5,1,Vajnory'],
  tunnels: ['section_id,km_from,km_to,name', 'D1-1,0.2,0.4,Sitina'],
  charged_sections: ['road,km_from,km_to,charge_type', 'D1,0,1,vignette'],
};
type TableName = keyof typeof TABLES;

const directory = mkdtempSync(path.join(tmpdir(), 'roads-'));

afterAll(() => rmSync(directory, { recursive: true }));

function buildNetwork(tables: Record<TableName, string[]>) {
  for (const [name, lines] of Object.entries(tables)) {
    writeFileSync(path.join(directory, `${name}.csv`), lines.join('\n'));
  }
  const roadTables = readRoadTables(directory);
  checkRoadTables(roadTables);
  return buildRoadNetwork(roadTables);
}

it('accepts the bundled tables', () => {
  expect(() => checkRoadTables(readRoadTables())).not.toThrow();
});

describe('the generated network', () => {
  it('has a point at each multiple of 100 m', () => {
    const { sections, latitudes } = buildNetwork(TABLES);

    expect(sections.map(({ pointCount }) => pointCount)).toEqual([11, 10, 11]);
    expect(latitudes.slice(0, 3)).toEqual([4_800_000, 4_800_090, 4_800_180]);
  });

  it('measures a gap by the km markers, or without them in a straight line', () => {
    const { sections } = buildNetwork(TABLES);

    expect(sections.map(({ chainageOffset }) => chainageOffset)).toEqual([0, 0, 8.05]);
  });

  it('orders the exits by chainage, with no km where the markers are unknown', () => {
    expect(buildNetwork(TABLES).exits).toMatchObject([
      { name: 'Vajnory', number: '1', km: 0.5 },
      { name: 'Senec', number: null, km: null },
    ]);
  });
});

it.each<[TableName, number, string, string]>([
  ['sections', 2, 'D1-1,D1,0,1,guessed,nds,A,B', 'column "km_quality"'],
  ['sections', 2, 'D1-1,D1,1,0,official,nds,A,B', 'km_from 1 is not below km_to 0'],
  ['sections', 2, 'D1-1,D9,0,1,official,nds,A,B', 'unknown road "D9"'],
  ['sections', 2, 'D1-1,D1,0,2,official,nds,A,B', 'km_posts.csv needs rows'],
  ['sections', 3, 'D1-1,D1,5.05,6.05,estimated,nds,A,B', 'duplicate section_id "D1-1"'],
  ['sections', 4, 'D1-3,D1,0,1,estimated,nds,A,B', 'km_from 0 is below km_to of D1-1'],
  ['km_posts', 3, 'D1-1,0.5,17,48.0045', 'column "lat"'],
  ['km_posts', 3, 'D1-1,0,48.0045,17', 'km 0 does not increase'],
  ['km_posts', 3, 'D1-1,0.5,48.045,17', 'lat and lon of km 0.5 are'],
  ['exits', 2, 'D1-9,0.5,,Senec', 'unknown section_id "D1-9"'],
  ['exits', 3, 'D1-1,50,1,Vajnory', 'km 50 is outside section D1-1'],
  ['tunnels', 2, 'D1-1,0.2,4,Sitina', 'km 4 is outside section D1-1'],
  ['charged_sections', 2, 'D1,0,1,free', 'column "charge_type"'],
  ['charged_sections', 2, 'D9,0,1,vignette', 'unknown road "D9"'],
])('rejects %s.csv:%d with the row %s', (name, lineNumber, row, expectedMessage) => {
  const lines = TABLES[name].map((line, index) => (index + 1 === lineNumber ? row : line));

  expect(() => buildNetwork({ ...TABLES, [name]: lines })).toThrow(
    `${name}.csv:${lineNumber}: ${expectedMessage}`,
  );
});
