import type { MapPinIcon } from '@/lib/map/protocol';

export type LonLat = [lon: number, lat: number];
export type Bounds = [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** Zoom levels of the 512 px tiles. A tile at level z has the scale of view zoom z + 1. */
export const MIN_TILE_ZOOM = 5;
export const MAX_TILE_ZOOM = 9;

export type TileLayerName = 'foreignBorders' | 'slovakia' | 'roads' | 'tunnels';
export type LabelKind = 'city' | 'town' | 'village' | 'country' | 'shield' | 'exit' | 'tunnel';

export interface LabelData {
  kind: LabelKind;
  text: string;
  position: LonLat;
  minZoom: number;
  exitNumber?: string;
  isForeign?: boolean;
}

export const ICON_SIZE_PX = 16;
export const ICON_PIXEL_RATIO = 3;
export const MAP_DATA_ELEMENT_ID = 'map-data';

/** What scripts/map embeds in the document. */
export interface MapData {
  slovakiaBounds: Bounds;
  /** Gzipped Mapbox Vector Tiles in base64, keyed by "z/x/y". */
  tiles: Record<string, string>;
  /** In descending priority. */
  labels: LabelData[];
  /** Samples of the road centre lines, which labels avoid. */
  roadPositions: LonLat[];
  /** White glyphs as PNG data URLs. */
  icons: Record<MapPinIcon, string>;
}
