import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface StaticServer {
  /** Has no trailing slash. */
  url: string;
  close(): void;
}

/** Serves `directory` uncompressed, on a free port of the loopback interface. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
