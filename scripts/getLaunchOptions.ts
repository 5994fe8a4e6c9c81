import type { LaunchOptions } from '@playwright/test';
import { findChromium } from './findChromium';

/** The system's Chromium, with no network traffic of its own. */
export function getLaunchOptions(deviceScaleFactor = 1): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      // A context's emulated scale factor does not reach the map's sandboxed iframe.
      `--force-device-scale-factor=${deviceScaleFactor}`,
    ],
  };
}
