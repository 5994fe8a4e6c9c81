import { drawForest, drawHills, drawMountains, drawSky } from '../landscape';
import { getWindowColor, tintColor, type Scene } from '../palettes';
import {
  drawArch,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  WIDTH,
} from '../svg';
import { drawBuilding, drawFlag } from './buildings';

function drawPool({ palette, random }: Scene): string {
  const bathers = drawRepeated(5, (index) =>
    drawGroup(230 + index * 120 + random.getNumber(-30, 30), random.getNumber(450, 505), 1, [
      drawEllipse(0, 4, 22, 7, random.pickItem(['#ffffff70', '#ff8a65', '#ffd45e'])),
      drawArch(0, 5, 20, 11, '#e9b999'),
      drawEllipse(0, -11, 6, 7, '#e9b999'),
      drawArch(0, -13, 13, 7, '#54403f'),
    ]),
  );
  return [
    drawPath('M130,392 H830 L1010,540 H-50Z', tintColor(palette, '#f3ead9')),
    drawPath('M176,410 H784 L920,540 H40Z', '#3aa9c4'),
    drawPath('M167,419 H793 L920,540 H40Z', '#5ccbdc'),
    drawRepeated(16, () =>
      drawStroke(
        `M${random.getNumber(170, 740)},${random.getNumber(430, 535)} q12,-6 24,0 t24,0`,
        '#ffffff80',
        2.5,
      ),
    ),
    bathers,
    drawRepeated(7, (index) =>
      drawGlow(230 + index * 84, random.getNumber(400, 440), 62, '#ffffff48'),
    ),
  ].join('');
}

export function drawSpa(scene: Scene): string[] {
  const { palette, random } = scene;
  const style = {
    y: 392,
    wallColor: random.pickItem(['#f8e3ac', '#f8d9c6', '#fbf6ec']),
    roofColor: random.pickItem(['#4f9c8f', '#3f7f9c', '#b5583f']),
  };
  const wingOffset = random.getNumber(210, 260);
  const trim = tintColor(palette, '#ffffff');
  return [
    drawSky(scene, 340),
    drawHills(scene, 380, 200),
    drawRect(0, 375, WIDTH, 170, palette.ground),
    drawForest(scene, [-10, WIDTH], 380, 110),
    drawBuilding(scene, {
      ...style,
      x: 480,
      width: wingOffset * 2,
      height: 100,
      roofShape: 'hip',
      windowSpacing: 46,
    }),
    drawRepeated(13, (index) => drawArch(276 + index * 34, 392, 22, 46, getWindowColor(palette))),
    ...[-1, 1].map((side) =>
      drawBuilding(scene, {
        ...style,
        x: 480 + side * wingOffset,
        width: 80,
        height: 128,
        roofShape: 'dome',
      }),
    ),
    drawBuilding(scene, { ...style, x: 480, width: 140, height: 175, roofShape: 'dome' }),
    drawRect(405, 296, 150, 96, getWindowColor(palette)),
    drawRepeated(6, (index) => drawRect(400 + index * 29.4, 296, 13, 96, trim)),
    drawPath('M390,302 V290 L480,250 L570,290 V302Z', trim),
    drawPool(scene),
    drawForest(scene, [-20, 60], 470, 150),
    drawForest(scene, [900, 980], 470, 150),
  ];
}

export function drawWaterPark(scene: Scene): string[] {
  const { palette, random } = scene;
  const backdrop = drawMountains(scene, 370, random.getNumber(170, 270));
  const [towerX, side] = random.pickItem([
    [720, -1],
    [240, 1],
  ] as const);
  const hallX = WIDTH - towerX - side * 50;
  const slideColors = random.pickItem([
    ['#f2594b', '#ffc93c'],
    ['#ffc93c', '#2f7be0'],
    ['#f078a8', '#ff9f43'],
  ]);
  const slides = slideColors.map((color, index) => {
    const path = `M${towerX},${225 + index * 50} c${side * 250},0 ${side * 210},80 ${side * 60},84 s${-side * (150 - index * 30)},70 ${side * (150 - index * 110)},${125 - index * 48}`;
    return drawStroke(path, color, 20) + drawStroke(path, '#ffffff50', 5);
  });
  return [
    drawSky(scene, 340),
    backdrop,
    drawRect(0, 365, WIDTH, 180, palette.ground),
    drawForest(scene, [-10, WIDTH], 370, 64, 0.8),
    drawGroup(hallX, 394, 1, [
      drawPath('M-190,0 C-170,-180 170,-180 190,0Z', tintColor(palette, '#a8dcef')),
      drawStroke(
        'M-190,0 C-170,-180 170,-180 190,0 M-110,0 C-100,-180 100,-180 110,0 M0,0 V-135 M-174,-48 H174 M-132,-96 H132',
        '#ffffff',
        5,
      ),
    ]),
    drawPool(scene),
    drawFlag(towerX, 150),
    drawBuilding(scene, {
      x: towerX,
      y: 398,
      width: 64,
      height: 210,
      wallColor: '#fbf6ec',
      roofColor: '#f2594b',
      roofShape: 'gable',
      windowSpacing: 40,
    }),
    ...slides,
  ];
}
