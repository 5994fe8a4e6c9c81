// The dev app imports this file, so it must stay free of Node imports.

export const DEFAULT_FEED_PORT = 4780;

export const FEED_SCENARIOS = [
  'normal',
  'old-images',
  'ended-restriction',
  'slow',
  'server-error',
  'empty',
  'html-page',
  'invalid-rows',
  'no-coordinates',
  'tenfold',
  'long-text',
  'broken-images',
  'new-items',
] as const;
export type FeedScenario = (typeof FEED_SCENARIOS)[number];
