import { getWindowColor, tintColor, type Scene } from '../palettes';
import {
  drawArch,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  shadeColor,
} from '../svg';

type RoofShape = 'spire' | 'hip' | 'gable' | 'onion' | 'dome' | 'battlement' | 'broken';

export interface Building {
  /** Centre of the base. */
  x: number;
  y: number;
  width: number;
  height: number;
  wallColor: string;
  roofColor: string;
  roofShape: RoofShape;
  windowSpacing?: number;
}

/** Outlines for a wall 100 wide. The hip roof is missing, because its height is fixed. */
const ROOF_PATHS = {
  spire: 'M-60,0 L0,-125 L60,0Z',
  gable: 'M-57,0 L0,-58 L57,0Z',
  dome: 'M-54,0 C-54,-40 -26,-58 -7,-60 V-72 L0,-86 L7,-72 V-60 C26,-58 54,-40 54,0Z',
  onion:
    'M-56,0 L-34,-16 C-72,-56 -22,-72 -13,-96 V-118 C-28,-136 -4,-144 0,-195 C4,-144 28,-136 13,-118 V-96 C22,-72 72,-56 34,-16 L56,0Z',
  battlement: 'M-50,1 V-13 h14 v9 h8 v-9 h14 v9 h7 v-9 h14 v9 h7 v-9 h14 v9 h8 v-9 h14 V1Z',
  broken: 'M-50,1 V-30 h14 l4,10 h12 l6,-18 h12 l6,20 h14 l8,10 h12 L50,1Z',
};

function drawRoof({ width, height, roofShape }: Building, wall: string, roof: string): string {
  if (roofShape === 'hip') {
    const half = width / 2;
    return (
      drawPath(`M${-half - 6},${-height} l22,-32 H${half - 16} l22,32Z`, roof) +
      drawPath(`M${half - 16},${-height - 32} l22,32 h-28Z`, shadeColor(roof))
    );
  }
  const isMasonry = roofShape === 'battlement' || roofShape === 'broken';
  const color = isMasonry ? wall : roof;
  const outline = ROOF_PATHS[roofShape];
  const shadowX = isMasonry ? 30 : 12;
  return drawGroup(0, -height, width / 100, [
    drawPath(outline, color),
    `<clipPath id="shadow-${shadowX}">${drawRect(shadowX, -200, 60, 202, color)}</clipPath>`,
    `<g clip-path="url(#shadow-${shadowX})">${drawPath(outline, shadeColor(color, 0.16))}</g>`,
  ]);
}

export function drawBuilding({ palette }: Scene, building: Building): string {
  const { x, y, width, height, windowSpacing = 30 } = building;
  const wall = tintColor(palette, building.wallColor);
  const columnCount = Math.max(1, Math.floor(width / windowSpacing));
  const windows = drawRepeated(Math.floor((height - 12) / (windowSpacing + 4)), (row) =>
    drawRepeated(columnCount, (column) => {
      const windowX = (column - (columnCount - 1) / 2) * windowSpacing * 0.85;
      return drawArch(
        windowX,
        -height + 30 + row * (windowSpacing + 4),
        9,
        16,
        getWindowColor(palette),
      );
    }),
  );
  return drawGroup(x, y, 1, [
    drawRect(-width / 2, -height, width, height, wall),
    drawRect(width * 0.3, -height, width * 0.2, height, shadeColor(wall, 0.16)),
    windows,
    drawRoof(building, wall, tintColor(palette, building.roofColor)),
  ]);
}

export function drawFlag(x: number, y: number): string {
  return (
    drawStroke(`M${x},${y} v-26`, '#46557a', 2) +
    drawPath(`M${x},${y - 27} l24,6 l-24,7Z`, '#d8423a')
  );
}

/** Small figures that stand on the line `y`. */
export function drawVisitors(
  { palette, random }: Scene,
  [fromX, toX]: [number, number],
  y: number,
  count: number,
): string {
  return drawRepeated(count, (index) => {
    const x = fromX + ((index + random.getNumber(0, 0.8)) * (toX - fromX)) / count;
    const coat = tintColor(palette, random.pickItem(['#d8423a', '#2f62d9', '#f0b23c', '#3a9a92']));
    return drawGroup(x, y + random.getNumber(-6, 6), random.getNumber(0.85, 1.1), [
      drawStroke('M-2,-12 L-4,0 M2,-12 L4,0', '#2c3550', 3.5),
      drawRect(-6, -28, 12, 18, coat, 5),
      drawRect(-4, -38, 8, 9, tintColor(palette, '#e9b999'), 4),
    ]);
  });
}
