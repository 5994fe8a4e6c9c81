import path from 'node:path';
import * as v from 'valibot';
import { KM_QUALITIES, ROAD_OPERATORS } from '@/lib/road/types';
import { decimalColumn, readTable, textColumn, type TableRow } from '../readTable';

const ROAD_DATA_DIRECTORY = path.join(__dirname, '../../data/roads');

const roadSchema = v.object({
  road: textColumn,
  destination_a: textColumn,
  destination_b: textColumn,
});

const sectionSchema = v.object({
  section_id: textColumn,
  road: textColumn,
  km_from: decimalColumn,
  km_to: decimalColumn,
  km_quality: v.picklist(KM_QUALITIES),
  operator: v.picklist(ROAD_OPERATORS),
  destination_a: textColumn,
  destination_b: textColumn,
});

const kmPostSchema = v.object({
  section_id: textColumn,
  km: decimalColumn,
  lat: v.pipe(decimalColumn, v.minValue(47.5), v.maxValue(49.8)),
  lon: v.pipe(decimalColumn, v.minValue(16.7), v.maxValue(22.7)),
});

const exitSchema = v.object({
  section_id: textColumn,
  km: decimalColumn,
  exit_number: v.string(),
  name: textColumn,
});

const tunnelSchema = v.object({
  section_id: textColumn,
  km_from: decimalColumn,
  km_to: decimalColumn,
  name: textColumn,
});

const chargedSectionSchema = v.object({
  road: textColumn,
  km_from: decimalColumn,
  km_to: decimalColumn,
  charge_type: v.picklist(['vignette', 'e_toll']),
});

export interface RoadTables {
  roads: TableRow<typeof roadSchema>[];
  sections: TableRow<typeof sectionSchema>[];
  kmPosts: TableRow<typeof kmPostSchema>[];
  exits: TableRow<typeof exitSchema>[];
  tunnels: TableRow<typeof tunnelSchema>[];
  chargedSections: TableRow<typeof chargedSectionSchema>[];
}

export function readRoadTables(directory = ROAD_DATA_DIRECTORY): RoadTables {
  return {
    roads: readTable(path.join(directory, 'roads.csv'), roadSchema),
    sections: readTable(path.join(directory, 'sections.csv'), sectionSchema),
    kmPosts: readTable(path.join(directory, 'km_posts.csv'), kmPostSchema),
    exits: readTable(path.join(directory, 'exits.csv'), exitSchema),
    tunnels: readTable(path.join(directory, 'tunnels.csv'), tunnelSchema),
    chargedSections: readTable(path.join(directory, 'charged_sections.csv'), chargedSectionSchema),
  };
}
