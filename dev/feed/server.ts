import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
// Jest's fake timers replace the global timers, but not these.
import { clearTimeout, setTimeout } from 'node:timers';
import { URL } from 'node:url';
import { FEED_ENDPOINTS } from '@/lib/feed/types';
import { createFeedRows } from './createFeedRows';
import { renderImage } from './images/renderImage';
import { FEED_SCENARIOS, type FeedScenario } from './scenarios';

export interface FeedServerOptions {
  /** 0 selects a free port. */
  port?: number;
  host?: string;
  getNow?: () => number;
}

export interface FeedServer {
  /** Has no trailing slash. Append `/<scenario>` to override the current scenario. */
  baseUrl: string;
  setScenario(scenario: FeedScenario): void;
  close(): Promise<void>;
}

const SLOW_DELAY_MS = 15_000;
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Sign in to use this Wi-Fi</h1>';

function sendBody(
  response: ServerResponse,
  status: number,
  contentType: string,
  body: string | Buffer,
): void {
  response.writeHead(status, {
    'Content-Type': contentType,
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Cache-Control',
    Connection: 'close',
  });
  response.end(body);
}

function sendText(response: ServerResponse, status: number, text: string): void {
  sendBody(response, status, 'text/plain; charset=utf-8', text);
}

function sendRows(response: ServerResponse, scenario: FeedScenario, rows: unknown[]): void {
  const sendJson = (): void => sendBody(response, 200, 'application/json', JSON.stringify(rows));

  if (scenario === 'server-error') {
    sendText(response, 500, 'Internal Server Error');
  } else if (scenario === 'html-page') {
    sendBody(response, 200, 'text/html; charset=utf-8', CAPTIVE_PORTAL_PAGE);
  } else if (scenario === 'slow') {
    const timer = setTimeout(sendJson, SLOW_DELAY_MS);
    response.once('close', () => clearTimeout(timer));
  } else {
    sendJson();
  }
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  currentScenario: FeedScenario,
  now: number,
): Promise<void> {
  if (request.method === 'OPTIONS') return sendText(response, 204, '');

  // The Host header is the address by which this client, such as a phone, reaches the server.
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  const segments = url.pathname.split('/').filter(Boolean);

  if (segments[0] === 'images') {
    const image = await renderImage(segments.slice(1), url.searchParams.get('capturedAt') ?? '');
    if (!image) return sendText(response, 404, `No image at ${url.pathname}`);
    return sendBody(response, 200, 'image/jpeg', image);
  }

  const pathScenario = FEED_SCENARIOS.find((name) => name === segments[0]);
  const endpointPath = segments.slice(pathScenario ? 1 : 0).join('/');
  const endpoint = FEED_ENDPOINTS.find((name) => name === endpointPath);
  if (!endpoint) return sendText(response, 404, `No endpoint at ${url.pathname}`);

  const scenario = pathScenario ?? currentScenario;
  const imageBaseUrl = `${url.origin}/images`;
  sendRows(response, scenario, createFeedRows(endpoint, scenario, { now, imageBaseUrl }));
}

export async function startFeedServer({
  port = 0,
  host = '127.0.0.1',
  getNow = () => Date.now(),
}: FeedServerOptions = {}): Promise<FeedServer> {
  let currentScenario: FeedScenario = 'normal';
  const server = createServer((request, response) => {
    handleRequest(request, response, currentScenario, getNow()).catch((error: unknown) =>
      sendText(response, 500, String(error)),
    );
  });
  await once(server.listen(port, host), 'listening');

  return {
    baseUrl: `http://${host}:${(server.address() as AddressInfo).port}`,
    setScenario(scenario) {
      currentScenario = scenario;
    },
    close() {
      return new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      });
    },
  };
}
