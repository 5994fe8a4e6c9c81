import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { DEV_APP_PORT, DEV_FEED_PORT } from './support/ports';

const APP_URL = `http://127.0.0.1:${DEV_APP_PORT}`;
/** Includes Metro's first build. */
const TEST_TIMEOUT_MS = 300_000;

let devProcess: ChildProcess;

test.use({ viewport: { width: 1280, height: 900 } });
test.describe.configure({ timeout: TEST_TIMEOUT_MS });

test.beforeEach(async ({ request }) => {
  devProcess = spawn('npm', ['run', 'dev'], {
    cwd: path.join(__dirname, '..'),
    // A process group of its own, which one signal ends.
    detached: true,
    stdio: 'ignore',
    env: {
      ...process.env,
      FEED_PORT: String(DEV_FEED_PORT),
      RCT_METRO_PORT: String(DEV_APP_PORT),
      REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./support/listenOnLoopback'))}`,
    },
  });
  await expect(async () => {
    await expect(await request.get(APP_URL)).toBeOK();
    await expect(await request.get(`http://127.0.0.1:${DEV_FEED_PORT}/news`)).toBeOK();
  }, '`npm run dev` starts both servers').toPass({ timeout: 90_000 });
});

test.afterEach(async () => {
  if (devProcess.exitCode !== null) return;
  process.kill(-devProcess.pid!);
  await once(devProcess, 'exit');
});

test('npm run dev serves the app beside a working control panel', async ({ page, app }) => {
  await page.goto(APP_URL);
  await app.tapControl('notice.accept');
  await expect(app.getText('home.aheadCount')).toBeVisible();

  const helpButton = await app.getControl('help.title').boundingBox();
  const panelTitle = await page.getByRole('heading', { name: 'Control panel' }).boundingBox();
  expect(panelTitle!.x).toBeGreaterThan(helpButton!.x + helpButton!.width);

  await page.getByRole('radio', { name: 'off-motorway' }).click();
  await expect(app.getText('position.offMotorway')).toBeVisible();
});
