import { drawForest, drawHills, drawSky } from '../landscape';
import { getWindowColor, tintColor, type Scene } from '../palettes';
import {
  drawArch,
  drawEllipse,
  drawGradient,
  drawRepeated,
  drawStroke,
  HEIGHT,
  mixColors,
} from '../svg';
import { drawBuilding, drawVisitors } from './buildings';

const STREET_Y = 450;
const WALL_COLORS = ['#f6dfa4', '#f2b9a4', '#bcd9c6', '#fbf3e4', '#b9cfe9', '#f0c987'];
const ROOF_COLORS = ['#c9533c', '#b5483c', '#d9714a'];

function drawChurch(scene: Scene, x: number): string {
  const { random } = scene;
  const style = {
    y: STREET_Y,
    wallColor: random.pickItem(['#fbf3e4', '#eadfc9']),
    roofColor: random.pickItem(['#4f9c8f', '#56647f']),
  };
  const roofShape = random.pickItem(['onion', 'onion', 'spire'] as const);
  const towers = random.pickItem([[0], [0], [-62, 62]]).map(
    (offset) =>
      drawBuilding(scene, {
        ...style,
        x: x + offset,
        width: 62,
        height: 285,
        roofShape,
        windowSpacing: 70,
      }) +
      drawEllipse(x + offset, 228, 17, 17, tintColor(scene.palette, '#d9a441')) +
      drawEllipse(x + offset, 228, 14, 14, '#fffaf0') +
      drawStroke(`M${x + offset},218 v10 h7`, '#46557a', 2),
  );
  return (
    drawBuilding(scene, {
      ...style,
      x,
      width: 170,
      height: 185,
      roofShape: 'gable',
      windowSpacing: 50,
    }) + towers.join('')
  );
}

export function drawTown(scene: Scene): string[] {
  const { palette, random } = scene;
  const paving = tintColor(palette, mixColors('#ddd2c2', palette.ground, 0.15));
  const firstColorIndex = Math.floor(random.getNumber(0, WALL_COLORS.length));
  const houses = drawRepeated(10, (index) => {
    const x = 48 + index * 96;
    const house = drawBuilding(scene, {
      x,
      y: STREET_Y,
      width: 96,
      height: random.pickItem([84, 90, 118, 124]),
      wallColor: WALL_COLORS[(firstColorIndex + index) % WALL_COLORS.length]!,
      roofColor: random.pickItem(ROOF_COLORS),
      roofShape: random.pickItem(['gable', 'hip', 'hip']),
    });
    return (
      house + drawArch(x + random.pickItem([-13, 13]), STREET_Y, 16, 19, getWindowColor(palette))
    );
  });
  return [
    drawSky(scene, 360),
    drawHills(scene, 380, 190),
    drawChurch(scene, random.getNumber(330, 630)),
    houses,
    drawGradient(STREET_Y, HEIGHT, paving, mixColors(paving, palette.mountain, 0.3)),
    drawEllipse(480, 502, 72, 15, tintColor(palette, '#b9b4ac')),
    drawEllipse(480, 498, 62, 10, tintColor(palette, '#8fd0e6')),
    drawStroke('M480,496 V446 M480,470 Q456,428 440,494 M480,470 Q504,428 520,494', '#eaf7ff', 3.5),
    drawVisitors(scene, [150, 390], 495, 4),
    drawVisitors(scene, [580, 820], 495, 4),
    drawForest(scene, [10, 70], 515, 130, 0),
    drawForest(scene, [880, 940], 515, 130, 0),
  ];
}
