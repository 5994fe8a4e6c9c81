import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/getLaunchOptions';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  reportSlowTests: null,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    // The global setup sets this variable before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'map', testDir: 'map', testMatch: '*.spec.ts' },
    { name: 'app', testDir: 'e2e', testMatch: '*.spec.ts' },
  ],
});
