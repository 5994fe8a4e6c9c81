import type { Scene } from './palettes';
import {
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawPath,
  drawPolygon,
  drawRect,
  drawRepeated,
  HEIGHT,
  mixColors,
  shadeColor,
  WIDTH,
  type Point,
} from './svg';

export function drawSky({ palette, random }: Scene, horizonY: number): string {
  const sunX = random.pickItem([130, 220, 750, 840]);
  const sunY = horizonY * random.getNumber(0.24, 0.42);
  const sun = palette.sun
    ? drawGlow(sunX, sunY, 170, `${palette.sun}b0`) + drawEllipse(sunX, sunY, 26, 26, palette.sun)
    : '';
  const clouds = drawRepeated(4, (index) =>
    drawGroup(
      index * 250 + random.getNumber(20, 190),
      horizonY * random.getNumber(0.18, 0.55),
      random.getNumber(0.5, 1.05),
      [
        drawPath(
          'M-70,0 a15,15 0 0 1 8,-27 a24,24 0 0 1 36,-14 a31,31 0 0 1 58,6 a20,20 0 0 1 28,13 a11,11 0 0 1 6,22Z',
          `${palette.cloud}c4`,
        ),
      ],
    ),
  );
  return (
    drawRect(0, 0, WIDTH, HEIGHT, palette.horizon) +
    drawGradient(0, horizonY, palette.sky, palette.horizon) +
    sun +
    clouds
  );
}

/** A rolling ridge that rises up to `height` above `baseY`, filled down to the bottom edge. */
export function drawRidge({ random }: Scene, baseY: number, height: number, fill: string): string {
  const phase = random.getNumber(0, 2 * Math.PI);
  const wavelength = random.getNumber(110, 190);
  const outline = Array.from({ length: WIDTH / 12 + 1 }, (_, index): Point => {
    const angle = (index * 12) / wavelength + phase;
    return [
      index * 12,
      baseY - height * (0.55 + 0.3 * Math.sin(angle) + 0.15 * Math.sin(angle * 2.3 + phase)),
    ];
  });
  return drawPolygon([...outline, [WIDTH, HEIGHT], [0, HEIGHT]], fill);
}

export function drawHills(scene: Scene, baseY: number, height: number): string {
  const { mountain, horizon, ground } = scene.palette;
  return (
    drawRidge(scene, baseY, height, mixColors(mountain, horizon, 0.5)) +
    drawRidge(scene, baseY, height * 0.62, mixColors(mountain, horizon, 0.2)) +
    drawRidge(scene, baseY, height * 0.3, mixColors(mountain, ground, 0.5))
  );
}

export function drawMountains({ palette, random }: Scene, baseY: number, height: number): string {
  const rock = mixColors(palette.mountain, palette.horizon, 0.2);
  const snow = mixColors('#ffffff', palette.horizon, 0.3);
  const peakPositions = [130, 480, 820, -20, 310, 660, 980];
  const peaks = peakPositions.map((x) =>
    drawGroup(x + random.getNumber(-40, 40), baseY, (height * random.getNumber(0.66, 1)) / 100, [
      drawPath('M-150,0 L-72,-50 L-54,-52 L-30,-76 L0,-100 L18,-80 L32,-76 L70,-42 L140,0Z', rock),
      drawPath(
        'M-42,-64 L-30,-76 L0,-100 L18,-80 L32,-76 L48,-62 L28,-66 L16,-54 L2,-68 L-14,-56 L-22,-68Z',
        snow,
      ),
      drawPath('M0,-100 L18,-80 L32,-76 L70,-42 L140,0 H26 L4,-32 L12,-52 L-3,-74Z', '#27356b30'),
    ]),
  );
  return peaks.join('');
}

/** A tree of `height` that stands on (`x`, `y`). `hazeRatio` fades it into the horizon colour. */
export function drawTree(
  { palette, random }: Scene,
  [x, y]: Point,
  height: number,
  { coniferShare = 0.4, hazeRatio = 0 } = {},
): string {
  const isConifer = random.getNumber(0, 1) < coniferShare;
  const color = mixColors(
    isConifer ? palette.conifer : random.pickItem(palette.foliage),
    palette.horizon,
    hazeRatio,
  );
  const crown = isConifer
    ? [
        drawPath('M0,-112 L15,-78 H9 L23,-46 H15 L30,-12 H-30 L-15,-46 H-23 L-9,-78 H-15Z', color),
        drawPath('M0,-112 L15,-78 H9 L23,-46 H15 L30,-12 H0Z', shadeColor(color, 0.18)),
      ]
    : [
        drawEllipse(14, -42, 23, 22, shadeColor(color, 0.16)),
        drawEllipse(-15, -43, 22, 21, color),
        drawEllipse(0, -66, 26, 27, color),
        drawEllipse(-8, -73, 13, 13, mixColors(color, '#ffffff', 0.1)),
      ];
  return drawGroup(x, y, height / 100, [
    drawEllipse(6, 0, 28, 4, '#1f25471c'),
    drawRect(-3, -30, 6, 30, shadeColor(color, 0.5)),
    ...crown,
  ]);
}

/** A row of trees between `fromX` and `toX`. */
export function drawForest(
  scene: Scene,
  [fromX, toX]: [number, number],
  baseY: number,
  height: number,
  coniferShare = 0.5,
): string {
  const spacing = height * 0.36;
  return drawRepeated(Math.ceil((toX - fromX) / spacing), (index) => {
    const position: Point = [
      fromX + (index + scene.random.getNumber(0, 0.7)) * spacing,
      baseY + scene.random.getNumber(0, height * 0.14),
    ];
    return drawTree(scene, position, height * scene.random.getNumber(0.7, 1.15), { coniferShare });
  });
}

export function drawWater({ palette, random }: Scene, topY: number): string {
  const surface = drawGradient(
    topY,
    HEIGHT,
    mixColors(palette.horizon, palette.sky, 0.5),
    mixColors(palette.sky, '#1f5f96', 0.55),
  );
  const ripples = drawRepeated(22, () =>
    drawRect(
      random.getNumber(-20, WIDTH),
      random.getNumber(topY + 6, HEIGHT),
      random.getNumber(24, 100),
      2.5,
      '#ffffff4d',
      1,
    ),
  );
  return surface + ripples;
}
