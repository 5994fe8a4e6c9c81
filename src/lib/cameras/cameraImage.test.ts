import { MINUTE_MS } from '@/lib/time';
import { createFeedItem } from '../../../test-support/feedItems';
import { getCameraImageUrl, isImageOld } from './cameraImage';

const CAPTURED_AT = '2025-05-01T12:00:00.000Z';

it.each([
  [-5, false],
  [15, false],
  [16, true],
])('an image aged %d min is old: %s', (ageMinutes, expected) => {
  expect(isImageOld(CAPTURED_AT, Date.parse(CAPTURED_AT) + ageMinutes * MINUTE_MS)).toBe(expected);
});

it.each([
  ['https://feed.example/1.jpg', 'https://feed.example/1.jpg?'],
  ['https://feed.example/1.jpg?size=2', 'https://feed.example/1.jpg?size=2&'],
  ['https://feed.example/1.jpg#top', 'https://feed.example/1.jpg?'],
])('adds the capture time to the query of %s', (imageUrl, expectedPrefix) => {
  const camera = createFeedItem('cameras', { imageUrl, capturedAt: CAPTURED_AT });

  expect(getCameraImageUrl(camera)).toBe(
    `${expectedPrefix}capturedAt=2025-05-01T12%3A00%3A00.000Z`,
  );
});
