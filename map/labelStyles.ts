import { Circle, Fill, Icon, Stroke, Style, Text } from 'ol/style.js';
import type ImageStyle from 'ol/style/Image.js';
import type { MapColors } from '@/lib/map/protocol';
import { getFont, measureTextWidth } from './font';
import type { Point } from './geometry';
import type { LabelData, LabelKind } from './mapData';
import type { LabelCandidate, LabelPlacement } from './placeLabels';

interface LabelDesign {
  fontSize: number;
  color: keyof MapColors;
  dotRadius?: number;
}

const DESIGNS: Record<LabelKind, LabelDesign> = {
  city: { fontSize: 12, color: 'textSecondary', dotRadius: 3 },
  town: { fontSize: 11.5, color: 'textSecondary', dotRadius: 2.5 },
  village: { fontSize: 11, color: 'textSecondary', dotRadius: 1.5 },
  country: { fontSize: 12, color: 'mapRoadStroke' },
  shield: { fontSize: 11, color: 'inverseText' },
  exit: { fontSize: 11, color: 'textPrimary' },
  tunnel: { fontSize: 11, color: 'textPrimary' },
};

const BADGE_HEIGHT_PX = 18;
const BADGE_PADDING_PX = 5;
const EXIT_DOT_SIZE_PX = 10;

export type LabelMetrics = Omit<LabelCandidate, 'anchor'>;

function getBadgeText({ kind, text, exitNumber }: LabelData): string | undefined {
  return kind === 'shield' ? text : exitNumber;
}

function getSymbolSize(label: LabelData): Point | null {
  const { fontSize, dotRadius } = DESIGNS[label.kind];
  const badgeText = getBadgeText(label);
  if (badgeText) {
    const width = Math.ceil(measureTextWidth(badgeText, fontSize)) + 2 * BADGE_PADDING_PX;
    return [Math.max(width, BADGE_HEIGHT_PX), BADGE_HEIGHT_PX];
  }
  if (dotRadius) return [2 * dotRadius, 2 * dotRadius];
  if (label.kind === 'tunnel') return [BADGE_HEIGHT_PX, BADGE_HEIGHT_PX];
  return label.kind === 'exit' ? [EXIT_DOT_SIZE_PX, EXIT_DOT_SIZE_PX] : null;
}

export function measureLabel(label: LabelData): LabelMetrics {
  const { kind, text } = label;
  const { fontSize } = DESIGNS[kind];
  return {
    symbolSize: getSymbolSize(label),
    textSize: kind === 'shield' ? null : [measureTextWidth(text, fontSize), fontSize + 2],
    isSymbolOptional: kind === 'city' || kind === 'town',
    repeatKey: `${kind}:${text}:${label.exitNumber ?? ''}`,
  };
}

/** A shield, an exit's number or a tunnel portal, on a rounded rectangle. */
function drawBadge(label: LabelData, [width, height]: Point, colors: MapColors): Icon {
  const isShield = label.kind === 'shield';
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * devicePixelRatio);
  canvas.height = Math.ceil(height * devicePixelRatio);
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);

  // `roundRect` needs Chrome 99, so the corners are round joins of a wide stroke.
  const fillRoundedRectangle = (color: string, inset: number): void => {
    const radius = 5;
    context.fillStyle = context.strokeStyle = color;
    context.lineJoin = 'round';
    context.lineWidth = 2 * (radius - inset);
    context.strokeRect(radius, radius, width - 2 * radius, height - 2 * radius);
    context.fillRect(radius, radius, width - 2 * radius, height - 2 * radius);
  };
  fillRoundedRectangle(isShield ? colors.inverseText : colors.mapRoadStroke, 0);
  fillRoundedRectangle(isShield ? colors.shieldFill : colors.surface, 1);

  const { fontSize, color } = DESIGNS[label.kind];
  context.fillStyle = colors[color];
  if (label.kind === 'tunnel') {
    context.fill(new Path2D('M4 13V9a5 5 0 0 1 10 0v4h-2.5V9a2.5 2.5 0 0 0-5 0v4z'));
  } else {
    context.font = getFont(fontSize);
    context.textAlign = 'center';
    context.fillText(getBadgeText(label) ?? '', width / 2, height / 2 + fontSize * 0.36);
  }
  return new Icon({ img: canvas, scale: 1 / devicePixelRatio });
}

const badgesByColors = new WeakMap<MapColors, Map<string, Icon>>();

/** Badges are cached, because iOS limits canvas memory and frees it late. */
function getBadge(label: LabelData, size: Point, colors: MapColors): Icon {
  const badges = badgesByColors.get(colors) ?? new Map<string, Icon>();
  const key = `${label.kind}:${getBadgeText(label) ?? ''}`;
  const badge = badges.get(key) ?? drawBadge(label, size, colors);
  badgesByColors.set(colors, badges.set(key, badge));
  return badge;
}

function createLabelSymbol(label: LabelData, colors: MapColors): ImageStyle | undefined {
  const size = getSymbolSize(label);
  if (!size) return undefined;
  const { dotRadius, color } = DESIGNS[label.kind];
  if (dotRadius) return new Circle({ radius: dotRadius, fill: new Fill({ color: colors[color] }) });
  if (label.kind !== 'exit' || label.exitNumber) return getBadge(label, size, colors);
  return new Circle({
    radius: EXIT_DOT_SIZE_PX / 2,
    fill: new Fill({ color: colors.surface }),
    stroke: new Stroke({ color: colors.mapRoadStroke, width: 2 }),
  });
}

export function createLabelStyle(
  label: LabelData,
  { candidate, hasSymbol, textOffset }: LabelPlacement<LabelCandidate>,
  colors: MapColors,
): Style {
  const { fontSize, color } = DESIGNS[label.kind];
  const text = new Text({
    text: label.text,
    font: getFont(fontSize),
    offsetX: textOffset[0],
    offsetY: textOffset[1],
    fill: new Fill({ color: colors[color] }),
    stroke: new Stroke({
      color: label.isForeign ? colors.mapForeignLandFill : colors.mapLandFill,
      width: 3,
    }),
  });
  return new Style({
    image: hasSymbol ? createLabelSymbol(label, colors) : undefined,
    text: candidate.textSize ? text : undefined,
  });
}
