import { create as createAxios } from 'axios';
import { createLazyValue } from '@/lib/createLazyValue';
import type { FeedClient } from './types';

export const FEED_TIMEOUT_MS = 10_000;
export const MAX_BODY_BYTES = 2 * 1024 * 1024;

export function createFeedClient(baseUrl: string): FeedClient {
  // Created at the first request, which keeps axios out of start-up.
  const getHttpClient = createLazyValue(() =>
    createAxios({
      baseURL: baseUrl,
      // The native cookie store and HTTP cache are both on by default.
      withCredentials: false,
      headers: { Accept: 'application/json', 'Cache-Control': 'no-cache' },
      responseType: 'text',
    }),
  );

  return {
    async fetchBody(endpoint, signal) {
      // The `timeout` option of axios measures only idle time on iOS, so a timer aborts instead.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, FEED_TIMEOUT_MS);
      if (signal?.aborted) abortRequest();
      signal?.addEventListener('abort', abortRequest);

      try {
        const response = await getHttpClient().get<string>(endpoint, { signal: controller.signal });
        // The XMLHttpRequest adapter, which phones use, ignores `maxContentLength`.
        const byteCount = new TextEncoder().encode(response.data).length;
        if (byteCount > MAX_BODY_BYTES) {
          throw new Error(`/${endpoint}: ${byteCount} bytes exceed the limit of ${MAX_BODY_BYTES}`);
        }
        return JSON.parse(response.data.trim());
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
