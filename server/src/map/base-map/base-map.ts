import type { Flavor } from '@protomaps/basemaps';

export const SOURCE_ID = 'base';

/** A source of vector tiles, with the style layers that draw them. */
export type BaseMap = {
  minZoom: number;
  maxZoom: number;
  attribution: string;
  glyphsUrl?: string;
  createLayers: (flavor: Flavor) => object[];
  /** Returns the uncompressed tile, or undefined if it is empty. */
  readTile: (zoom: number, x: number, y: number) => Promise<ArrayBuffer | undefined>;
};
