import type { MapPinIcon } from '@/lib/map/protocol';
import type { MapData } from './mapData';

export type PinImages = Record<MapPinIcon, HTMLImageElement>;

/** OpenLayers would load each icon at its first use, and draw the pin without it meanwhile. */
export async function loadPinImages(icons: MapData['icons']): Promise<PinImages> {
  const entries = Object.entries(icons).map(async ([name, dataUrl]) => {
    const image = new Image();
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = reject;
      image.src = dataUrl;
    });
    return [name, image];
  });
  return Object.fromEntries(await Promise.all(entries));
}
