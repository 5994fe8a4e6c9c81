import { useState } from 'react';
import { useIsOnline } from '@/hooks/useSystem';
import { getCameraImageUrl } from '@/lib/cameras/cameraImage';
import type { Camera } from '@/lib/feed/types';

export type CameraStatus = 'available' | 'cameraOffline' | 'phoneOffline' | 'imageFailed';

interface Capture {
  cameraId: string;
  url: string;
  capturedAt: string;
}

export interface CameraImageState {
  camera: Camera;
  status: CameraStatus;
  /** The captures to draw, bottom first: the last one that loaded, then a newer one that is loading. */
  layers: Capture[];
  /** Capture time of the image on screen, or of the first one while it loads. */
  capturedAt: string;
  handleLoad(capture: Capture): void;
  handleError(capture: Capture): void;
  retry(): void;
}

/**
 * Keeps the loaded image on screen until a newer one has loaded, so a refresh does not flicker and the
 * age always belongs to the visible image. State is tied to the camera, because list cells are recycled.
 */
export function useCameraImage(camera: Camera): CameraImageState {
  const isOnline = useIsOnline();
  const [lastLoaded, setLastLoaded] = useState<Capture | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!isOnline && failedUrl !== null) setFailedUrl(null);

  const latest = {
    cameraId: camera.id,
    url: getCameraImageUrl(camera),
    capturedAt: camera.capturedAt,
  };
  const loaded = lastLoaded?.cameraId === camera.id ? lastLoaded : null;
  const isPending = latest.url !== loaded?.url && latest.url !== failedUrl;
  const layers = [loaded, isPending ? latest : null].filter((capture) => capture !== null);

  function getStatus(): CameraStatus {
    if (!camera.online) return 'cameraOffline';
    if (!isOnline) return 'phoneOffline';
    return layers.length > 0 ? 'available' : 'imageFailed';
  }

  return {
    camera,
    status: getStatus(),
    layers,
    capturedAt: (loaded ?? latest).capturedAt,
    handleLoad: setLastLoaded,
    handleError({ url }) {
      setFailedUrl(url);
      if (url === loaded?.url) setLastLoaded(null);
    },
    retry: () => setFailedUrl(null),
  };
}
