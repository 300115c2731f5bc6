import { once } from 'es-toolkit/function';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { SOURCE_ID, type BaseMap } from './base-map.ts';
import { readWorldOutlines } from './world-outlines.ts';

/** The outlines have no finer detail. The limit also bounds the tile cache of geojson-vt. */
const MAX_ZOOM = 6;

const getTileIndexes = once(async () =>
  Object.entries(await readWorldOutlines()).map(([layerName, geometry]) => ({
    layerName,
    index: new GeoJSONVT({ type: 'Feature', geometry, properties: {} }, { maxZoom: MAX_ZOOM }),
  })),
);

/** Coasts and borders, for a server without a PMTiles file. */
export const OUTLINE_BASE_MAP: BaseMap = {
  minZoom: 0,
  maxZoom: MAX_ZOOM,
  attribution: 'Natural Earth',
  createLayers: ({ water, earth, boundaries }) => [
    { id: 'water', type: 'background', paint: { 'background-color': water } },
    {
      id: 'land',
      type: 'fill',
      source: SOURCE_ID,
      'source-layer': 'land',
      paint: { 'fill-color': earth },
    },
    {
      id: 'borders',
      type: 'line',
      source: SOURCE_ID,
      'source-layer': 'borders',
      paint: { 'line-color': boundaries },
    },
  ],
  readTile: async (zoom, x, y) => {
    const layers: Parameters<typeof vtPbf.fromGeojsonVt>[0] = {};
    for (const { layerName, index } of await getTileIndexes()) {
      const tile = index.getTile(zoom, x, y);
      if (tile?.features.length) layers[layerName] = tile;
    }
    if (Object.keys(layers).length === 0) return undefined;
    return new Uint8Array(vtPbf.fromGeojsonVt(layers, { version: 2 })).buffer;
  },
};
