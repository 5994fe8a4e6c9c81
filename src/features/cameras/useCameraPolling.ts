import { useFeedPolling } from '@/hooks/useFeedPolling';
import { MINUTE_MS } from '@/lib/time';

const CAMERA_ENDPOINTS = ['cameras'] as const;

/** A new `capturedAt` in the camera list is what makes an image load again. */
export function useCameraPolling(): void {
  useFeedPolling(CAMERA_ENDPOINTS, MINUTE_MS);
}
