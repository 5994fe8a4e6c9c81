import Feature from 'ol/Feature.js';
import LineString from 'ol/geom/LineString.js';
import { defaults as createInteractions } from 'ol/interaction/defaults.js';
import DragPan from 'ol/interaction/DragPan.js';
import Kinetic from 'ol/Kinetic.js';
import VectorLayer from 'ol/layer/Vector.js';
import type VectorTileLayer from 'ol/layer/VectorTile.js';
import OlMap from 'ol/Map.js';
import VectorSource from 'ol/source/Vector.js';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapColors, MapContent, MapLine } from '@/lib/map/protocol';
import { createBaseLayer, createBaseStyle } from './baseLayer';
import { Camera, getAnimationDuration, prefersReducedMotion } from './camera';
import { createLineStyle } from './contentStyles';
import type { Point } from './geometry';
import type { ViewState } from './labelLayout';
import type { MapData } from './mapData';
import type { PinImages } from './pinImages';
import { getZoom, projectCoordinates, projectPosition } from './projection';
import { SymbolLayer } from './symbolLayer';

/** While the view moves, symbols are laid out again after this change of zoom. */
const RELAYOUT_ZOOM_DELTA = 0.5;

function createLineFeature({ polyline, tone }: MapLine): Feature {
  const geometry = new LineString(polyline.map(([lat, lon]) => projectPosition([lon, lat])));
  return new Feature({ geometry, tone });
}

/** The OpenLayers map and its state. It draws nothing until it has colours and content. */
export class MapController {
  private readonly map: OlMap;
  private readonly camera: Camera;
  private readonly baseLayer: VectorTileLayer;
  private readonly symbolLayer: SymbolLayer;
  private readonly lineSource = new VectorSource({ useSpatialIndex: false });
  private readonly lineLayer = new VectorLayer({
    source: this.lineSource,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
  });

  private colors: MapColors | null = null;
  private userPoint: Point | null = null;
  /** The view of the last symbol layout, or null when the symbols have changed since. */
  private layoutView: ViewState | null = null;

  constructor(
    private readonly target: HTMLElement,
    data: MapData,
    pinImages: PinImages,
    private readonly onPinPress: (id: string) => void,
  ) {
    this.baseLayer = createBaseLayer(data.tiles);
    this.symbolLayer = new SymbolLayer(data, pinImages);
    const kinetic = prefersReducedMotion() ? undefined : new Kinetic(-0.005, 0.05, 100);
    this.map = new OlMap({
      target,
      layers: [this.baseLayer, this.lineLayer, this.symbolLayer.layer],
      controls: [],
      interactions: createInteractions({
        dragPan: false,
        zoomDuration: getAnimationDuration(),
      }).extend([new DragPan({ kinetic })]),
      // The default of 1 px turns an unsteady tap into a pan.
      moveTolerance: 6,
    });
    this.camera = new Camera(this.map, data.slovakiaBounds);

    this.map.on('singleclick', ({ coordinate }) => this.handleTap(coordinate as Point));
    this.map.on(['moveend', 'change:size'], () => this.layOutSymbols());
    this.map.getView().on('change:resolution', () => {
      if (!this.layoutView) return;
      const zoomDelta = (this.map.getView().getZoom() ?? 0) - getZoom(this.layoutView.resolution);
      if (Math.abs(zoomDelta) > RELAYOUT_ZOOM_DELTA) this.layOutSymbols();
    });
    // The attribute is present while the frame is complete. Tests and the benchmark wait for it.
    this.map.on('movestart', () => target.removeAttribute('data-rendered'));
    this.map.on('rendercomplete', () => target.toggleAttribute('data-rendered', true));
  }

  setColors(colors: MapColors): void {
    this.colors = colors;
    this.baseLayer.setBackground(colors.mapForeignLandFill);
    this.baseLayer.setStyle(createBaseStyle(colors));
    this.lineLayer.setStyle(createLineStyle(colors));
    this.layoutView = null;
    this.layOutSymbols();
  }

  setUserPosition(position: Coordinates | null): void {
    this.userPoint = position && projectCoordinates(position);
    this.layoutView = null;
    this.layOutSymbols();
  }

  setContent(content: MapContent): void {
    this.lineSource.clear(true);
    this.lineSource.addFeatures(content.lines.map(createLineFeature));
    this.symbolLayer.setPins(content.pins);
    this.layoutView = null;
    this.camera.setContent(content);
    this.layOutSymbols();
  }

  fitContent(): void {
    this.camera.fitContent();
  }

  centerOnUser(): void {
    if (this.userPoint) this.camera.centerOn(this.userPoint);
  }

  private layOutSymbols(): void {
    const view = this.map.getView();
    const center = view.getCenter() as Point | undefined;
    const resolution = view.getResolution();
    const size = this.map.getSize() as Point | undefined;
    if (!center || !resolution || !size || !this.colors) return;
    const viewState = { center, resolution, size };
    if (JSON.stringify(viewState) === JSON.stringify(this.layoutView)) return;
    this.layoutView = viewState;
    this.target.removeAttribute('data-rendered');
    this.symbolLayer.update(viewState, this.userPoint, this.colors);
  }

  private handleTap(point: Point): void {
    const marker = this.symbolLayer.findMarker(point, this.map.getView().getResolution() ?? 0);
    if (!marker) return;
    if (marker.pins.length === 1) this.onPinPress(marker.pins[0].id);
    else this.camera.zoomToPoints(marker.pins.map((pin) => pin.point));
  }
}
