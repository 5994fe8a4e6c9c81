import axios from 'axios';
import sharp from 'sharp';
import { parseFeed } from '@/lib/feed/parseFeed';
import { startFeedServer, type FeedServer } from './server';

const NOW = Date.parse('2027-01-10T09:40:00Z');
let server: FeedServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = await startFeedServer({ getNow: () => NOW });
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

async function fetchJson(path: string): Promise<unknown> {
  return (await axios.get(server.baseUrl + path)).data;
}

async function fetchImage(url: string): Promise<Buffer> {
  return (await axios.get<Buffer>(url, { responseType: 'arraybuffer' })).data;
}

async function fetchCameraUrl(path = '/cameras'): Promise<string> {
  return parseFeed('cameras', await fetchJson(path)).items[0]!.imageUrl;
}

test('takes its times from getNow', async () => {
  const [camera] = parseFeed('cameras', await fetchJson('/old-images/cameras')).items;
  expect(camera?.capturedAt).toBe('2027-01-10T09:20:00.000Z');
});

test('serves the scenario that was set', async () => {
  server.setScenario('empty');
  expect(await fetchJson('/news')).toEqual([]);
});

test('prefers the scenario in the path', async () => {
  server.setScenario('empty');
  expect(await fetchJson('/normal/news')).toHaveLength(8);
});

test.each(['/road-km', '/unknown/news'])('answers %s with 404', async (path) => {
  await expect(fetchJson(path)).rejects.toThrow('404');
});

test('allows a browser to send Cache-Control, also in the slow scenario', async () => {
  const { headers } = await axios.options(`${server.baseUrl}/slow/news`);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'Cache-Control',
  });
});

test('builds image URLs from the address that the client used', async () => {
  const { data } = await axios.get(`${server.baseUrl}/cameras`, {
    headers: { Host: 'laptop.example:4780' },
  });
  expect(data[0].imageUrl).toMatch('http://laptop.example:4780/images/');
});

test('serves a camera image as a 16:9 JPEG', async () => {
  const metadata = await sharp(await fetchImage(await fetchCameraUrl())).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 960, height: 540 });
});

test('changes a camera image with capturedAt', async () => {
  const imageUrl = await fetchCameraUrl();
  const firstImage = await fetchImage(`${imageUrl}?capturedAt=2027-01-10T09:39:00Z`);
  const secondImage = await fetchImage(`${imageUrl}?capturedAt=2027-01-10T09:40:00Z`);
  expect(firstImage.equals(secondImage)).toBe(false);
});

test.each(['cameras', 'sites'] as const)(
  'serves a distinct image per URL of %s',
  async (endpoint) => {
    const { items } = parseFeed(endpoint, await fetchJson(`/${endpoint}`));
    const imageUrls = items.flatMap((item) => item.imageUrl ?? []);
    const images = await Promise.all(imageUrls.map(fetchImage));
    expect(new Set(images.map((image) => image.toString('base64'))).size).toBe(imageUrls.length);
  },
);

test('answers the image URLs of broken-images with 404', async () => {
  await expect(fetchImage(await fetchCameraUrl('/broken-images/cameras'))).rejects.toThrow('404');
});

test('drops a delayed request on close', async () => {
  const delayedRequest = fetchJson('/slow/news').catch((error: Error) => error.message);
  await fetchJson('/news');
  await server.close();
  expect(await delayedRequest).toBe('socket hang up');
});
