import type { InferOutput } from 'valibot';
import type { ROW_SCHEMAS } from './schemas';

export * from './enums';

export const FEED_ENDPOINTS = [
  'restrictions',
  'cameras',
  'rest-areas',
  'sites',
  'charged-sections',
  'contacts',
  'news',
] as const;
export type FeedEndpoint = (typeof FEED_ENDPOINTS)[number];

/** A validated row: plain JSON, with every datetime in the format of `Date.toISOString`. */
export type FeedItem<Endpoint extends FeedEndpoint> = InferOutput<(typeof ROW_SCHEMAS)[Endpoint]>;

export interface FeedList<Endpoint extends FeedEndpoint> {
  items: FeedItem<Endpoint>[];
  /** Number of rows that failed validation. */
  rejectedCount: number;
}

export type Restriction = FeedItem<'restrictions'>;
export type Camera = FeedItem<'cameras'>;
export type RestArea = FeedItem<'rest-areas'>;
export type TouristSite = FeedItem<'sites'>;
export type ChargedSection = FeedItem<'charged-sections'>;
export type Contact = FeedItem<'contacts'>;
export type NewsItem = FeedItem<'news'>;
