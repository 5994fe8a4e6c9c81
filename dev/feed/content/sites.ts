import path from 'node:path';
import * as v from 'valibot';
import { SITE_CATEGORIES, type TouristSite } from '@/lib/feed/types';
import { decimalColumn, readTable, textColumn } from '../../../scripts/readTable';
import { createSlug, DATA_DIRECTORY, type ContentContext } from './context';

const sightTable = readTable(
  path.join(DATA_DIRECTORY, 'sights.csv'),
  v.object({
    name_en: textColumn,
    category: v.picklist(SITE_CATEGORIES),
    lat: decimalColumn,
    lon: decimalColumn,
    nearest_exit: textColumn,
    /** Empty for a sight without an image. */
    motif: v.string(),
    light: v.string(),
    description: textColumn,
  }),
);

export function createSites({ imageBaseUrl }: ContentContext): TouristSite[] {
  return sightTable.map((row) => {
    const id = `site-${createSlug(row.name_en)}`;
    return {
      id,
      name: row.name_en,
      category: row.category,
      description: row.description,
      imageUrl: row.motif ? `${imageBaseUrl}/sites/${row.motif}/${row.light}/${id}.jpg` : null,
      lat: row.lat,
      lon: row.lon,
      nearestExit: row.nearest_exit,
    };
  });
}
