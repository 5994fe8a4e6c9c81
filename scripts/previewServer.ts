import { once } from 'node:events';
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
 * Exports the dev entry for the browser and serves it uncompressed, with the stand-in feed, on the
 * loopback interface. `feedPort` is compiled into the export; the app gets a free port.
 */
export async function startPreviewServer(feedPort: number): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'motorway-help-preview-'));
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    FEED_PORT: String(feedPort),
  });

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
