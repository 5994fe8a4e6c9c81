import path from 'node:path';
import * as v from 'valibot';
import { FEED_DIRECTIONS, type Camera } from '@/lib/feed/types';
import { decimalColumn, readTable, textColumn } from '../../../scripts/readTable';
import {
  addMinutes,
  createSlug,
  DATA_DIRECTORY,
  locateOnSection,
  type ContentContext,
} from './context';

const cameraTable = readTable(
  path.join(DATA_DIRECTORY, 'cameras.csv'),
  v.object({
    section_id: textColumn,
    km: decimalColumn,
    direction: v.picklist(FEED_DIRECTIONS),
    name: textColumn,
    age_minutes: decimalColumn,
    online: v.picklist(['true', 'false']),
    landscape: textColumn,
    light: textColumn,
    traffic: textColumn,
  }),
);

export function createCameras({ now, imageBaseUrl }: ContentContext): Camera[] {
  return cameraTable.map((row) => {
    const id = `camera-${createSlug(row.name)}`;
    return {
      id,
      ...locateOnSection(row.section_id, row.km),
      km: row.km,
      direction: row.direction,
      name: row.name,
      imageUrl: `${imageBaseUrl}/cameras/${row.landscape}/${row.light}/${row.traffic}/${id}.jpg`,
      capturedAt: addMinutes(now, -row.age_minutes),
      online: row.online === 'true',
    };
  });
}
