import { gunzipSync } from 'fflate';
import MVT from 'ol/format/MVT.js';
import VectorTileLayer from 'ol/layer/VectorTile.js';
import type RenderFeature from 'ol/render/Feature.js';
import VectorTileSource from 'ol/source/VectorTile.js';
import { Fill, Stroke, Style } from 'ol/style.js';
import type { StyleFunction } from 'ol/style/Style.js';
import type VectorTile from 'ol/VectorTile.js';
import type { MapColors } from '@/lib/map/protocol';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type MapData, type TileLayerName } from './mapData';
import { getZoom } from './projection';

const TUNNEL_MIN_ZOOM = 9;

export function getRoadWidth(zoom: number): number {
  return Math.min(Math.max(2 + (zoom - 6) * 0.8, 2), 6);
}

function decodeTile(base64: string): ArrayBuffer {
  return gunzipSync(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))).buffer;
}

export function createBaseLayer(tiles: MapData['tiles']): VectorTileLayer {
  const format = new MVT();
  const source = new VectorTileSource({
    format,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    wrapX: false,
    url: '{z}/{x}/{y}',
    tileLoadFunction: (tile, key) => {
      const vectorTile = tile as VectorTile<RenderFeature>;
      vectorTile.setLoader((extent, _resolution, featureProjection) => {
        const base64 = tiles[key];
        vectorTile.setFeatures(
          base64 ? format.readFeatures(decodeTile(base64), { extent, featureProjection }) : [],
        );
      });
    },
  });
  // The default mode scales tile images, which blurs lines at fractional zooms.
  return new VectorTileLayer({ source, renderMode: 'vector' });
}

export function createBaseStyle(colors: MapColors): StyleFunction {
  const borderStroke = new Stroke({ color: colors.mapBorderStroke, width: 1 });
  const landFill = new Fill({ color: colors.mapLandFill });

  return (feature, resolution) => {
    const zoom = getZoom(resolution);
    const width = getRoadWidth(zoom);
    switch (feature.get('layer') as TileLayerName) {
      case 'foreignBorders':
        return new Style({ stroke: borderStroke, zIndex: 0 });
      case 'slovakia':
        return new Style({ fill: landFill, stroke: borderStroke, zIndex: 1 });
      case 'roads':
        return new Style({ stroke: new Stroke({ color: colors.mapRoadStroke, width }), zIndex: 2 });
      case 'tunnels': {
        if (zoom < TUNNEL_MIN_ZOOM) return undefined;
        const stroke = new Stroke({ color: colors.mapLandFill, width: width - 2, lineCap: 'butt' });
        return new Style({ stroke, zIndex: 3 });
      }
    }
  };
}
