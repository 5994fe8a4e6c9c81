import type { FeedEndpoint, FeedItem } from '@/lib/feed/types';

const TIME = '2025-05-01T08:10:00.000Z';
const COORDINATES = { lat: 48.19, lon: 17.31 };

/** One valid row per endpoint, already in parsed form. */
export const VALID_FEED_ROWS: { [Endpoint in FeedEndpoint]: FeedItem<Endpoint> } = {
  restrictions: {
    id: 'r-1042',
    road: 'D1',
    direction: 'A',
    kmFrom: 41.2,
    kmTo: 43,
    type: 'lane_closure',
    severity: 'high',
    description: 'Accident, left lane closed',
    ...COORDINATES,
    startsAt: TIME,
    endsAt: null,
    updatedAt: TIME,
    status: 'active',
  },
  cameras: {
    id: 'c-1',
    road: 'D1',
    km: 49.8,
    direction: 'both',
    name: 'Trnava',
    imageUrl: 'https://feed.example/c-1.jpg',
    capturedAt: TIME,
    ...COORDINATES,
    online: true,
  },
  'rest-areas': {
    id: 'a-1',
    name: 'Zeleneč',
    road: 'D1',
    direction: 'A',
    km: 47.8,
    ...COORDINATES,
    services: ['fuel'],
    open24h: true,
  },
  sites: {
    id: 's-1',
    name: 'Beckov Castle',
    category: 'castle',
    description: 'Ruins on a cliff.',
    imageUrl: null,
    ...COORDINATES,
    nearestExit: 'D1 106 Nové Mesto nad Váhom',
  },
  'charged-sections': {
    id: 't-1',
    road: 'D1',
    kmFrom: 15.3,
    kmTo: 187.3,
    vehicleClasses: ['light'],
    chargeType: 'vignette',
    polyline: [[48.19, 17.31]],
  },
  contacts: {
    id: 'p-1',
    group: 'emergency',
    label: 'Emergency',
    phone: '112',
    tollFree: true,
    smsCapable: false,
  },
  news: { id: 'n-1', title: 'Snow', body: 'Slow down.', publishedAt: TIME },
};
