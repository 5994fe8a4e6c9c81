import type { FeedEndpoint } from '@/lib/feed/types';
import { createCameras } from './content/cameras';
import { createChargedSections } from './content/chargedSections';
import { createContacts } from './content/contacts';
import { addMinutes, type ContentContext } from './content/context';
import { createNewNewsItem, createNews } from './content/news';
import { createRestAreas } from './content/restAreas';
import {
  createExpiredRestriction,
  createNewRestriction,
  createRestrictions,
} from './content/restrictions';
import { createSites } from './content/sites';
import type { FeedScenario } from './scenarios';

export type FeedRow = { id: string } & Record<string, unknown>;

const ROW_FACTORIES: Record<FeedEndpoint, (context: ContentContext) => FeedRow[]> = {
  restrictions: createRestrictions,
  cameras: createCameras,
  'rest-areas': createRestAreas,
  sites: createSites,
  'charged-sections': createChargedSections,
  contacts: createContacts,
  news: createNews,
};

const OLD_IMAGE_AGE_MINUTES = 20;
const MARKUP_TEXT = '</script><img src=x onerror=alert(1)>';
const LONG_NAME = 'at the Považská Bystrica–Podmanín–Praznov interchange and northern service road';
const LONG_PARAGRAPH =
  'Drivers of vehicles over 3.5 t must follow the signed diversion through the neighbouring villages, where further limits apply. ';
const LONG_TEXT_SUFFIXES = {
  name: LONG_NAME,
  label: LONG_NAME,
  nearestExit: LONG_NAME,
  title: `${LONG_NAME} ${MARKUP_TEXT}`,
  description: `${MARKUP_TEXT} ${LONG_PARAGRAPH.repeat(8)}`,
  body: `${MARKUP_TEXT} ${LONG_PARAGRAPH.repeat(30)}`,
};

function lengthenText(row: FeedRow): FeedRow {
  const longFields = Object.entries(LONG_TEXT_SUFFIXES)
    .filter(([fieldName]) => fieldName in row)
    .map(([fieldName, suffix]) => [fieldName, `${row[fieldName]} ${suffix}`]);
  return { ...row, ...Object.fromEntries(longFields) };
}

/** The first copy keeps the original ids. */
function repeatRows(rows: FeedRow[], copyCount: number): FeedRow[] {
  return Array.from({ length: copyCount }, (_, copyIndex) =>
    rows.map((row) => (copyIndex === 0 ? row : { ...row, id: `${row.id}-copy-${copyIndex}` })),
  ).flat();
}

/** Three rows that every endpoint rejects: no fields, an empty id, and values of the wrong type. */
function createInvalidRows(validRow: FeedRow): FeedRow[] {
  const objectValues = Object.fromEntries(Object.keys(validRow).map((key) => [key, {}]));
  return [{ id: 'no-fields' }, { ...validRow, id: '' }, { ...objectValues, id: 'wrong-types' }];
}

/** The response rows. Scenarios that only change the HTTP response have the normal rows. */
export function createFeedRows(
  endpoint: FeedEndpoint,
  scenario: FeedScenario,
  context: ContentContext,
): FeedRow[] {
  const createRows = ROW_FACTORIES[endpoint];
  const rows = createRows(context);

  switch (scenario) {
    case 'old-images': {
      const capturedAt = addMinutes(context.now, -OLD_IMAGE_AGE_MINUTES);
      return endpoint === 'cameras' ? rows.map((row) => ({ ...row, capturedAt })) : rows;
    }
    case 'ended-restriction':
      return endpoint === 'restrictions' ? [...rows, createExpiredRestriction(context)] : rows;
    case 'new-items':
      if (endpoint === 'restrictions') return [createNewRestriction(context), ...rows];
      return endpoint === 'news' ? [createNewNewsItem(context), ...rows] : rows;
    case 'empty':
      return [];
    case 'invalid-rows':
      return [...rows, ...createInvalidRows(rows[0]!)];
    case 'no-coordinates':
      return rows.map((row) => ('lat' in row ? { ...row, lat: null, lon: null } : row));
    case 'tenfold':
      return repeatRows(rows, 10);
    case 'long-text':
      return rows.map(lengthenText);
    case 'broken-images':
      return createRows({ ...context, imageBaseUrl: `${context.imageBaseUrl}/missing` });
    case 'normal':
    case 'slow':
    case 'server-error':
    case 'html-page':
      return rows;
  }
}
