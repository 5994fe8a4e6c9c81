import path from 'node:path';
import * as v from 'valibot';
import type { RestArea } from '@/lib/feed/types';
import { getSection } from '@/lib/road/network';
import { DIRECTIONS } from '@/lib/road/types';
import { decimalColumn, readTable, textColumn } from '../../../scripts/readTable';
import { createSlug, DATA_DIRECTORY } from './context';

const restAreaTable = readTable(
  path.join(DATA_DIRECTORY, 'rest_areas.csv'),
  v.object({
    section_id: textColumn,
    km: decimalColumn,
    direction: v.picklist(DIRECTIONS),
    name: textColumn,
    services: v.string(),
    lat: decimalColumn,
    lon: decimalColumn,
    open24h: v.picklist(['true', 'false']),
  }),
);

export function createRestAreas(): RestArea[] {
  return restAreaTable.map((row) => ({
    id: createSlug(`rest-area ${row.name} ${row.direction}`),
    name: row.name,
    road: getSection(row.section_id).road,
    direction: row.direction,
    km: Math.round(row.km * 10) / 10,
    lat: row.lat,
    lon: row.lon,
    services: row.services.split(';').filter(Boolean),
    open24h: row.open24h === 'true',
  }));
}
