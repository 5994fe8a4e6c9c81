import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startFeedServer, type FeedServer } from '../../dev/feed/server';
import { createFeedClient, FEED_TIMEOUT_MS, MAX_BODY_BYTES } from './feedClient';

let feedServer: FeedServer;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  feedServer = await startFeedServer();
});

afterEach(async () => {
  await feedServer.close();
  jest.useRealTimers();
});

/** Fetches from a temporary server, for responses that the stand-in feed does not give. */
async function fetchFromHandler(handleRequest: RequestListener): Promise<unknown> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    return await createFeedClient(`http://127.0.0.1:${port}`).fetchBody('news');
  } finally {
    server.close().closeAllConnections();
  }
}

test('resolves with the JSON body', async () => {
  expect(await createFeedClient(feedServer.baseUrl).fetchBody('news')).toHaveLength(8);
});

test('keeps the path of a base URL with a trailing slash', async () => {
  expect(await createFeedClient(`${feedServer.baseUrl}/empty/`).fetchBody('news')).toEqual([]);
});

test('rejects for status 500', async () => {
  feedServer.setScenario('server-error');
  await expect(createFeedClient(feedServer.baseUrl).fetchBody('news')).rejects.toThrow('500');
});

test('rejects for an HTML page with status 200', async () => {
  feedServer.setScenario('html-page');
  await expect(createFeedClient(feedServer.baseUrl).fetchBody('news')).rejects.toThrow('JSON');
});

test('rejects after exactly 10 s without a response', async () => {
  feedServer.setScenario('slow');
  const onReject = jest.fn();
  const request = createFeedClient(feedServer.baseUrl).fetchBody('news').catch(onReject);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onReject).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(onReject).toHaveBeenCalledTimes(1);
});

test('rejects after 10 s when the body never completes', async () => {
  const request = fetchFromHandler((_, response) => {
    response.write('[', () => jest.advanceTimersByTime(FEED_TIMEOUT_MS));
  });
  await expect(request).rejects.toThrow('canceled');
});

test('rejects when the caller aborts', async () => {
  feedServer.setScenario('slow');
  const controller = new AbortController();
  const request = createFeedClient(feedServer.baseUrl).fetchBody('news', controller.signal);
  controller.abort();
  await expect(request).rejects.toThrow('canceled');
});

test('rejects when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const request = createFeedClient(feedServer.baseUrl).fetchBody('news', controller.signal);
  await expect(request).rejects.toThrow('canceled');
});

test('leaves no timer after a response', async () => {
  await createFeedClient(feedServer.baseUrl).fetchBody('news');
  expect(jest.getTimerCount()).toBe(0);
});

test('accepts a body of exactly 2 MB', async () => {
  const body = '[]'.padEnd(MAX_BODY_BYTES);
  expect(await fetchFromHandler((_, response) => response.end(body))).toEqual([]);
});

test('rejects a body over 2 MB, counted in bytes', async () => {
  const body = JSON.stringify(['ž'.repeat(MAX_BODY_BYTES / 2)]);
  await expect(fetchFromHandler((_, response) => response.end(body))).rejects.toThrow('bytes');
});

test('accepts a byte order mark', async () => {
  expect(await fetchFromHandler((_, response) => response.end('\uFEFF[]'))).toEqual([]);
});

test('sends no query, cookie or identifying header', async () => {
  let receivedRequest: IncomingMessage | undefined;
  await fetchFromHandler((request, response) => {
    receivedRequest = request;
    response.end('[]');
  });

  expect(receivedRequest?.url).toBe('/news');
  expect(Object.keys(receivedRequest?.headers ?? {}).sort()).toEqual([
    'accept',
    'accept-encoding',
    'cache-control',
    'connection',
    'host',
    'user-agent',
  ]);
});
