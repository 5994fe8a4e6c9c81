import type { FeedEndpoint } from './types';

export function getFeedQueryKey<Endpoint extends FeedEndpoint>(
  endpoint: Endpoint,
): readonly ['feed', Endpoint] {
  return ['feed', endpoint];
}
