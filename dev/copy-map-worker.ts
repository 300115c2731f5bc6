import { cpSync } from 'node:fs';

cpSync(
  new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  new URL('browser/public/maplibre/maplibre-gl-worker.mjs', import.meta.url),
);
