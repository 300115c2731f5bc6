import { Hono, type Context } from 'hono';
import { createClientError } from '../../http/errors.ts';
import { SOURCE_ID, type BaseMap } from './base-map.ts';
import { FLAVORS } from './flavors.ts';
import { OUTLINE_BASE_MAP } from './outline-base-map.ts';

export type BaseMapOptions = {
  baseMap?: BaseMap;
  /** The server's URL as clients see it. The default is the origin of each request. */
  publicUrl?: string;
};

function getRequestOrigin(context: Context, trustedProxyCount: number): string {
  const { origin, protocol, host } = new URL(context.req.url);
  if (trustedProxyCount === 0) return origin;
  const readHeader = (name: string) => context.req.header(name)?.split(',')[0]?.trim();
  const publicProtocol = readHeader('X-Forwarded-Proto') === 'https' ? 'https:' : protocol;
  return `${publicProtocol}//${readHeader('X-Forwarded-Host') ?? host}`;
}

/** These routes are public: they hold no user data, and the map SDK sends no session token. */
export function createBaseMapRoutes(
  { baseMap = OUTLINE_BASE_MAP, publicUrl }: BaseMapOptions,
  trustedProxyCount: number,
): Hono {
  const routes = new Hono();

  routes.get('/style.json', (context) => {
    const theme = context.req.query('theme') ?? 'light';
    if (theme !== 'light' && theme !== 'dark') {
      throw createClientError(400, 'invalid_request', 'theme must be light or dark');
    }
    const serverUrl = publicUrl?.replace(/\/$/, '') ?? getRequestOrigin(context, trustedProxyCount);
    return context.json({
      version: 8,
      glyphs: baseMap.glyphsUrl,
      sources: {
        [SOURCE_ID]: {
          type: 'vector',
          tiles: [`${serverUrl}/map/tiles/{z}/{x}/{y}`],
          minzoom: baseMap.minZoom,
          maxzoom: baseMap.maxZoom,
          attribution: baseMap.attribution,
        },
      },
      layers: baseMap.createLayers(FLAVORS[theme]),
    });
  });

  routes.get('/tiles/:zoom{[0-9]+}/:x{[0-9]+}/:y{[0-9]+}', async (context) => {
    const zoom = Number(context.req.param('zoom'));
    const x = Number(context.req.param('x'));
    const y = Number(context.req.param('y'));
    if (zoom > baseMap.maxZoom || Math.max(x, y) >= 2 ** zoom) return context.notFound();

    const tile = await baseMap.readTile(zoom, x, y);
    context.header('Cache-Control', 'public, max-age=86400');
    if (!tile) return context.body(null, 204);
    return context.body(tile, 200, { 'Content-Type': 'application/vnd.mapbox-vector-tile' });
  });

  return routes;
}
