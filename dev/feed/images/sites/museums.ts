import { drawForest, drawHills, drawMountains, drawRidge, drawSky, drawWater } from '../landscape';
import { tintColor, type Scene } from '../palettes';
import {
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  shadeColor,
  WIDTH,
} from '../svg';
import { drawBuilding, drawVisitors } from './buildings';

/** Draws `building`, which stands on y = 398, behind a forecourt with visitors. */
function drawInPark(scene: Scene, building: string[]): string[] {
  return [
    drawSky(scene, 360),
    drawHills(scene, 380, 120),
    drawRect(0, 375, WIDTH, 170, scene.palette.ground),
    drawForest(scene, [-10, 220], 385, 90, 0.1),
    drawForest(scene, [760, WIDTH], 385, 90, 0.1),
    drawRect(270, 290, 420, 108, tintColor(scene.palette, '#5f8fb8')),
    drawRepeated(13, (index) => drawRect(298 + index * 30, 290, 3, 108, '#f6f3ee')),
    ...building,
    drawPath('M250,398 H710 L890,540 H70Z', tintColor(scene.palette, '#e6dcc6')),
    drawVisitors(scene, [300, 680], 440, 6),
  ];
}

export function drawGallery(scene: Scene): string[] {
  const wall = tintColor(scene.palette, '#f6f3ee');
  const building = [
    drawRect(520, 190, 130, 80, '#2f62d9'),
    drawPath('M190,210 L760,252 V312 H250Z', wall),
    drawPath('M240,296 H760 V312 H250Z', shadeColor(wall)),
    drawRepeated(5, (index) => drawEllipse(330 + index * 80, 268, 13, 13, '#46689c')),
  ];
  return [
    ...drawInPark(scene, building),
    drawStroke('M130,450 C70,380 190,370 140,310', '#d8423a', 18),
    drawEllipse(140, 286, 16, 16, '#f0b23c'),
    drawPath('M800,450 L838,340 L876,450Z', '#2f62d9'),
    drawEllipse(838, 326, 20, 20, '#f0b23c'),
    drawWater(scene, 470),
  ];
}

export function drawMemorial(scene: Scene): string[] {
  const concrete = tintColor(scene.palette, '#eee9e1');
  return drawInPark(scene, [
    drawPath(
      'M190,270 Q290,150 462,150 V330 Q280,340 190,270Z M770,270 Q680,186 498,180 V330 Q680,340 770,270Z',
      concrete,
    ),
    drawPath(
      'M190,270 Q300,304 462,296 V330 Q280,340 190,270Z M770,270 Q660,304 498,296 V330 Q680,340 770,270Z',
      shadeColor(concrete, 0.22),
    ),
  ]);
}

function drawLogHouse({ palette, random }: Scene, x: number, y: number, scale: number): string {
  const wall = tintColor(palette, random.pickItem(['#8fc1e3', '#f3d58a', '#a9744f', '#f6efe2']));
  const roof = tintColor(palette, '#75594c');
  return drawGroup(x, y, scale, [
    drawRect(50, -56, 80, 56, shadeColor(wall, 0.22)),
    drawRect(-50, -56, 100, 56, wall),
    drawStroke(
      drawRepeated(4, (index) => `M-49,${-46 + index * 11} H129`),
      '#1f254724',
      1.5,
    ),
    drawRect(-52, -7, 184, 8, tintColor(palette, '#b9b4ac')),
    drawRect(50, -144, 12, 24, tintColor(palette, '#f6efe2')),
    drawPath('M0,-128 H84 L142,-54 H60Z', shadeColor(roof, 0.25)),
    drawPath('M-62,-54 L0,-128 L62,-54Z', roof),
    drawPath('M-28,-76 L0,-110 L28,-76Z', tintColor(palette, '#b58a62')),
    ...[-34, 12].map(
      (windowX) =>
        drawRect(windowX, -43, 22, 24, '#ffffff') +
        drawRect(windowX + 3, -40, 16, 18, '#46557a') +
        drawRect(windowX - 1, -20, 24, 5, '#d8423a', 2),
    ),
    drawRect(80, -42, 18, 36, shadeColor(roof, 0.4)),
  ]);
}

export function drawVillage(scene: Scene): string[] {
  const { palette, random } = scene;
  const fence = drawRepeated(16, (index) => `M${index * 22},535 v-40`);
  return [
    drawSky(scene, 320),
    random.pickItem([drawMountains(scene, 345, 240), drawHills(scene, 345, 210)]),
    drawRidge(scene, 345, 30, palette.ground),
    drawForest(scene, [-10, WIDTH], 342, 56, 0.7),
    drawPath(
      'M470,350 C420,420 470,460 380,540 H600 C560,460 470,420 490,350Z',
      tintColor(palette, '#e3d3b2'),
    ),
    drawBuilding(scene, {
      x: random.pickItem([410, 550]),
      y: 368,
      width: 50,
      height: 110,
      wallColor: '#a9744f',
      roofColor: '#5f4a44',
      roofShape: random.pickItem(['onion', 'spire']),
      windowSpacing: 46,
    }),
    drawLogHouse(scene, 265, 385, 0.7),
    drawLogHouse(scene, 640, 390, 0.75),
    drawLogHouse(scene, 130, 470, 1.3),
    drawLogHouse(scene, 730, 495, 1.45),
    drawStroke(`${fence} M0,507 H336 M0,524 H336`, tintColor(palette, '#8a6a50'), 5),
    drawVisitors(scene, [460, 520], 480, 2),
  ];
}

export function drawAviationMuseum(scene: Scene): string[] {
  const { palette } = scene;
  return [
    drawSky(scene, 350),
    drawHills(scene, 360, 90),
    drawRect(0, 355, WIDTH, 40, palette.ground),
    drawPath('M520,385 V300 Q720,160 920,300 V385Z', '#d5dbe5'),
    drawRect(570, 296, 300, 89, '#55627f'),
    drawForest(scene, [-10, 260], 372, 70, 0.2),
    drawRect(0, 385, WIDTH, 160, '#a3abba'),
    drawStroke('M0,512 H960', '#f6d365', 5),
    drawEllipse(420, 468, 290, 14, '#1f254730'),
    drawGroup(420, 385, 1, [
      drawStroke('M-150,20 V70 M50,20 V70', '#46557a', 6),
      ...[-150, 50].map((x) => drawEllipse(x, 70, 14, 14, '#1d2233')),
      drawPath('M140,-26 L232,-140 H274 L254,-20Z', '#d8423a'),
      drawPath('M-180,-28 Q-130,-80 -50,-34Z', '#46689c'),
      drawPath('M-300,4 Q-220,-38 -100,-36 L270,-26 V14 L-100,34 Q-220,34 -300,4Z', '#f4f6fa'),
      drawPath('M-300,4 L270,0 V14 L-100,34 Q-220,34 -300,4Z', '#c3cad6'),
      drawPath('M-60,2 H90 L170,62 H112Z M190,-8 H256 L300,20 H262Z', '#2f62d9'),
      drawPath('M-300,4 Q-280,-7 -256,-15 V18 Q-280,12 -300,4Z', '#d8423a'),
    ]),
    drawVisitors(scene, [760, 880], 460, 3),
  ];
}
