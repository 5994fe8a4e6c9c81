import { MAX_ROW_COUNT } from '@/lib/feed/parseFeed';
import type { NewsItem, Restriction } from '@/lib/feed/types';
import { getRestrictionPhase } from '@/lib/traffic/restrictionPhase';
import {
  getTopicEndpoint,
  type AnnouncedEndpoint,
  type AnnouncementState,
} from './announcementState';
import { getRoadTopic, NEWS_TOPIC } from './topics';

/** Holds the largest valid response, and 1,000 ids that have left the feed. */
export const MAX_SEEN_ID_COUNT = MAX_ROW_COUNT + 1000;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface Comparison<Item> {
  newItems: Item[];
  nextState: AnnouncementState;
}

/** 32-bit FNV-1a. An id is feed text of any length, and its hash has a fixed size in storage. */
function hashId(id: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

function compareItems<Item extends { id: string }>(
  state: AnnouncementState,
  endpoint: AnnouncedEndpoint,
  items: Item[],
  getTopic: (item: Item) => string,
): Comparison<Item> {
  const hasBaselineByTopic = new Map(
    state.subscriptions.map(({ topic, hasBaseline }) => [topic, hasBaseline]),
  );
  const seenHashes = new Set(state.seenIdHashes[endpoint]);
  const subscribedItems = items.filter((item) => hasBaselineByTopic.has(getTopic(item)));
  const newItems = subscribedItems.filter(
    (item) => hasBaselineByTopic.get(getTopic(item)) && !seenHashes.has(hashId(item.id)),
  );

  const listedHashes = subscribedItems.map(({ id }) => hashId(id));
  const nextHashes = [...new Set([...listedHashes, ...seenHashes])].slice(0, MAX_SEEN_ID_COUNT);
  const subscriptions = state.subscriptions.map(({ topic, hasBaseline }) => ({
    topic,
    hasBaseline: hasBaseline || getTopicEndpoint(topic) === endpoint,
  }));
  const seenIdHashes = { ...state.seenIdHashes, [endpoint]: nextHashes };
  return { newItems, nextState: { ...state, subscriptions, seenIdHashes } };
}

/** Returns the active and planned restrictions of the chosen roads that `state` has not seen. */
export function findNewRestrictions(
  state: AnnouncementState,
  restrictions: Restriction[],
  now: number,
): Comparison<Restriction> {
  const { newItems, nextState } = compareItems(state, 'restrictions', restrictions, ({ road }) =>
    getRoadTopic(road),
  );
  const isCurrent = (restriction: Restriction): boolean =>
    ['active', 'planned'].includes(getRestrictionPhase(restriction, now));
  return { newItems: newItems.filter(isCurrent), nextState };
}

export function findNewNewsItems(state: AnnouncementState, news: NewsItem[]): Comparison<NewsItem> {
  return compareItems(state, 'news', news, () => NEWS_TOPIC);
}
