import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { startFeedServer } from '../dev/feed/server';
import { runExpo } from './runExpo';

const DEV_DIRECTORY = path.join(__dirname, '../dev');

export interface PreviewServer {
  /** Has no trailing slash. */
  appUrl: string;
  close(): Promise<void>;
}

/**
 * The environment in which Metro builds the dev entry for `feedPort`. Metro caches the compiled app
 * config, which holds the port, in the temporary directory, so each port needs a directory of its own.
 */
export function getFeedPortVariables(feedPort: number): Record<string, string> {
  const cacheDirectory = path.join(tmpdir(), `motorway-help-cache-${feedPort}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return { FEED_PORT: String(feedPort), TMPDIR: cacheDirectory };
}

/**
 * Exports the dev entry for the browser and serves it uncompressed, with the stand-in feed, on the
 * loopback interface. `feedPort` is compiled into the export; the app gets a free port.
 */
export async function startPreviewServer(feedPort: number): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'motorway-help-preview-'));
  await runExpo(
    DEV_DIRECTORY,
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    getFeedPortVariables(feedPort),
  );

  const feedServer = await startFeedServer({ port: feedPort });
  const appServer = createServer(sirv(outputDirectory));
  await once(appServer.listen(0, '127.0.0.1'), 'listening');

  return {
    appUrl: `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`,
    async close() {
      appServer.close();
      appServer.closeAllConnections();
      await feedServer.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
