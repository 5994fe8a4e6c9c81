import { expect } from '@playwright/test';
import { SMALL_PHONE_VIEWPORT } from '../scripts/screenshots/AppDriver';
import { HELP_POSITION_STATES } from '../scripts/screenshots/states/helpStates';
import { test } from './support/fixtures';

const STATUS_BAR_HEIGHT = 24;
const COORDINATES_PATTERN = /^\d+\.\d+, \d+\.\d+$/;

test('a new user adds a vehicle, phones and texts the patrol', async ({ page, app }) => {
  await page.goto('/?panel=hidden&locationAccess=undetermined');
  await app.tapControl('notice.accept');

  await test.step('add a vehicle', async () => {
    await app.tapControl('tabs.Settings');
    await app.tapControl('vehicles.title');
    await app.tapControl('vehicles.add');
    await app.getControl('vehicles.plate').fill('ab-123cd');
    await app.tapControl('vehicles.save');
    await expect(app.getControl({ text: 'AB-123CD' })).toContainText('Default');
  });

  await test.step('read the position', async () => {
    await app.tapControl('help.title');
    await expect(app.getText({ text: 'to Trnava' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'about km 41.2' })).toBeVisible();
  });

  await test.step('phone the patrol', async () => {
    await app.tapControl('help.phonePatrol');
    await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText('0800100007');
    await page.getByRole('button', { name: 'Dismiss' }).click();
  });

  await test.step('text the patrol', async () => {
    await app.tapControl('help.sms.send');
    await expect(page.getByRole('dialog', { name: 'SMS composer' })).toContainText(
      /HELP other GPS 48\.\d+,17\.\d+ ±8m D1 .*km 41\.2 .*VEH AB-123CD/,
    );
    await page.getByRole('button', { name: 'Dismiss' }).click();
  });

  await test.step('find both requests in the history', async () => {
    await app.tapControl('history.title');
    await expect(app.getText('history.channel.phone')).toBeVisible();
    await expect(app.getText('history.channel.sms')).toBeVisible();
  });
});

test.describe('on a small phone, without scrolling', () => {
  const { width, height } = SMALL_PHONE_VIEWPORT;
  test.use({ viewport: { width, height: height - STATUS_BAR_HEIGHT } });

  for (const state of HELP_POSITION_STATES) {
    test(`${state.name} shows the position and the call buttons`, async ({ page, app }) => {
      await app.openState(state);
      // A step may have scrolled to its control.
      await page.evaluate(() =>
        document.querySelectorAll('div').forEach((element) => element.scrollTo(0, 0)),
      );

      // The coordinates end the position card. Without a fix, the km field ends it.
      const cardEnd = page
        .getByText(COORDINATES_PATTERN)
        .or(app.getControl('help.manual.kmLabel'))
        .last();
      await expect(cardEnd).toBeInViewport({ ratio: 1 });

      const callButtons = page.getByRole('button', { name: /^(Phone the patrol|Send SMS)|112/ });
      const footerButtons = callButtons.filter({ hasNotText: 'Get everyone to safety' });
      await expect(footerButtons).toHaveCount(state.controls?.position === 'abroad' ? 1 : 3);
      for (const button of await footerButtons.all()) {
        await expect(button).toBeInViewport({ ratio: 1 });
      }
    });
  }
});
