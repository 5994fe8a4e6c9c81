import { boundingExtent, getCenter, getHeight, getWidth, type Extent } from 'ol/extent.js';
import type OlMap from 'ol/Map.js';
import { transformExtent } from 'ol/proj.js';
import View from 'ol/View.js';
import type { MapContent } from '@/lib/map/protocol';
import type { Point } from './geometry';
import type { Bounds } from './mapData';
import { getZoom, projectCoordinates } from './projection';
import { shouldFit } from './shouldFit';

/** The base map has no detail to add beyond this zoom. */
export const MAX_ZOOM = 12;
const MAX_FIT_ZOOM = 10.6;
const MIN_USER_ZOOM = 10;
const ANIMATION_DURATION_MS = 300;

type Padding = [top: number, right: number, bottom: number, left: number];

const COUNTRY_PADDING: Padding = [10, 10, 14, 10];
/** Clears half a pin, the buttons at the top right and the attribution at the bottom. */
const CONTENT_PADDING: Padding = [26, 78, 40, 26];

export function prefersReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

export function getAnimationDuration(): number {
  return prefersReducedMotion() ? 0 : ANIMATION_DURATION_MS;
}

function getContentPoints({ pins, lines, focus }: MapContent): Point[] {
  if (focus?.length) return focus.map(projectCoordinates);
  const linePoints = lines.flatMap(({ polyline }) => polyline.map(([lat, lon]) => ({ lat, lon })));
  return [...pins, ...linePoints].map(projectCoordinates);
}

/** Owns the view: its limits, and every movement that is not a gesture. */
export class Camera {
  private readonly view: View;
  private readonly countryExtent: Extent;
  private content: MapContent | null = null;
  private hasUserMoved = false;

  constructor(
    private readonly map: OlMap,
    slovakiaBounds: Bounds,
  ) {
    this.countryExtent = transformExtent(slovakiaBounds, 'EPSG:4326', 'EPSG:3857');
    this.view = new View({
      extent: this.countryExtent,
      constrainOnlyCenter: true,
      enableRotation: false,
      maxZoom: MAX_ZOOM,
    });
    map.setView(this.view);

    const handleGesture = (): void => {
      this.hasUserMoved = true;
    };
    map.on(['pointerdrag', 'dblclick'], handleGesture);
    map.getViewport()?.addEventListener('wheel', handleGesture, { passive: true });
    map.on('change:size', () => this.handleResize());
    this.handleResize();
  }

  setContent(content: MapContent): void {
    const isFitNeeded = shouldFit(this.content, content, this.hasUserMoved);
    this.content = content;
    if (isFitNeeded) this.fitContent();
  }

  fitContent(duration = getAnimationDuration()): void {
    this.hasUserMoved = false;
    if (!this.content || !this.hasArea()) return;
    const points = getContentPoints(this.content);
    const extent = boundingExtent(points);
    const contentZoom = points.length > 0 ? this.getFitZoom(extent, CONTENT_PADDING) : 0;
    const countryZoom = this.getFitZoom(this.countryExtent, COUNTRY_PADDING);
    if (contentZoom > countryZoom) {
      this.moveToExtent(extent, CONTENT_PADDING, Math.min(contentZoom, MAX_FIT_ZOOM), duration);
    } else {
      this.moveToExtent(this.countryExtent, COUNTRY_PADDING, countryZoom, duration);
    }
  }

  centerOn(point: Point): void {
    this.hasUserMoved = true;
    this.moveTo(point, Math.max(this.view.getZoom() ?? 0, MIN_USER_ZOOM), getAnimationDuration());
  }

  /** Zooms in by at least one level, towards the pins of a cluster. */
  zoomToPoints(points: Point[]): void {
    this.hasUserMoved = true;
    const extent = boundingExtent(points);
    const zoom = Math.max(this.getFitZoom(extent, CONTENT_PADDING), (this.view.getZoom() ?? 0) + 1);
    this.moveToExtent(extent, CONTENT_PADDING, Math.min(zoom, MAX_ZOOM), getAnimationDuration());
  }

  private hasArea(): boolean {
    return this.map.getSize()?.every((length) => length > 0) ?? false;
  }

  private handleResize(): void {
    if (!this.hasArea()) return;
    // OpenLayers keeps a whole number of levels, so a fractional minimum would lower the maximum.
    this.view.setMinZoom(Math.floor(this.getFitZoom(this.countryExtent, COUNTRY_PADDING)));
    if (!this.hasUserMoved) this.fitContent(0);
  }

  private getFitZoom(extent: Extent, [top, right, bottom, left]: Padding): number {
    const [width = 0, height = 0] = this.map.getSize() ?? [];
    return getZoom(
      Math.max(
        getWidth(extent) / Math.max(width - left - right, 1),
        getHeight(extent) / Math.max(height - top - bottom, 1),
      ),
    );
  }

  private moveToExtent(extent: Extent, padding: Padding, zoom: number, duration: number): void {
    const [top, right, bottom, left] = padding;
    const [x, y] = getCenter(extent) as Point;
    const resolution = this.view.getResolutionForZoom(zoom);
    const center: Point = [
      x + ((right - left) / 2) * resolution,
      y + ((top - bottom) / 2) * resolution,
    ];
    this.moveTo(center, zoom, duration);
  }

  private moveTo(center: Point, zoom: number, duration: number): void {
    this.view.cancelAnimations();
    this.view.animate({ center, zoom, duration });
  }
}
