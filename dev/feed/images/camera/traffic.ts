import { tintColor } from '../palettes';
import type { Random } from '../random';
import {
  drawGlow,
  drawGroup,
  drawPath,
  drawPolygon,
  drawRect,
  mixColors,
  shadeColor,
} from '../svg';
import { getScale, projectPoint, type RoadView, type Sprite } from './perspective';

export const TRAFFIC_LEVELS = ['light', 'busy', 'queue'] as const;
export type TrafficLevel = (typeof TRAFFIC_LEVELS)[number];

const GAP_RANGES_M: Record<TrafficLevel, [number, number]> = {
  light: [30, 110],
  busy: [12, 46],
  queue: [3, 6],
};
const CAR_COLORS = [
  '#f4f6fa',
  '#f4f6fa',
  '#d8423a',
  '#2f62d9',
  '#c3cad6',
  '#2c3550',
  '#f0b23c',
  '#3a9a92',
];
const TRAILER_COLORS = ['#f4f6fa', '#e9edf3', '#3f74d6', '#efb64a', '#d9584a'];
const GLASS_COLOR = '#2b3a5c';
const TYRE_COLOR = '#1d2233';

interface Vehicle {
  offset: number;
  distance: number;
  color: string;
  isOncoming: boolean;
}

/** The sizes of a box in metres. `setback` is its distance from the vehicle's near end. */
interface Box {
  halfWidth: number;
  bottom: number;
  top: number;
  setback: number;
  length: number;
}

/** Draws both sides, then the top and the near face, which cover the hidden side. */
function drawBox(view: RoadView, vehicle: Vehicle, box: Box, faceColor: string): string {
  const { bottom, top, halfWidth } = box;
  const [left, right] = [vehicle.offset - halfWidth, vehicle.offset + halfWidth];
  const near = vehicle.distance + box.setback;
  const far = near + box.length;
  const drawFace = (corners: [number, number, number][], fill: string): string =>
    drawPolygon(
      corners.map((corner) => projectPoint(view, ...corner)),
      fill,
    );
  const drawSide = (offset: number): string =>
    drawFace(
      [
        [offset, near, bottom],
        [offset, far, bottom],
        [offset, far, top],
        [offset, near, top],
      ],
      shadeColor(faceColor, 0.28),
    );

  return [
    drawSide(left),
    drawSide(right),
    drawFace(
      [
        [left, near, top],
        [left, far, top],
        [right, far, top],
        [right, near, top],
      ],
      mixColors(vehicle.color, '#ffffff', 0.2),
    ),
    drawFace(
      [
        [left, near, bottom],
        [left, near, top],
        [right, near, top],
        [right, near, bottom],
      ],
      faceColor,
    ),
  ].join('');
}

/** Draws `elements`, measured in metres, on the vehicle's near end. */
function drawNearEnd(view: RoadView, { offset, distance }: Vehicle, elements: string[]): string {
  return drawGroup(...projectPoint(view, offset, distance), getScale(distance), elements);
}

function drawShadow(
  view: RoadView,
  { offset, distance }: Vehicle,
  halfWidth: number,
  length: number,
): string {
  const corners: [number, number][] = [
    [offset - halfWidth, distance - 0.5],
    [offset - halfWidth, distance + length],
    [offset + halfWidth + 0.3, distance + length],
    [offset + halfWidth + 0.3, distance - 0.5],
  ];
  return drawPolygon(
    corners.map((corner) => projectPoint(view, ...corner)),
    '#141a3040',
  );
}

function drawWheels(spread: number): string[] {
  return [-spread, spread].map((x) => drawRect(x - 0.17, -0.6, 0.34, 0.6, TYRE_COLOR, 0.1));
}

function drawLamps(view: RoadView, vehicle: Vehicle, spread: number): string[] {
  const color = vehicle.isOncoming ? '#fff6cf' : '#ff4a3d';
  return [-spread, spread].flatMap((x) => [
    view.palette.hasLightsOn ? drawGlow(x, -0.72, 0.85, `${color}b0`) : '',
    drawRect(x - 0.2, -0.82, 0.4, 0.18, color, 0.07),
  ]);
}

function drawCar(view: RoadView, vehicle: Vehicle): string {
  const { color } = vehicle;
  return [
    drawShadow(view, vehicle, 1, 4.3),
    drawNearEnd(view, vehicle, drawWheels(0.72)),
    drawBox(
      view,
      vehicle,
      { halfWidth: 0.9, bottom: 0.3, top: 0.9, setback: 0.1, length: 4.1 },
      color,
    ),
    drawBox(
      view,
      vehicle,
      { halfWidth: 0.7, bottom: 0.9, top: 1.42, setback: 0.9, length: 2 },
      GLASS_COLOR,
    ),
    drawNearEnd(view, vehicle, [
      drawPath('M-0.9,-0.9 L-0.72,-1.56 Q0,-1.68 0.72,-1.56 L0.9,-0.9Z', color),
      drawPath('M-0.74,-1.04 L-0.62,-1.48 H0.62 L0.74,-1.04Z', GLASS_COLOR),
      drawRect(-0.95, -0.98, 1.9, 0.74, shadeColor(color, 0.08), 0.2),
      drawRect(-0.86, -0.4, 1.72, 0.16, shadeColor(color, 0.55), 0.08),
      drawRect(-0.25, -0.62, 0.5, 0.13, '#eef1f6'),
      ...drawLamps(view, vehicle, 0.64),
    ]),
  ].join('');
}

function drawLorry(view: RoadView, vehicle: Vehicle): string {
  const { color } = vehicle;
  const details = vehicle.isOncoming
    ? [
        drawRect(-1.2, -3.1, 2.4, 2.7, shadeColor(color, 0.14), 0.3),
        drawRect(-1.04, -2.8, 2.08, 0.95, GLASS_COLOR, 0.15),
        drawRect(-0.6, -1.5, 1.2, 0.75, shadeColor(color, 0.6), 0.1),
      ]
    : [
        drawRect(-0.03, -3.6, 0.06, 2.6, shadeColor(color, 0.3)),
        drawRect(-1.25, -0.95, 2.5, 0.45, shadeColor(color, 0.7)),
      ];
  return [
    drawShadow(view, vehicle, 1.35, 12),
    drawBox(
      view,
      vehicle,
      { halfWidth: 1.05, bottom: 0.15, top: 0.9, setback: 0.3, length: 11 },
      TYRE_COLOR,
    ),
    drawBox(
      view,
      vehicle,
      { halfWidth: 1.25, bottom: 0.9, top: 3.7, setback: 0, length: 12 },
      color,
    ),
    drawNearEnd(view, vehicle, [
      ...drawWheels(0.95),
      ...details,
      ...drawLamps(view, vehicle, 0.95),
    ]),
  ].join('');
}

/** A queue affects only the right carriageway, where it leaves an emergency corridor. */
export function createTraffic(view: RoadView, level: TrafficLevel, random: Random): Sprite[] {
  const laneOffsets = level === 'queue' ? [-7.2, -3.6, 2.8, 8.4] : [-7.2, -3.6, 3.6, 7.2];
  return laneOffsets.flatMap((offset) => {
    const isOncoming = offset < 0;
    const gapRange = GAP_RANGES_M[isOncoming && level === 'queue' ? 'light' : level];
    const sprites: Sprite[] = [];
    let distance = 23 + random.getNumber(0, gapRange[1] / 3);
    while (distance < Math.min(view.endDistance - 12, 360)) {
      const isLorry = Math.abs(offset) > 7 && distance > 34 && random.getNumber(0, 1) < 0.3;
      const color = tintColor(view.palette, random.pickItem(isLorry ? TRAILER_COLORS : CAR_COLORS));
      const vehicle = { offset, distance, color, isOncoming };
      sprites.push({ distance, svg: isLorry ? drawLorry(view, vehicle) : drawCar(view, vehicle) });
      distance += (isLorry ? 12 : 4) + random.getNumber(...gapRange);
    }
    return sprites;
  });
}
