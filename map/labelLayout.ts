import KDBush from 'kdbush';
import type { StyleLike } from 'ol/style/Style.js';
import type { MapColors } from '@/lib/map/protocol';
import { createBox, intersectsBox, type Box, type Point } from './geometry';
import { createLabelStyle, measureLabel, type LabelMetrics } from './labelStyles';
import type { LabelData, MapData } from './mapData';
import { placeLabels } from './placeLabels';
import { getZoom, projectPosition } from './projection';

/** Labels are placed this far beyond the viewport, so that a pan reveals them at once. */
const OFFSCREEN_MARGIN_PX = 150;
const EDGE_INSET_PX = 3;
const BUTTON_AREA_PX = 56;
/** The app shows one button on a map card, and a column of three on a map at least this high. */
const FULL_SCREEN_MIN_HEIGHT_PX = 400;
const ATTRIBUTION_SIZE_PX: Point = [170, 22];

export interface ViewState {
  center: Point;
  resolution: number;
  size: Point;
}

export interface StyledPoint {
  point: Point;
  style: StyleLike;
}

export interface Obstacle {
  point: Point;
  radiusPx: number;
}

interface Label {
  data: LabelData;
  point: Point;
  metrics?: LabelMetrics;
}

/** Projects the base map's labels to the screen and styles those that `placeLabels` accepts. */
export class LabelLayout {
  private readonly labels: Label[];
  private readonly roadIndex: KDBush;

  constructor({ labels, roadPositions }: MapData) {
    this.labels = labels.map((data) => ({ data, point: projectPosition(data.position) }));
    this.roadIndex = new KDBush(roadPositions.length);
    roadPositions.forEach((position) => this.roadIndex.add(...projectPosition(position)));
    this.roadIndex.finish();
  }

  getLabels(view: ViewState, obstacles: Obstacle[], colors: MapColors): StyledPoint[] {
    const { center, resolution, size } = view;
    const [width, height] = size;
    const left = center[0] - (width / 2) * resolution;
    const top = center[1] + (height / 2) * resolution;
    const toPixel = ([x, y]: Point): Point => [(x - left) / resolution, (top - y) / resolution];
    const viewport: Box = [
      EDGE_INSET_PX,
      EDGE_INSET_PX,
      width - EDGE_INSET_PX,
      height - EDGE_INSET_PX,
    ];
    const isNearViewport = (point: Point): boolean =>
      intersectsBox(createBox(toPixel(point), 0, 0), viewport, OFFSCREEN_MARGIN_PX);

    const zoom = getZoom(resolution);
    const candidates = this.labels
      .filter(({ data, point }) => data.minZoom <= zoom && isNearViewport(point))
      .map((label) => {
        label.metrics ??= measureLabel(label.data);
        return { ...label.metrics, label, anchor: toPixel(label.point) };
      });

    const buttonCount = height >= FULL_SCREEN_MIN_HEIGHT_PX ? 3 : 1;
    const placements = placeLabels(candidates, {
      viewport,
      markerBoxes: obstacles
        .filter(({ point }) => isNearViewport(point))
        .map(({ point, radiusPx }) => createBox(toPixel(point), 2 * radiusPx, 2 * radiusPx)),
      controlBoxes: [
        [width - BUTTON_AREA_PX, 0, width, buttonCount * BUTTON_AREA_PX],
        [width - ATTRIBUTION_SIZE_PX[0], height - ATTRIBUTION_SIZE_PX[1], width, height],
      ],
      countRoadPoints: ([minX, minY, maxX, maxY]) =>
        this.roadIndex.range(
          left + minX * resolution,
          top - maxY * resolution,
          left + maxX * resolution,
          top - minY * resolution,
        ).length,
    });

    return placements.map((placement) => {
      const { data, point } = placement.candidate.label;
      return { point, style: createLabelStyle(data, placement, colors) };
    });
  }
}
