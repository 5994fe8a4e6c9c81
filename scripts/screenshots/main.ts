// Usage: npm run screenshots [-- filter]
// The filter is a regular expression for `<variant>/<state>`, such as `dark-390/help`.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { getLaunchOptions } from '../getLaunchOptions';
import { startPreviewServer } from '../previewServer';
import { AppDriver } from './AppDriver';
import { emulateFontScale } from './emulateFontScale';
import type { AppState } from './states/types';
import { VARIANTS, type Variant } from './variants';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const FEED_PORT = Number(process.env.FEED_PORT || 4793);
const DEVICE_SCALE_FACTOR = 2;
const WORKER_COUNT = 2;
const MAX_CAPTURE_COUNT = 6;

/** Captures until two screenshots in a row are equal, so that lists and the map have settled. */
async function captureSettledPage(page: Page): Promise<Buffer> {
  let screenshot = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function captureState(
  browser: Browser,
  baseURL: string,
  { name, viewport, colorScheme, language, fontScale }: Variant,
  state: AppState,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    locale: language,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    reducedMotion: 'reduce',
  });
  try {
    page.setDefaultTimeout(15_000);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await new AppDriver(page, language).openState(state);
    await page.mouse.move(0, 0);
    const outputPath = path.join(OUTPUT_DIRECTORY, name, `${state.name}.png`);
    await writeFile(outputPath, await captureSettledPage(page));
  } catch (error) {
    console.error(`${name}/${state.name} failed: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureVariant(browser: Browser, baseURL: string, variant: Variant): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name);
  await mkdir(directory, { recursive: true });
  // The workers share one iterator, so each state is captured once.
  const pendingStates = variant.states.values();
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, async () => {
      for (const state of pendingStates) await captureState(browser, baseURL, variant, state);
    }),
  );
  await writeContactSheets(directory, variant.viewport);
  console.log(`screenshots/${variant.name}: ${variant.states.length} states, and sheets/`);
}

async function captureScreenshots(filter: RegExp): Promise<void> {
  const variants = VARIANTS.map((variant) => ({
    ...variant,
    states: variant.states.filter((state) => filter.test(`${variant.name}/${state.name}`)),
  })).filter(({ states }) => states.length > 0);
  if (variants.length === 0) throw new Error(`No <variant>/<state> matches the filter ${filter}.`);

  const server = await startPreviewServer(FEED_PORT);
  const browser = await chromium.launch(getLaunchOptions(DEVICE_SCALE_FACTOR));
  try {
    for (const variant of variants) await captureVariant(browser, server.appUrl, variant);
  } finally {
    await browser.close();
    await server.close();
  }
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
