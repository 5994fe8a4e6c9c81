import { drawTree } from '../landscape';
import { tintColor } from '../palettes';
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  mixColors,
} from '../svg';
import { getScale, projectPoint, type RoadView, type Sprite } from './perspective';

/** `elements` are measured in metres. */
function createSprite(
  view: RoadView,
  offset: number,
  distance: number,
  elements: string[],
): Sprite {
  return {
    distance,
    svg: drawGroup(...projectPoint(view, offset, distance), getScale(distance), elements),
  };
}

export function createTrees(view: RoadView, count: number, coniferShare: number): Sprite[] {
  const { random } = view;
  return Array.from({ length: count }, () => {
    const distance = 38 * (Math.min(view.endDistance, 600) / 38) ** random.getNumber(0, 1);
    const offset = random.pickItem([-1, 1]) * random.getNumber(18, 22 + distance * 0.45);
    const height = random.getNumber(5, 8.5) * getScale(distance);
    const hazeRatio = Math.min(distance / 1100, 0.45);
    return {
      distance,
      svg: drawTree(view, projectPoint(view, offset, distance), height, {
        coniferShare,
        hazeRatio,
      }),
    };
  });
}

export function createStreetLights(view: RoadView): Sprite[] {
  const { palette } = view;
  const lamps = [-2, 2].map(
    (x) =>
      (palette.hasLightsOn ? drawGlow(x, -10.3, 2.2, '#ffe2a0c0') : '') +
      drawEllipse(x, -10.4, 0.5, 0.14, '#fff6dc'),
  );
  const pole = drawStroke(
    'M0,0 V-9.4 Q0,-10.5 2,-10.5 M0,-9.4 Q0,-10.5 -2,-10.5',
    tintColor(palette, '#aab4c4'),
    0.18,
  );
  return Array.from({ length: 8 }, (_, index) =>
    createSprite(view, 0, 52 + index * 42, [pole, ...lamps]),
  );
}

export function createSignGantry(view: RoadView): Sprite {
  const steel = tintColor(view.palette, '#9aa5b6');
  const signs = drawRepeated(2, (index) =>
    drawGroup(1.5 + index * 4.5, -8.3, 1, [
      drawRect(0, 0, 4.1, 2.7, '#f4f6fa', 0.25),
      drawRect(
        0.1,
        0.1,
        3.9,
        2.5,
        tintColor(view.palette, index === 0 ? '#14855a' : '#2560c4'),
        0.2,
      ),
      drawStroke('M0.7,0.7 H3.3 M0.7,1.25 H2.5', '#f4f6fa', 0.24),
      drawPath('M1.6,1.8 H2.5 L2.05,2.3Z', '#f4f6fa'),
    ]),
  );
  const frame = drawStroke('M0,0 V-7.4 H12.6 V0 M0,-6.5 H12.6', steel, 0.26);
  return createSprite(view, 0, view.random.getNumber(62, 90), [frame, signs]);
}

/** The hillside in which the road ends. */
export function createTunnelPortal(view: RoadView): Sprite {
  const { palette, random } = view;
  const tubes = [-6.2, 6.2].map((x) =>
    drawGroup(x, 0, 1, [
      drawPath('M-6.2,0 V-3 a6.2,6 0 0 1 12.4,0 V0Z', tintColor(palette, '#dcdcd8')),
      drawPath('M-5.2,0 V-3 a5.2,5 0 0 1 10.4,0 V0Z', '#1e2338'),
      drawGlow(0, -3, 3.6, '#ffbe6b70'),
      drawRepeated(4, (index) =>
        drawEllipse(0, -6.8 + index * 0.8, 0.5 - index * 0.1, 0.14, '#ffdf9e'),
      ),
    ]),
  );
  const trees = drawRepeated(4, (rowIndex) =>
    drawRepeated(14 + rowIndex * 3, (index) => {
      const x = (index - 6.5 - rowIndex * 1.5) * 3.8 + random.getNumber(-1.2, 1.2);
      const y = Math.min(-17.5 + rowIndex * 2.8 + (x / 12.5) ** 2 + random.getNumber(0, 1), 0);
      return drawTree(view, [x, y], random.getNumber(3.2, 4.8), { coniferShare: 0.6 });
    }),
  );
  return createSprite(view, 0, view.endDistance, [
    drawPath(
      'M-70,0 C-40,-6 -28,-19 0,-19 S40,-6 70,0Z',
      mixColors(palette.ground, palette.conifer, 0.35),
    ),
    trees,
    drawPath('M-20,0 L-13,-6.5 H13 L20,0Z', tintColor(palette, '#b4b8bd')),
    ...tubes,
  ]);
}
