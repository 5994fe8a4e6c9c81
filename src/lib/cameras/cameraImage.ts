import type { Camera } from '@/lib/feed/types';
import { MINUTE_MS } from '@/lib/time';

const OLD_IMAGE_AGE_MS = 15 * MINUTE_MS;

export function isImageOld(capturedAt: string, now: number): boolean {
  return now - Date.parse(capturedAt) > OLD_IMAGE_AGE_MS;
}

/** Image caches are keyed by URL, so each capture needs its own. */
export function getCameraImageUrl({ imageUrl, capturedAt }: Camera): string {
  const [url = ''] = imageUrl.split('#');
  return `${url}${url.includes('?') ? '&' : '?'}capturedAt=${encodeURIComponent(capturedAt)}`;
}
