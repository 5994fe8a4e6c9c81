import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { serializeMapMessage, type MapCommand, type MapEvent } from '@/lib/map/protocol';

const DOCUMENT_PATH = path.join(__dirname, '../../src/generated/map.html');

declare global {
  interface Window {
    mapEvents: MapEvent[];
    /** `performance.now()` at the start of the document and at its first complete frame. */
    mapTimes: { start: number; firstFrame?: number };
  }
}

/** Stands in for the app: it records events and answers `ready` with `commands`. */
function createHostScript(commands: MapCommand[]): string {
  const messages = JSON.stringify(commands.map(serializeMapMessage)).replaceAll('<', '\\u003c');
  return `<script>
    window.mapEvents = [];
    window.mapTimes = { start: performance.now() };
    window.ReactNativeWebView = {
      postMessage(message) {
        mapEvents.push(JSON.parse(message));
        if (mapEvents.at(-1).type === 'ready') ${messages}.forEach((data) => postMessage(data, '*'));
      },
    };
    new MutationObserver(() => {
      if (document.querySelector('[data-rendered]')) mapTimes.firstFrame ??= performance.now();
    }).observe(document, { subtree: true, attributeFilter: ['data-rendered'] });
  </script>`;
}

export async function waitForMapFrame(page: Page): Promise<void> {
  await page.locator('#map[data-rendered]').waitFor();
}

/** Loads the generated map document without the app, and waits for its first complete frame. */
export async function openMapDocument(page: Page, commands: MapCommand[]): Promise<void> {
  const html = readFileSync(DOCUMENT_PATH, 'utf8');
  await page.setContent(html.replace('</head>', () => `${createHostScript(commands)}</head>`));
  await waitForMapFrame(page);
}
