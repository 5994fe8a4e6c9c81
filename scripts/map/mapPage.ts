import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { serializeMapMessage, type MapCommand, type MapEvent } from '@/lib/map/protocol';

const DOCUMENT_PATH = path.join(__dirname, '../../src/generated/map.html');

declare global {
  interface Window {
    mapEvents: MapEvent[];
    /** Milliseconds from the start of parsing to the first complete frame. */
    firstFrameDuration: Promise<number>;
  }
}

/** Stands in for the app: it records events and answers `ready` with `commands`. */
function createHostScript(commands: MapCommand[]): string {
  const messages = JSON.stringify(commands.map(serializeMapMessage)).replaceAll('<', '\\u003c');
  return `<script>
    window.mapEvents = [];
    window.ReactNativeWebView = {
      postMessage(message) {
        mapEvents.push(JSON.parse(message));
        if (mapEvents.at(-1).type === 'ready') ${messages}.forEach((data) => postMessage(data, '*'));
      },
    };
    window.firstFrameDuration = new Promise((resolve) => {
      const startTime = performance.now();
      new MutationObserver(() => resolve(performance.now() - startTime))
        .observe(document, { subtree: true, attributeFilter: ['data-rendered'] });
    });
  </script>`;
}

/** Loads the generated document without the app. Resolves with its `firstFrameDuration`. */
export async function openMapDocument(page: Page, commands: MapCommand[]): Promise<number> {
  const html = readFileSync(DOCUMENT_PATH, 'utf8');
  await page.setContent(html.replace('<head>', () => `<head>${createHostScript(commands)}`));
  // A locator would poll on the page's main thread and add to the measured time.
  return page.evaluate(() => window.firstFrameDuration);
}
