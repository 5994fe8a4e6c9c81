import { expect, test, type Page } from '@playwright/test';
import {
  serializeMapMessage,
  type MapCommand,
  type MapContent,
  type MapPin,
} from '@/lib/map/protocol';
import { darkColors, lightColors } from '@/theme/colors';
import { openMapDocument } from '../scripts/map/mapPage';

/** Where a fit puts a single pin: the centre of the viewport, less the fit padding. */
const FIT_CENTER = { x: 149, y: 108 };
const SPREAD_OFFSET_PX = 32;
const PAN_DISTANCE_PX = 80;

const pin: MapPin = { id: 'a', lat: 48.35, lon: 17.6, icon: 'cafe-outline', tone: 'accent' };
const content: MapContent = { pins: [pin], lines: [] };

test.use({ viewport: { width: 350, height: 230 }, contextOptions: { reducedMotion: 'reduce' } });

async function openMap(page: Page, initialContent: MapContent) {
  await openMapDocument(page, [
    { type: 'setColors', colors: lightColors },
    { type: 'setContent', content: initialContent },
  ]);
}

async function sendCommand(page: Page, command: MapCommand) {
  await page.evaluate((data) => {
    document.dispatchEvent(new MessageEvent('message', { data }));
  }, serializeMapMessage(command));
  await page.locator('#map[data-rendered]').waitFor();
}

/** Waits for the tap to be handled, which is after the double-tap interval. */
async function tapMap(page: Page, offsetX = 0) {
  await page.mouse.click(FIT_CENTER.x + offsetX, FIT_CENTER.y);
  await page.waitForTimeout(400);
}

async function panMap(page: Page) {
  await page.mouse.move(50, 180);
  await page.mouse.down();
  // OpenLayers pans from the first position beyond its move tolerance.
  await page.mouse.move(60, 180);
  await page.mouse.move(60 + PAN_DISTANCE_PX, 180, { steps: 4 });
  await page.mouse.up();
}

async function expectPressedIds(page: Page, expectedIds: string[]) {
  const getPressedIds = () =>
    window.mapEvents.flatMap((event) => (event.type === 'pinPress' ? [event.id] : []));
  await expect.poll(() => page.evaluate(getPressedIds)).toEqual(expectedIds);
}

test('renders without a network request', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await openMap(page, content);
  await expect(page.locator('#map canvas').first()).toBeVisible();
  expect(urls.filter((url) => !url.startsWith('data:'))).toEqual([]);
});

test('reports the ID of a tapped pin unchanged, even if it contains markup', async ({ page }) => {
  const id = '</script><img src=x onerror=alert(1)>';
  await openMap(page, { pins: [{ ...pin, id }], lines: [] });
  await tapMap(page);
  await expectPressedIds(page, [id]);
  await expect(page.locator('img')).toHaveCount(0);
});

test('separates coinciding pins after a tap on their cluster', async ({ page }) => {
  await openMap(page, { pins: [pin, { ...pin, id: 'b' }], lines: [] });
  await tapMap(page);
  await tapMap(page);
  await tapMap(page, SPREAD_OFFSET_PX);
  await expectPressedIds(page, ['a', 'b']);
});

test('keeps a panned view when the theme, position and focus change', async ({ page }) => {
  await openMap(page, content);
  await panMap(page);
  await sendCommand(page, { type: 'setColors', colors: darkColors });
  await sendCommand(page, { type: 'setUserPosition', position: { lat: 49, lon: 20 } });
  await sendCommand(page, {
    type: 'setContent',
    content: { ...content, focus: [{ lat: 49, lon: 20 }] },
  });
  await tapMap(page, PAN_DISTANCE_PX);
  await expectPressedIds(page, ['a']);
});

test('fits new content after a pan', async ({ page }) => {
  await openMap(page, content);
  await panMap(page);
  const pins = [{ ...pin, id: 'b', lat: 49, lon: 21 }];
  await sendCommand(page, { type: 'setContent', content: { pins, lines: [] } });
  await tapMap(page);
  await expectPressedIds(page, ['b']);
});

test('fits again after a resize', async ({ page }) => {
  await openMap(page, content);
  await page.setViewportSize({ width: 550, height: 230 });
  await page.waitForFunction(
    () => document.querySelector('canvas')!.width >= 550 * devicePixelRatio,
  );
  await tapMap(page, 100);
  await expectPressedIds(page, ['a']);
});

test('centres on the user', async ({ page }) => {
  await openMap(page, { ...content, focus: [{ lat: 49, lon: 21 }] });
  await sendCommand(page, { type: 'setUserPosition', position: pin });
  await sendCommand(page, { type: 'centerOnUser' });
  await page.mouse.click(175, 115);
  await expectPressedIds(page, ['a']);
});

test('answers a ping', async ({ page }) => {
  await openMap(page, content);
  await sendCommand(page, { type: 'ping' });
  expect(await page.evaluate(() => window.mapEvents.at(-1))).toEqual({ type: 'pong' });
});
