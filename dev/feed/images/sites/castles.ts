import { drawForest, drawHills, drawRidge, drawSky, drawWater } from '../landscape';
import { tintColor, type Scene } from '../palettes';
import { drawArch, drawGroup, drawPath, drawRepeated, mixColors, shadeColor, WIDTH } from '../svg';
import { drawBuilding, drawFlag } from './buildings';

const ROOF_COLORS = ['#c9533c', '#b5483c', '#6d5a5e'];

/** Draws `buildings`, whose origin is the middle of the summit, on a crag above a valley. */
function drawOnCrag(scene: Scene, buildings: string[]): string[] {
  const { palette, random } = scene;
  const rock = tintColor(palette, '#a9a49f');
  const slope = mixColors(palette.ground, palette.conifer, 0.2);
  return [
    drawSky(scene, 380),
    drawHills(scene, 420, 190),
    drawGroup(random.getNumber(410, 550), 305, 1, [
      drawPath('M-560,240 C-380,170 -300,70 -190,40 H190 C300,90 380,170 560,240Z', slope),
      ...buildings,
      drawPath(
        'M-250,130 L-222,60 L-204,48 L-190,-4 L-90,4 L10,-3 L110,5 L190,-4 L206,44 L228,62 L256,140Z',
        rock,
      ),
      drawPath(
        'M110,5 L190,-4 L206,44 L228,62 L256,140 H140 L150,76 L122,50Z M-90,4 L-62,48 L-76,132 H-112 L-96,66Z M10,-3 L44,60 L30,134 H8 L20,62Z',
        shadeColor(rock),
      ),
      drawPath('M-420,240 C-300,110 -200,84 -80,112 S180,80 270,122 S380,190 460,240Z', slope),
      drawForest(scene, [-310, -130], 122, 52),
      drawForest(scene, [120, 310], 126, 52),
    ]),
    drawRidge(scene, 490, 50, palette.ground),
    random.pickItem([
      drawWater(scene, 488),
      drawRidge(scene, 545, 50, shadeColor(palette.ground, 0.1)),
    ]),
    drawForest(scene, [-20, 200], 535, 125),
    drawForest(scene, [800, WIDTH], 540, 110),
  ];
}

export function drawCastle(scene: Scene): string[] {
  const { random } = scene;
  const style = {
    y: 10,
    wallColor: random.pickItem(['#efe2c8', '#e6dccd', '#f5ecdc']),
    roofColor: random.pickItem(ROOF_COLORS),
  };
  const keepX = random.pickItem([-60, -10, 55]);
  const keepHeight = random.getNumber(165, 190);
  return drawOnCrag(scene, [
    drawFlag(keepX, 10 - keepHeight - 72),
    drawBuilding(scene, {
      ...style,
      x: keepX,
      width: 60,
      height: keepHeight,
      roofShape: 'spire',
      windowSpacing: 38,
    }),
    drawBuilding(scene, {
      ...style,
      x: keepX > 0 ? -55 : 70,
      width: 150,
      height: random.getNumber(100, 125),
      roofShape: 'hip',
    }),
    drawRepeated(4, (index) =>
      drawBuilding(scene, {
        ...style,
        wallColor: '#d9cbb2',
        x: -120 + index * 80,
        width: 80,
        height: 48,
        roofShape: 'battlement',
        windowSpacing: 60,
      }),
    ),
    ...[-162, 162].map((x) =>
      drawBuilding(scene, {
        ...style,
        x,
        width: 46,
        height: random.getNumber(75, 115),
        roofShape: random.pickItem(['spire', 'spire', 'onion']),
      }),
    ),
    drawArch(0, 10, 26, 38, '#4d4150'),
  ]);
}

export function drawRuin(scene: Scene): string[] {
  const { random } = scene;
  const style = { y: 10, wallColor: '#e3d7c1', roofColor: '#e3d7c1', windowSpacing: 40 };
  const keepX = random.pickItem([-90, -30, 70]);
  return drawOnCrag(scene, [
    drawFlag(keepX, -182),
    drawBuilding(scene, { ...style, x: keepX, width: 62, height: 190, roofShape: 'battlement' }),
    drawRepeated(3, (index) =>
      drawBuilding(scene, {
        ...style,
        wallColor: '#d6c8b0',
        x: -105 + index * 105,
        width: 100,
        height: random.getNumber(60, 120),
        roofShape: 'broken',
      }),
    ),
    drawRepeated(5, (index) =>
      drawBuilding(scene, {
        ...style,
        x: -148 + index * 74,
        width: 74,
        height: random.getNumber(24, 56),
        roofShape: random.pickItem(['broken', 'battlement']),
      }),
    ),
  ]);
}

export function drawPalace(scene: Scene): string[] {
  const { palette, random } = scene;
  const style = { y: 340, wallColor: '#fbf6ec', roofColor: '#cf5238' };
  const halfWidth = random.getNumber(135, 180);
  const roofShape = random.pickItem(['spire', 'spire', 'dome'] as const);
  return [
    drawSky(scene, 380),
    drawHills(scene, 410, 140),
    ...[-1, 1].map((side) =>
      drawBuilding(scene, {
        ...style,
        wallColor: '#e4dfd9',
        x: 480 + side * (halfWidth - 52),
        width: 38,
        height: 186,
        roofShape,
      }),
    ),
    drawBuilding(scene, { ...style, x: 480, width: halfWidth * 2, height: 130, roofShape: 'hip' }),
    ...[-1, 1].map((side) =>
      drawBuilding(scene, {
        ...style,
        x: 480 + side * halfWidth,
        width: 50,
        height: 178,
        roofShape,
      }),
    ),
    drawPath('M-40,480 C140,440 190,338 290,336 H670 C770,338 820,440 1000,480Z', palette.ground),
    drawRepeated(7, (index) =>
      drawBuilding(scene, {
        ...style,
        wallColor: '#d9cbb2',
        x: 270 + index * 70,
        y: 374,
        width: 70,
        height: 36,
        roofShape: 'battlement',
      }),
    ),
    drawArch(480, 374, 26, 32, '#4d4150'),
    drawForest(scene, [150, 420], 412, 56, 0.1),
    drawForest(scene, [560, 820], 412, 56, 0.1),
    drawForest(scene, [0, WIDTH], 462, 54, 0.15),
    drawWater(scene, 468),
  ];
}
