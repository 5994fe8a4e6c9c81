import { startPreviewServer } from '../../scripts/previewServer';
import { PREVIEW_FEED_PORT } from './ports';

/** Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const server = await startPreviewServer(PREVIEW_FEED_PORT);
  process.env.PREVIEW_URL = server.appUrl;
  return server.close;
}
