import type { NewsItem, Restriction } from '@/lib/feed/types';

const PAST_TIME = '2025-05-01T08:00:00.000Z';

/** An active restriction on D1 with no end. */
export function createRestriction(id: string, overrides: Partial<Restriction> = {}): Restriction {
  return {
    id,
    road: 'D1',
    direction: 'A',
    kmFrom: 41.2,
    kmTo: 43,
    type: 'accident',
    severity: 'medium',
    description: 'Left lane closed',
    lat: 48.19,
    lon: 17.31,
    startsAt: PAST_TIME,
    endsAt: null,
    updatedAt: PAST_TIME,
    status: 'active',
    ...overrides,
  };
}

export function createNewsItem(id: string, overrides: Partial<NewsItem> = {}): NewsItem {
  return { id, title: `Title ${id}`, body: `Body ${id}`, publishedAt: PAST_TIME, ...overrides };
}
