import { open, type FileHandle } from 'node:fs/promises';
import { layers, type Flavor } from '@protomaps/basemaps';
import { omit } from 'es-toolkit/object';
import { PMTiles, TileType, type Source } from 'pmtiles';
import { SOURCE_ID, type BaseMap } from './base-map.ts';

function createFileSource(file: FileHandle, path: string): Source {
  return {
    getKey: () => path,
    getBytes: async (offset, length) => {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await file.read(bytes, 0, length, offset);
      return { data: bytes.buffer.slice(0, bytesRead) };
    },
  };
}

/** The style has no sprite, so the labels lose their icons. */
function createLabeledLayers(flavor: Flavor): object[] {
  const styleLayers = layers(SOURCE_ID, flavor, { lang: 'en' }) as {
    layout?: Record<string, unknown>;
  }[];
  return styleLayers.map((layer) => ({
    ...layer,
    layout: omit(layer.layout ?? {}, ['icon-image']),
  }));
}

/** Opens a Protomaps base map. Labels need fonts, so they are drawn only with a glyphsUrl. */
export async function openPmtilesBaseMap(
  path: string,
  glyphsUrl?: string,
): Promise<BaseMap & AsyncDisposable> {
  const file = await open(path);
  try {
    const archive = new PMTiles(createFileSource(file, path));
    const { tileType, minZoom, maxZoom } = await archive.getHeader();
    if (tileType !== TileType.Mvt) throw new Error(`tileType must be MVT, received ${tileType}`);
    return {
      minZoom,
      maxZoom,
      attribution: '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>',
      glyphsUrl,
      createLayers: (flavor) =>
        glyphsUrl ? createLabeledLayers(flavor) : layers(SOURCE_ID, flavor),
      readTile: async (zoom, x, y) => (await archive.getZxy(zoom, x, y))?.data,
      [Symbol.asyncDispose]: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw new Error(`${path} is not a PMTiles archive of vector tiles`, { cause: error });
  }
}
