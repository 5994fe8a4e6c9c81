import type { FeedEndpoint, FeedItem } from '@/lib/feed/types';
import { VALID_FEED_ROWS } from './feedRows';

/** A parsed feed item with no coordinates, so that its road and km alone locate it. */
export function createFeedItem<Endpoint extends FeedEndpoint>(
  endpoint: Endpoint,
  overrides: Partial<FeedItem<Endpoint>> = {},
): FeedItem<Endpoint> {
  const row: FeedItem<Endpoint> = VALID_FEED_ROWS[endpoint];
  return { ...row, ...('lat' in row && { lat: null, lon: null }), ...overrides };
}
