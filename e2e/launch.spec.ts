import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

interface FirstFrame {
  text: string;
  buttonBox: { x: number; y: number; width: number; height: number };
}

declare global {
  interface Window {
    firstFrame: Promise<FirstFrame>;
  }
}

/** Records the first frame that has a button, and taps that button if `tapsButton` is set. */
async function observeFirstFrame(page: Page, { tapsButton = false } = {}): Promise<void> {
  await page.addInitScript((shouldTap) => {
    window.firstFrame = new Promise((resolve) => {
      new MutationObserver((_mutations, observer) => {
        const button = document.querySelector<HTMLElement>('[role=button]');
        if (!button) return;
        observer.disconnect();
        const { x, y, width, height } = button.getBoundingClientRect();
        resolve({ text: document.body.innerText, buttonBox: { x, y, width, height } });
        if (shouldTap) button.click();
      }).observe(document, { childList: true, subtree: true });
    });
  }, tapsButton);
}

function getFirstFrame(page: Page): Promise<FirstFrame> {
  return page.evaluate(() => window.firstFrame);
}

test('the first frame has the help button and no navigator', async ({ page, app }) => {
  await observeFirstFrame(page);

  await app.launchApp();

  const { text } = await getFirstFrame(page);
  expect(text).toContain('Call for help');
  expect(text).not.toContain('Settings');
});

test('the help button keeps its position when Home appears', async ({ page, app }) => {
  await observeFirstFrame(page);

  await app.launchApp({ controls: { position: 'no-fix' } });
  await app.getControl('tabs.Settings').waitFor();

  const { buttonBox } = await getFirstFrame(page);
  expect(await app.getControl('help.title').boundingBox()).toEqual(buttonBox);
});

test('the first frame is in the chosen language', async ({ page, app }) => {
  await observeFirstFrame(page);

  await app.launchApp({ settings: { language: 'sk' } });

  expect((await getFirstFrame(page)).text).toContain('Privolať pomoc');
});

test.describe('a tap on the first frame', () => {
  test.beforeEach(({ page }) => observeFirstFrame(page, { tapsButton: true }));

  test('opens Call for help with no passenger overlay in a moving car', async ({ page, app }) => {
    await app.launchApp({ controls: { speedKmh: '130' } });
    await app.getText({ text: 'to Trnava' }).waitFor();

    await app.tapControl('help.phonePatrol');

    await expect(page.getByRole('dialog', { name: 'Dialer' })).toBeVisible();
  });

  test('leaves Home below Call for help', async ({ app }) => {
    await app.launchApp();

    await app.tapControl('common.back');

    await expect(app.getControl('sites.title')).toBeVisible();
  });

  test('does not open Call for help again after a reset', async ({ app }) => {
    await app.launchApp();
    await app.tapControl('common.back');
    await app.tapControl('tabs.Settings');
    await app.tapControl({ text: 'Reset app' });
    await app.tapControl({ text: 'Delete everything' });

    await app.tapControl('notice.accept');

    await expect(app.getControl('sites.title')).toBeVisible();
  });
});
