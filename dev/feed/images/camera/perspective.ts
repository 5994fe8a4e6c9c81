import type { Scene } from '../palettes';
import { drawPolygon, WIDTH, type Point } from '../svg';

export const HORIZON_Y = 215;
const FOCAL_LENGTH = 900;
const EYE_HEIGHT_M = 7.5;
export const NEAR_M = 16;

/** Offsets are metres to the right of the median; distances are metres ahead of the camera. */
export interface RoadView extends Scene {
  eyeOffset: number;
  /** Positive bends right. */
  curvature: number;
  /** Distance at which the visible road ends. */
  endDistance: number;
}

/** Pixels per metre. */
export function getScale(distance: number): number {
  return FOCAL_LENGTH / distance;
}

export function projectPoint(view: RoadView, offset: number, distance: number, height = 0): Point {
  const scale = getScale(distance);
  const bend = view.curvature * distance ** 1.6;
  return [
    WIDTH / 2 + (offset - view.eyeOffset + bend) * scale,
    HORIZON_Y + (EYE_HEIGHT_M - height) * scale,
  ];
}

type Edge = [offset: number, height: number];

/** The surface between two edges that run along the road. */
export function drawStrip(
  view: RoadView,
  [firstEdge, secondEdge]: [Edge, Edge],
  fill: string,
  [fromDistance, toDistance] = [NEAR_M, view.endDistance],
): string {
  const stepCount = Math.ceil(Math.log(toDistance / fromDistance) * 10);
  const projectEdge = ([offset, height]: Edge): Point[] =>
    Array.from({ length: stepCount + 1 }, (_, index) => {
      const distance = fromDistance * (toDistance / fromDistance) ** (index / stepCount);
      return projectPoint(view, offset, distance, height);
    });
  return drawPolygon([...projectEdge(firstEdge), ...projectEdge(secondEdge).reverse()], fill);
}

export function drawGroundStrip(
  view: RoadView,
  fromOffset: number,
  toOffset: number,
  fill: string,
  distanceRange?: [number, number],
): string {
  return drawStrip(
    view,
    [
      [fromOffset, 0],
      [toOffset, 0],
    ],
    fill,
    distanceRange,
  );
}

/** An upright object. Sprites are drawn from the farthest to the nearest. */
export interface Sprite {
  distance: number;
  svg: string;
}
