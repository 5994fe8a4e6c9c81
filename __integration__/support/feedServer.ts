import { createFeedClient } from '@/services/feedClient';
import { startFeedServer, type FeedServer } from '../../dev/feed/server';
import { phone, START_TIME } from './phone';

/**
 * Makes the tests of a file use the real feed client against the stand-in HTTP server, which answers
 * with `phone.feed.scenario`. Its content stays as it was at `START_TIME`.
 */
export function setUpFeedServer(): void {
  let server: FeedServer;

  beforeAll(async () => {
    server = await startFeedServer({ getNow: () => START_TIME });
  });

  beforeEach(() => {
    phone.feed.httpClient = {
      fetchBody: (endpoint, signal) =>
        createFeedClient(`${server.baseUrl}/${phone.feed.scenario}`).fetchBody(endpoint, signal),
    };
  });

  afterAll(() => server.close());
}
