import { drawHills, drawMountains, drawRidge, drawSky } from '../landscape';
import { PALETTES, tintColor, type Light } from '../palettes';
import { createRandom, type Random } from '../random';
import {
  drawDocument,
  drawEllipse,
  drawGradient,
  drawRect,
  drawRepeated,
  drawStroke,
  HEIGHT,
  mixColors,
  shadeColor,
  WIDTH,
} from '../svg';
import {
  drawGroundStrip,
  drawStrip,
  HORIZON_Y,
  NEAR_M,
  type RoadView,
  type Sprite,
} from './perspective';
import { createSignGantry, createStreetLights, createTrees, createTunnelPortal } from './roadside';
import { createTraffic, type TrafficLevel } from './traffic';

export const LANDSCAPES = ['plain', 'hills', 'mountains', 'city', 'tunnel'] as const;
type Landscape = (typeof LANDSCAPES)[number];

interface CameraSceneOptions {
  landscape: Landscape;
  light: Light;
  traffic: TrafficLevel;
  seed: string;
  /** Seeds only what moves: vehicles and precipitation. */
  capturedAt: string;
}

function drawSkyline({ palette, random }: RoadView): string {
  return drawRepeated(34, () => {
    const [x, width] = [random.getNumber(-10, WIDTH), random.getNumber(24, 50)];
    const floorCount = Math.floor(random.getNumber(2, 9));
    const topY = HORIZON_Y - floorCount * 10 - 6;
    const wall = mixColors(palette.mountain, palette.horizon, random.getNumber(0, 0.4));
    const windowColor = palette.hasLightsOn ? '#ffdf9eb0' : '#ffffff60';
    return (
      drawRect(x, topY, width, HORIZON_Y - topY, wall) +
      drawRect(x + width - 7, topY, 7, HORIZON_Y - topY, shadeColor(wall, 0.12)) +
      drawRepeated(floorCount, (floor) =>
        drawRect(
          x + 4,
          topY + 6 + floor * 10,
          (width - 15) * random.pickItem([0.5, 1, 1]),
          3,
          windowColor,
        ),
      )
    );
  });
}

function drawWindTurbines({ palette, random }: RoadView): string {
  const firstX = random.pickItem([90, 660]);
  return drawRepeated(3, (index) => {
    const [x, height] = [firstX + index * 85, random.getNumber(55, 85)];
    const hub = `${x},${HORIZON_Y - height}`;
    const firstAngle = random.getNumber(0, 2);
    const blades = drawRepeated(3, (bladeIndex) => {
      const angle = firstAngle + (bladeIndex * 2 * Math.PI) / 3;
      return `M${hub} l${Math.cos(angle) * height * 0.42},${Math.sin(angle) * height * 0.42}`;
    });
    return drawStroke(`M${hub} V${HORIZON_Y} ${blades}`, tintColor(palette, '#ffffff'), 2.6);
  });
}

function drawHorizon(view: RoadView, landscape: Landscape): string {
  switch (landscape) {
    case 'plain':
      return drawHills(view, HORIZON_Y, 36) + drawWindTurbines(view);
    case 'city':
      return drawHills(view, HORIZON_Y, 70) + drawSkyline(view);
    case 'mountains': {
      const foothills = mixColors(view.palette.mountain, view.palette.conifer, 0.45);
      return drawMountains(view, HORIZON_Y, 165) + drawRidge(view, HORIZON_Y, 40, foothills);
    }
    case 'hills':
    case 'tunnel':
      return drawHills(view, HORIZON_Y, 115);
  }
}

function drawFields(view: RoadView): string {
  const { ground, horizon, conifer } = view.palette;
  const colors = [`${horizon}30`, `${conifer}24`, `${ground}00`, '#f3dc7a38'];
  const fields = drawRepeated(14, (index) => {
    const side = index % 2 ? 1 : -1;
    const distance = 30 * 1.6 ** Math.floor(index / 2);
    return drawGroundStrip(view, side * 17, side * 900, view.random.pickItem(colors), [
      distance,
      distance * 1.6,
    ]);
  });
  return (
    drawGradient(HORIZON_Y, HEIGHT, mixColors(ground, horizon, 0.3), shadeColor(ground, 0.08)) +
    fields
  );
}

function drawCarriageway(view: RoadView, side: 1 | -1): string {
  const asphalt = tintColor(view.palette, '#596174');
  const paint = tintColor(view.palette, '#f4f6fa');
  const drawBand = (
    fromOffset: number,
    toOffset: number,
    fill: string,
    range?: [number, number],
  ): string => drawGroundStrip(view, side * fromOffset, side * toOffset, fill, range);
  const dashCount = Math.floor((Math.min(view.endDistance, 400) - NEAR_M) / 10);

  return [
    drawBand(0.7, 12.4, mixColors(view.palette.ground, asphalt, 0.35)),
    drawBand(1.1, 11.6, asphalt),
    drawBand(9, 11.6, '#ffffff12'),
    ...[2.6, 4.1, 6.2, 7.7].map((offset) => drawBand(offset, offset + 0.55, '#141a300d')),
    drawBand(1.7, 1.88, paint),
    drawBand(8.95, 9.15, paint),
    drawRepeated(dashCount, (index) =>
      drawBand(5.32, 5.5, paint, [NEAR_M + index * 10, NEAR_M + index * 10 + 4]),
    ),
  ].join('');
}

function drawBarrier(view: RoadView, offset: number): string {
  const steel = tintColor(view.palette, '#d5dbe5');
  const posts = drawRepeated(16, (index) => {
    const distance = NEAR_M + index * 4;
    return drawStrip(
      view,
      [
        [offset - 0.06, 0],
        [offset + 0.06, 0.6],
      ],
      shadeColor(steel, 0.45),
      [distance, distance + 0.3],
    );
  });
  return (
    drawGroundStrip(view, offset, offset + 0.35, '#141a3020') +
    posts +
    drawStrip(
      view,
      [
        [offset - 0.05, 0.42],
        [offset + 0.05, 0.8],
      ],
      steel,
    )
  );
}

function createScenery(view: RoadView, landscape: Landscape): Sprite[] {
  switch (landscape) {
    case 'plain':
      return [...createTrees(view, 34, 0), ...view.random.pickItem([[], [createSignGantry(view)]])];
    case 'hills':
      return [
        ...createTrees(view, 90, 0.3),
        ...view.random.pickItem([[], [createSignGantry(view)]]),
      ];
    case 'mountains':
      return createTrees(view, 130, 0.95);
    case 'city':
      return [...createTrees(view, 40, 0.1), ...createStreetLights(view), createSignGantry(view)];
    case 'tunnel':
      return [createTunnelPortal(view), ...createTrees(view, 26, 0.6)];
  }
}

function drawPrecipitation(light: Light, random: Random): string {
  if (light !== 'rain' && light !== 'snow') return '';
  return drawRepeated(200, () => {
    const [x, y] = [random.getNumber(0, WIDTH), random.getNumber(0, HEIGHT)];
    const size = random.getNumber(1, 3.2);
    return light === 'rain'
      ? drawStroke(`M${x},${y} l${-2 * size},${8 * size}`, '#ffffff48', 1.3)
      : drawEllipse(x, y, size, size, '#ffffffd0');
  });
}

export function drawCameraScene({
  landscape,
  light,
  traffic,
  seed,
  capturedAt,
}: CameraSceneOptions): string {
  const random = createRandom(seed);
  const frameRandom = createRandom(seed + capturedAt);
  const view: RoadView = {
    palette: PALETTES[light],
    random,
    eyeOffset: random.pickItem([-3, 2.5, 4, 5.5]),
    curvature: random.getNumber(-0.005, 0.005),
    endDistance: landscape === 'tunnel' ? 84 : 2500,
  };
  const sprites = [...createScenery(view, landscape), ...createTraffic(view, traffic, frameRandom)];

  return drawDocument([
    drawSky(view, HORIZON_Y),
    drawHorizon(view, landscape),
    drawFields(view),
    drawCarriageway(view, -1),
    drawCarriageway(view, 1),
    ...[-12, -0.6, 0.6, 12].map((offset) => drawBarrier(view, offset)),
    ...sprites.sort((first, second) => second.distance - first.distance).map(({ svg }) => svg),
    drawPrecipitation(light, frameRandom),
  ]);
}
