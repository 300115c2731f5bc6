import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { Compression, TileType } from 'pmtiles';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openPmtilesBaseMap } from '../../../server/src/map/base-map/pmtiles-base-map.ts';
import { startServer } from '../support/start-server.ts';
import { createTemporaryDirectory } from '../support/temporary-files.ts';

const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-Host': 'wells.example' };
const TILE_CONTENT = 'tile content';

/** Returns a PMTiles version 3 archive of zoom 0 to 1 that holds only tile 0/0/0. */
function buildArchive(): Buffer {
  const tile = gzipSync(TILE_CONTENT);
  // Entry count, tile id, run length, byte count, offset + 1.
  const directory = Buffer.from([1, 0, 1, tile.length, 1]);
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  header.writeUInt32LE(header.length, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(header.length + directory.length, 56);
  header.set([Compression.None, Compression.Gzip, TileType.Mvt, 0, 1], 97);
  return Buffer.concat([header, directory, tile]);
}

async function startPmtilesServer(content: Buffer, glyphsUrl?: string) {
  const path = join(await createTemporaryDirectory(), 'map.pmtiles');
  await writeFile(path, content);
  const baseMap = await openPmtilesBaseMap(path, glyphsUrl);
  onTestFinished(async () => baseMap[Symbol.asyncDispose]());
  return startServer({ baseMap });
}

describe('the style', () => {
  it.each([
    ['http://localhost', {}],
    ['https://wells.example', { trustedProxyCount: 1 }],
    ['https://example.com/api', { publicUrl: 'https://example.com/api/' }],
  ])('has tiles at %s with the options %j', async (serverUrl, options) => {
    const { app } = await startServer(options);

    const response = await app.request('/map/style.json?theme=dark', { headers: PROXY_HEADERS });

    expect(await response.json()).toMatchObject({
      sources: { base: { tiles: [`${serverUrl}/map/tiles/{z}/{x}/{y}`] } },
    });
  });

  it('rejects an unknown theme', async () => {
    const { app } = await startServer();

    expect((await app.request('/map/style.json?theme=constructor')).status).toBe(400);
  });
});

describe('the outline tiles', () => {
  it.each([
    ['England', '6/32/21', 200],
    ['Chukotka west of the antimeridian', '6/63/15', 200],
    ['Chukotka east of the antimeridian', '6/0/15', 200],
    ['central Siberia', '6/50/16', 200],
    ['inland Antarctica', '6/48/60', 200],
    ['the Norwegian Sea, at the latitude of Chukotka', '6/32/15', 204],
    ['the Atlantic, at the latitude of Fiji', '6/28/34', 204],
    ['the Southern Ocean', '6/48/44', 204],
    ['a column outside the grid', '1/2/0', 404],
    ['a zoom above the maximum', '99/0/0', 404],
  ])('answer for %s (%s) with %i', async (_, tilePath, status) => {
    const { app } = await startServer();

    expect((await app.request(`/map/tiles/${tilePath}`)).status).toBe(status);
  });
});

describe('a PMTiles file', () => {
  it('supplies the tiles', async () => {
    const { app } = await startPmtilesServer(buildArchive());

    expect(await (await app.request('/map/tiles/0/0/0')).text()).toBe(TILE_CONTENT);
  });

  it('gives a style that loads no fonts or sprites', async () => {
    const { app } = await startPmtilesServer(buildArchive());

    const style = await (await app.request('/map/style.json')).text();

    expect(style).toContain('"source-layer":"roads"');
    expect(style).not.toMatch(/"(glyphs|sprite|text-field|icon-image)"/);
  });

  it('gives a style with labels when glyphsUrl is set', async () => {
    const { app } = await startPmtilesServer(
      buildArchive(),
      'https://wells.example/{fontstack}/{range}.pbf',
    );

    expect(await (await app.request('/map/style.json')).text()).toMatch(/"glyphs".*"text-field"/);
  });

  it('is refused if it has another format', async () => {
    await expect(startPmtilesServer(Buffer.from('plain text'))).rejects.toThrow(
      'is not a PMTiles archive',
    );
  });
});
