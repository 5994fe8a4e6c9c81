import Feature from 'ol/Feature.js';
import PointGeometry from 'ol/geom/Point.js';
import VectorLayer from 'ol/layer/Vector.js';
import VectorSource from 'ol/source/Vector.js';
import type { MapColors, MapPin } from '@/lib/map/protocol';
import { MAX_ZOOM } from './camera';
import {
  createMarkerStyles,
  createUserStyles,
  MARKER_RADIUS_PX,
  USER_DOT_RADIUS_PX,
} from './contentStyles';
import { isWithinDistance, type Point } from './geometry';
import { LabelLayout, type StyledPoint, type ViewState } from './labelLayout';
import {
  clusterPins,
  sortByPriority,
  spreadPins,
  type Marker,
  type ProjectedPin,
} from './layoutMarkers';
import type { MapData } from './mapData';
import type { PinImages } from './pinImages';
import { getZoom, projectCoordinates } from './projection';

const CLUSTER_SPACING_PX = 36;
const SPREAD_SPACING_PX = 32;
/** Half of the 48 dp touch target. */
const TAP_RADIUS_PX = 24;
const ZOOM_TOLERANCE = 0.01;

function createFeature({ point, style }: StyledPoint): Feature {
  const feature = new Feature(new PointGeometry(point));
  feature.setStyle(style);
  return feature;
}

/** Pins, clusters, the user's position and labels. They share a layer because they avoid each other. */
export class SymbolLayer {
  private readonly source = new VectorSource({ useSpatialIndex: false });
  readonly layer = new VectorLayer({
    source: this.source,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
  });

  private readonly labelLayout: LabelLayout;
  private pins: ProjectedPin[] = [];
  private markers: Marker[] = [];
  private markerResolution: number | null = null;

  constructor(
    data: MapData,
    private readonly pinImages: PinImages,
  ) {
    this.labelLayout = new LabelLayout(data);
  }

  setPins(pins: MapPin[]): void {
    this.pins = sortByPriority(pins.map((pin) => ({ ...pin, point: projectCoordinates(pin) })));
    this.markerResolution = null;
  }

  update(view: ViewState, userPoint: Point | null, colors: MapColors): void {
    this.updateMarkers(view.resolution);
    const userPoints = userPoint ? [userPoint] : [];
    const obstacles = [
      ...this.markers.map(({ point }) => ({ point, radiusPx: MARKER_RADIUS_PX + 1 })),
      ...userPoints.map((point) => ({ point, radiusPx: USER_DOT_RADIUS_PX + 3 })),
    ];
    const symbols: StyledPoint[] = [
      ...this.labelLayout.getLabels(view, obstacles, colors),
      ...this.markers.map((marker) => ({
        point: marker.point,
        // OpenLayers calls a style function only for the features in view.
        style: () => createMarkerStyles(marker, colors, this.pinImages),
      })),
      ...userPoints.map((point) => ({ point, style: createUserStyles(colors) })),
    ];
    this.source.clear(true);
    this.source.addFeatures(symbols.map(createFeature));
  }

  /** The nearest marker whose touch target contains `point`. */
  findMarker(point: Point, resolution: number): Marker | undefined {
    const getDistance = (marker: Marker): number =>
      Math.hypot(marker.point[0] - point[0], marker.point[1] - point[1]);
    return this.markers
      .filter((marker) => isWithinDistance(marker.point, point, TAP_RADIUS_PX * resolution))
      .sort((first, second) => getDistance(first) - getDistance(second))[0];
  }

  private updateMarkers(resolution: number): void {
    if (resolution === this.markerResolution) return;
    this.markerResolution = resolution;
    this.markers =
      getZoom(resolution) >= MAX_ZOOM - ZOOM_TOLERANCE
        ? spreadPins(this.pins, SPREAD_SPACING_PX * resolution)
        : clusterPins(this.pins, CLUSTER_SPACING_PX * resolution);
  }
}
