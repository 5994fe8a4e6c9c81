import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

/** Where a fit puts a single pin, relative to the centre of the map. */
const FIT_OFFSET = { x: -26, y: -7 };

function getRenderedMap(page: Page) {
  return page.getByTestId('map-host').contentFrame().locator('#map[data-rendered]');
}

test('the map renders with the network blocked', async ({ page, app, context }) => {
  // The document is a file in the app on a phone. In the preview it comes from the app's origin.
  const blockedUrls: string[] = [];
  await app.launchApp({ controls: { network: 'offline' } });
  await app.getControl('charges.title').waitFor();
  await context.route(
    ({ pathname }) => !/\/map\.\w+\.html$/.test(pathname),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await app.tapControl('charges.title');

  await expect(getRenderedMap(page).locator('canvas').first()).toBeVisible();
  await expect(app.getControl('map.expand')).toBeVisible();
  expect(blockedUrls.filter((url) => !url.endsWith('.ttf'))).toEqual([]);
});

test('a tap on a pin opens its restriction', async ({ page, app }) => {
  await page.route('**/restrictions', async (route) => {
    const response = await route.fetch();
    const [restriction] = await response.json();
    await route.fulfill({ response, json: [{ ...restriction, kmTo: restriction.kmFrom }] });
  });
  await app.launchApp({ controls: { locationAccess: 'denied' } });
  await app.getText('feed.updated').waitFor();
  await app.tapControl('tabs.Traffic');
  await app.waitForContent();

  const { width, height } = (await getRenderedMap(page).boundingBox())!;
  await getRenderedMap(page).click({
    position: { x: width / 2 + FIT_OFFSET.x, y: height / 2 + FIT_OFFSET.y },
  });

  await expect(page.getByRole('heading', { name: 'Restriction', exact: true })).toBeVisible();
  await expect(app.getText({ text: 'Left lane closed.' })).toBeVisible();
});
