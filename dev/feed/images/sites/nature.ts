import { drawForest, drawHills, drawMountains, drawRidge, drawSky, drawWater } from '../landscape';
import { tintColor, type Scene } from '../palettes';
import {
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  HEIGHT,
  mixColors,
  shadeColor,
  WIDTH,
} from '../svg';
import { drawBuilding, drawVisitors } from './buildings';

export function drawRocks(scene: Scene): string[] {
  const { palette, random } = scene;
  const rock = tintColor(palette, '#d8d0c4');
  const towers = [200, 760, 330, 640, 420, 540].map((x, index) =>
    drawGroup(x, 460, 0.62 + index * 0.09 + random.getNumber(-0.08, 0.08), [
      drawPath(
        'M-72,0 L-58,-130 L-44,-150 L-40,-250 L-16,-312 L12,-320 L32,-262 L36,-180 L54,-150 L72,0Z',
        rock,
      ),
      drawPath(
        'M12,-320 L32,-262 L36,-180 L54,-150 L72,0 H12 L20,-120 L4,-190 L10,-250Z',
        shadeColor(rock, 0.22),
      ),
      drawStroke('M-36,-230 l26,5 M-44,-142 l34,8 M-52,-84 l26,4', shadeColor(rock, 0.16), 3),
    ]),
  );
  return [
    drawSky(scene, 380),
    drawHills(scene, 430, 190),
    ...towers,
    drawRidge(scene, 470, 40, palette.conifer),
    drawForest(scene, [-10, WIDTH], 470, 72),
    drawForest(scene, [-10, WIDTH], 550, 100),
  ];
}

export function drawGorge(scene: Scene): string[] {
  const { palette, random } = scene;
  const rock = tintColor(palette, '#d2bfa3');
  const cliffs = drawRepeated(3, (layer) => {
    const color = shadeColor(mixColors(rock, palette.horizon, 0.3 - layer * 0.15), layer * 0.16);
    const topY = 150 - layer * 24;
    const walls = [-1, 1].map((side) => {
      const outerX = side < 0 ? 0 : WIDTH;
      const innerX = 480 + side * (75 + layer * 115);
      const edge = drawRepeated(
        7,
        (step) =>
          `L${innerX + side * (random.getNumber(0, 34) - step * 6)},${topY + step * (54 + layer * 11)}`,
      );
      const treeRange: [number, number] = side < 0 ? [0, innerX - 45] : [innerX + 45, WIDTH];
      const ledges = drawRepeated(
        5,
        (step) =>
          `M${innerX + side * random.getNumber(36, 60)},${topY + 50 + step * 66} l${side * random.getNumber(20, 56)},-7`,
      );
      return (
        drawPath(`M${outerX},${topY} ${edge} H${outerX}Z`, color) +
        drawStroke(ledges, shadeColor(color, 0.14), 4) +
        drawForest(scene, treeRange, topY + 2, 52 + layer * 18, 0.6)
      );
    });
    return walls.join('');
  });
  return [
    drawSky(scene, 260),
    drawHills(scene, 240, 110),
    drawRect(340, 205, 280, 260, shadeColor(rock, 0.3)),
    drawWater(scene, 440),
    drawPath('M452,203 H508 Q522,300 528,448 H432 Q438,300 452,203Z', '#cdeaf8'),
    drawStroke('M464,216 L452,400 M482,240 V430 M498,212 L510,380', '#ffffff', 5),
    drawRepeated(9, (index) =>
      drawEllipse(424 + index * 14, 446, 18, random.getNumber(8, 18), '#ffffffd0'),
    ),
    drawStroke(
      `M370,318 Q480,340 590,318 M370,298 Q480,320 590,298 ${drawRepeated(9, (index) => `M${392 + index * 22},${309 - (index - 4) ** 2 * 0.44} v20`)}`,
      '#8a5a3c',
      4,
    ),
    cliffs,
  ];
}

export function drawLake(scene: Scene): string[] {
  const { palette } = scene;
  const shore = drawMountains(scene, 345, 270) + drawForest(scene, [-10, WIDTH], 344, 46, 1);
  return [
    drawSky(scene, 340),
    shore,
    drawWater(scene, 348),
    `<g opacity="0.28" transform="translate(0 574) scale(1 -0.65)">${shore}</g>`,
    drawVisitors(scene, [570, 620], 452, 2),
    drawPath('M545,436 H650 L632,458 H562Z', '#c9533c'),
    drawPath('M0,470 Q160,480 300,540 H0Z', palette.ground),
    drawForest(scene, [-10, 130], 510, 170, 1),
  ];
}

export function drawCave(scene: Scene): string[] {
  const { palette, random } = scene;
  const glow = palette.sun ? mixColors('#ffb04d', palette.sky, 0.15) : '#7fc4ff';
  const layers = drawRepeated(4, (layer) => {
    const color = mixColors(mixColors(glow, palette.mountain, 0.3), '#211a36', layer * 0.29);
    return drawRepeated(22, (index) => {
      const x = index * 46 + random.getNumber(-20, 20);
      const edgeRatio = (Math.abs(x - 480) / 480) ** 2;
      const length = (215 - layer * 52) * random.getNumber(0.5, 1.1) + edgeRatio * 170;
      const radius = random.getNumber(26, 48);
      const floorY = 420 + layer * 45;
      const stalactite = drawPath(
        `M${x - radius * 1.6},0 Q${x - 10},${length * 0.3} ${x},${length} Q${x + 10},${length * 0.3} ${x + radius * 1.6},0Z`,
        color,
      );
      const stalagmite = drawPath(
        `M${x - radius},${floorY} Q${x - 12},${floorY - 20} ${x - 6},${floorY - length * 0.62} q6,-12 12,0 Q${x + 12},${floorY - 20} ${x + radius},${floorY}Z`,
        color,
      );
      return stalactite + (edgeRatio > 0.06 + layer * 0.12 ? stalagmite : '');
    });
  });
  return [
    drawRect(0, 0, WIDTH, HEIGHT, mixColors(glow, '#4a2c44', 0.6)),
    drawGlow(480, 320, 430, mixColors(glow, '#ffffff', 0.45)),
    drawGradient(416, HEIGHT, '#5cc4bd', '#1c4a6b'),
    drawRepeated(12, () =>
      drawRect(
        random.getNumber(300, 600),
        random.getNumber(428, 520),
        random.getNumber(30, 90),
        3,
        '#ffffff50',
        1,
      ),
    ),
    drawRect(330, 410, 300, 8, '#5a3b44', 3),
    drawVisitors(scene, [420, 540], 408, 3),
    layers,
  ];
}

export function drawGeyser(scene: Scene): string[] {
  const { palette, random } = scene;
  const spray = drawRepeated(90, () => {
    const y = random.getNumber(90, 440);
    const radius = random.getNumber(6, 24);
    return drawEllipse(
      480 + random.getNumber(-1, 1) * (62 - y * 0.08),
      y,
      radius,
      radius * 1.3,
      '#ffffff70',
    );
  });
  return [
    drawSky(scene, 360),
    drawHills(scene, 390, 170),
    drawRect(0, 385, WIDTH, 160, palette.ground),
    drawForest(scene, [-10, WIDTH], 392, 100),
    drawBuilding(scene, {
      x: 760,
      y: 415,
      width: 160,
      height: 80,
      wallColor: '#f6dfa4',
      roofColor: '#b5483c',
      roofShape: 'hip',
    }),
    drawEllipse(480, 468, 250, 48, '#e6dcc6'),
    drawEllipse(480, 462, 140, 26, '#b08968'),
    drawEllipse(480, 459, 124, 19, '#8fd0e6'),
    spray,
    drawPath('M468,460 L456,130 Q480,50 504,130 L492,460Z', '#ffffffe0'),
    drawVisitors(scene, [250, 330], 478, 3),
    drawVisitors(scene, [640, 700], 482, 2),
  ];
}
