import type { FeedEndpoint } from '@/lib/feed/types';
import type { FeedClient } from '@/services/types';
import { createFeedRows } from '../../dev/feed/createFeedRows';
import type { FeedScenario } from '../../dev/feed/scenarios';

export interface FakeFeed extends FeedClient {
  scenario: FeedScenario;
  /** Replaces the scenario's body for an endpoint. An `Error` makes the request reject. */
  bodies: Partial<Record<FeedEndpoint, unknown>>;
  /** The time of a response, on the fake clock. */
  delayMs: number;
  /** When set, this client answers in place of the rows in memory. */
  httpClient: FeedClient | null;
  requestedEndpoints: FeedEndpoint[];
  /** The HTTP requests that run in real time, and that the fake clock must not overtake. */
  pendingRequests: Promise<unknown>[];
}

/** Serves the stand-in feed's content without a socket. */
export function createFakeFeed(): FakeFeed {
  function getBody(endpoint: FeedEndpoint): unknown {
    if (feed.scenario === 'server-error') throw new Error(`/${endpoint}: status 500`);
    const context = { now: Date.now(), imageBaseUrl: 'https://feed.example/images' };
    const body = feed.bodies[endpoint] ?? createFeedRows(endpoint, feed.scenario, context);
    if (body instanceof Error) throw body;
    return body;
  }

  const feed: FakeFeed = {
    scenario: 'normal',
    bodies: {},
    delayMs: 0,
    httpClient: null,
    requestedEndpoints: [],
    pendingRequests: [],
    async fetchBody(endpoint, signal) {
      feed.requestedEndpoints.push(endpoint);
      if (feed.httpClient) {
        const request = feed.httpClient.fetchBody(endpoint, signal);
        if (feed.scenario !== 'slow') feed.pendingRequests.push(request);
        return request;
      }
      if (feed.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, feed.delayMs));
      return getBody(endpoint);
    },
  };
  return feed;
}
