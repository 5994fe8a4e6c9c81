import { asArray } from 'ol/color.js';
import { Circle, Fill, Icon, Stroke, Style, Text } from 'ol/style.js';
import type { StyleFunction } from 'ol/style/Style.js';
import { MAP_TONES, type MapColors, type MapTone } from '@/lib/map/protocol';
import { getRoadWidth } from './baseLayer';
import { getFont } from './font';
import type { Marker } from './layoutMarkers';
import { ICON_PIXEL_RATIO } from './mapData';
import type { PinImages } from './pinImages';
import { getZoom } from './projection';

export const MARKER_RADIUS_PX = 14;
export const USER_DOT_RADIUS_PX = 7;
const HALO_RADIUS_PX = 18;

const Z_INDEX = { halo: 1, marker: 2, glyph: 3, user: 4 };

/** `edge` contrasts with the land in both themes, which `fill` does only in the light one. */
const TONE_COLORS: Record<MapTone, Record<'fill' | 'edge', keyof MapColors>> = {
  neutral: { fill: 'neutralFill', edge: 'textSecondary' },
  accent: { fill: 'primaryFill', edge: 'accentText' },
  warning: { fill: 'warningFill', edge: 'warningText' },
  danger: { fill: 'emergencyFill', edge: 'dangerText' },
};

function createDiscStyle(fillColor: string, ringColor: string, radius: number): Style {
  const fill = new Fill({ color: fillColor });
  const stroke = new Stroke({ color: ringColor, width: 2 });
  return new Style({ image: new Circle({ radius, fill, stroke }), zIndex: Z_INDEX.marker });
}

function createHaloStyle(color: string): Style {
  const fill = new Fill({ color: [...asArray(color).slice(0, 3), 0.25] });
  return new Style({ image: new Circle({ radius: HALO_RADIUS_PX, fill }), zIndex: Z_INDEX.halo });
}

export function createLineStyle(colors: MapColors): StyleFunction {
  return (feature, resolution) => {
    const tone = feature.get('tone') as MapTone;
    const { fill, edge } = TONE_COLORS[tone];
    const width = getRoadWidth(getZoom(resolution)) + 2;
    const zIndex = MAP_TONES.indexOf(tone) * 2;
    return [
      new Style({ stroke: new Stroke({ color: colors[edge], width }), zIndex }),
      new Style({
        stroke: new Stroke({ color: colors[fill], width: width - 1.5 }),
        zIndex: zIndex + 1,
      }),
    ];
  };
}

export function createMarkerStyles(
  { pins }: Marker,
  colors: MapColors,
  pinImages: PinImages,
): Style[] {
  const [{ tone, icon }] = pins;
  const fillColor = colors[TONE_COLORS[tone].fill];
  const disc = createDiscStyle(fillColor, colors.inverseText, MARKER_RADIUS_PX);
  if (pins.length === 1) {
    const image = new Icon({ img: pinImages[icon], scale: 1 / ICON_PIXEL_RATIO });
    return [disc, new Style({ image, zIndex: Z_INDEX.glyph })];
  }
  const text = new Text({
    text: String(pins.length),
    font: getFont(pins.length < 100 ? 13 : 11),
    fill: new Fill({ color: colors.inverseText }),
    offsetY: 0.5,
  });
  return [createHaloStyle(fillColor), disc, new Style({ text, zIndex: Z_INDEX.glyph })];
}

export function createUserStyles(colors: MapColors): Style[] {
  const dot = createDiscStyle(colors.primaryFill, colors.inverseText, USER_DOT_RADIUS_PX);
  dot.setZIndex(Z_INDEX.user);
  return [createHaloStyle(colors.accentText), dot];
}
