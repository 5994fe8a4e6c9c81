import { expect, type APIRequestContext, type Request } from '@playwright/test';
import { CAMERA_COLUMN_COUNT } from '@/lib/cameras/listCameras';
import { FEED_ENDPOINTS } from '@/lib/feed/types';
import { FEED_LISTS } from '../scripts/screenshots/states/feedLists';
import type { Label } from '../scripts/screenshots/states/types';
import { test } from './support/fixtures';
import { PREVIEW_FEED_PORT } from './support/ports';

const FEED_URL = `http://localhost:${PREVIEW_FEED_PORT}/normal`;

/** The controls that lead from Home to each screen. */
const TOUR_PATHS: Label[][] = [
  ...FEED_LISTS.map(({ title, item }) => [title, item]),
  ['charges.title'],
  ['contacts.title'],
  ['tabs.Ahead'],
  ['help.title', 'script.title'],
  ['help.title', 'safety.title', 'safety.corridor.title'],
  ['tabs.Settings', 'vehicles.title', 'vehicles.add'],
  ['tabs.Settings', 'history.title'],
  ['tabs.Settings', 'notifications.title', 'notifications.allow'],
  ['tabs.Settings', 'about.title'],
];

function removeQuery(url: string) {
  return url.split('?')[0]!;
}

async function fetchImageUrls(request: APIRequestContext, endpoint: 'cameras' | 'sites') {
  const response = await request.get(`${FEED_URL}/${endpoint}`);
  const rows: { imageUrl: string | null }[] = await response.json();
  return rows.flatMap(({ imageUrl }) => imageUrl ?? []);
}

test('a full tour contacts only the app, the feed and its images, with no cookie', async ({
  page,
  app,
  context,
  request,
  baseURL,
}) => {
  test.slow();
  const requests: Request[] = [];
  context.on('request', (pageRequest) => requests.push(pageRequest));
  const socketUrls: string[] = [];
  page.on('websocket', (socket) => socketUrls.push(socket.url()));

  for (const labels of TOUR_PATHS) {
    await app.launchApp();
    await app.getText('feed.updated').waitFor();
    for (const label of labels) {
      await app.tapControl(label);
      await app.waitForContent();
    }
  }

  const feedUrls = FEED_ENDPOINTS.map((endpoint) => `${FEED_URL}/${endpoint}`);
  const allowedUrls = [
    ...feedUrls,
    ...(await fetchImageUrls(request, 'cameras')),
    ...(await fetchImageUrls(request, 'sites')),
  ];
  const externalUrls = requests
    .map((pageRequest) => removeQuery(pageRequest.url()))
    .filter((url) => !url.startsWith(`${baseURL}/`));
  expect(externalUrls).toEqual(expect.arrayContaining(feedUrls));
  expect(externalUrls.filter((url) => !allowedUrls.includes(url))).toEqual([]);
  expect(socketUrls).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test('only the camera thumbnails on screen and in the next row load', async ({ page, app }) => {
  const imageUrls = new Set<string>();
  page.on('request', (request) => {
    if (request.url().includes('/images/cameras/')) imageUrls.add(removeQuery(request.url()));
  });
  const thumbnails = page.getByAltText('View from the camera');

  await app.launchApp();
  await app.tapControl('cameras.title');
  await thumbnails.first().waitFor();
  await app.waitForContent();

  const visibleCount = await thumbnails.evaluateAll(
    (images) => images.filter((image) => image.getBoundingClientRect().top < innerHeight).length,
  );
  const initialCount = imageUrls.size;
  expect(initialCount).toBeGreaterThanOrEqual(visibleCount);
  expect(initialCount).toBeLessThanOrEqual(visibleCount + CAMERA_COLUMN_COUNT);

  await thumbnails.first().hover();
  await page.mouse.wheel(0, 1500);
  await expect.poll(() => imageUrls.size).toBeGreaterThan(initialCount);
});
