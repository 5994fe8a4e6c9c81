import * as ionicons from 'ionicons/icons';
import { Castle, Construction, Landmark, TrafficCone, type IconNode } from 'lucide';
import sharp from 'sharp';
import type { MapPinIcon } from '@/lib/map/protocol';
import { ICON_PIXEL_RATIO, ICON_SIZE_PX } from '../../map/mapData';

/** The classes are those of the Ionicons stylesheet. Strokes are wider, to read well on a fill. */
const IONICONS_STYLE = `<style>
  .ionicon { fill: white; stroke: white }
  .ionicon-fill-none { fill: none }
  .ionicon-stroke-width, [stroke-miterlimit] { stroke-width: 38 }
</style>`;

function getIoniconSvg(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf('<svg')).replace('>', `>${IONICONS_STYLE}`);
}

function getLucideSvg(iconNode: IconNode): string {
  const shapes = iconNode.map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="white"
    stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</svg>`;
}

const ICON_SVGS: Record<MapPinIcon, string> = {
  'car-outline': getIoniconSvg(ionicons.carOutline),
  'ban-outline': getIoniconSvg(ionicons.banOutline),
  'rainy-outline': getIoniconSvg(ionicons.rainyOutline),
  'warning-outline': getIoniconSvg(ionicons.warningOutline),
  'cafe-outline': getIoniconSvg(ionicons.cafeOutline),
  'leaf-outline': getIoniconSvg(ionicons.leafOutline),
  'water-outline': getIoniconSvg(ionicons.waterOutline),
  'business-outline': getIoniconSvg(ionicons.businessOutline),
  'location-outline': getIoniconSvg(ionicons.locationOutline),
  construction: getLucideSvg(Construction),
  'traffic-cone': getLucideSvg(TrafficCone),
  castle: getLucideSvg(Castle),
  landmark: getLucideSvg(Landmark),
};

/** Each pin icon as a PNG data URL, which a WebView decodes faster than an SVG image. */
export async function buildIcons(): Promise<Record<MapPinIcon, string>> {
  const entries = Object.entries(ICON_SVGS).map(async ([name, svg]) => {
    const png = await sharp(Buffer.from(svg))
      .resize(ICON_SIZE_PX * ICON_PIXEL_RATIO)
      .png()
      .toBuffer();
    return [name, `data:image/png;base64,${png.toString('base64')}`];
  });
  return Object.fromEntries(await Promise.all(entries));
}
