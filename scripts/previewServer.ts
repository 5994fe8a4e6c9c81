import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startFeedServer } from '../dev/feed/server';
import { runExpo } from './runExpo';
import { serveDirectory } from './serveDirectory';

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
  const appServer = await serveDirectory(outputDirectory);

  return {
    appUrl: appServer.url,
    async close() {
      appServer.close();
      await feedServer.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
