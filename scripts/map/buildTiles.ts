import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { gzipSync } from 'fflate';
import type { Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { buffer } from 'ol/extent.js';
import { transformExtent } from 'ol/proj.js';
import { createXYZ } from 'ol/tilegrid.js';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Bounds, type TileLayerName } from '../../map/mapData';

const TILE_SIZE_PX = 512;
/** Half of the largest supported viewport, which the view can show beyond Slovakia's bounds. */
const MARGIN_PX = 700;

function createIndex(geometry: Geometry): GeoJSONVT {
  return new GeoJSONVT(geometry, { maxZoom: MAX_TILE_ZOOM, tolerance: 4 });
}

/** Cuts one geometry per layer into the tiles that the view can reach. Empty tiles are left out. */
export function buildTiles(
  layers: Record<TileLayerName, Geometry>,
  slovakiaBounds: Bounds,
): Record<string, string> {
  const indexes = Object.entries(layers).map(([name, geometry]) => ({
    name,
    index: createIndex(geometry),
  }));
  const tileGrid = createXYZ({ tileSize: TILE_SIZE_PX });
  const slovakiaExtent = transformExtent(slovakiaBounds, 'EPSG:4326', 'EPSG:3857');
  const tiles: Record<string, string> = {};

  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const extent = buffer(slovakiaExtent, MARGIN_PX * tileGrid.getResolution(zoom));
    tileGrid.forEachTileCoord(extent, zoom, ([, x, y]) => {
      const tileLayers = indexes.flatMap(({ name, index }) => {
        const tile = index.getTile(zoom, x!, y!);
        return tile?.features.length ? [[name, tile] as const] : [];
      });
      if (tileLayers.length === 0) return;
      const bytes = gzipSync(fromGeojsonVt(Object.fromEntries(tileLayers)), { mtime: 0 });
      tiles[`${zoom}/${x}/${y}`] = Buffer.from(bytes).toString('base64');
    });
  }
  return tiles;
}
