import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const ATLAS_PATH = createRequire(import.meta.url).resolve('world-atlas/countries-50m.json');
const MIN_MERCATOR_LAT = -85.06;

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/**
 * Removes the 360° jumps of a line that crosses the antimeridian, which would draw bands around the
 * globe. geojson-vt then cuts the line at ±180° and moves the excess to the other side.
 */
function unwrapLongitudes(line: Position[]): Position[] {
  let previousLon = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** Antarctica's unwrapped coast ends 360° from its start, so it is closed through the pole. */
function closeRing(ring: Position[]): Position[] {
  const [startLon = 0, startLat = 0] = ring[0] ?? [];
  const [endLon = 0] = ring.at(-1) ?? [];
  if (startLon === endLon) return ring;
  return [...ring, [endLon, -90], [startLon, -90], [startLon, startLat]];
}

function convertToPlanarPolygon(rings: Position[][]): Position[][] {
  return rings
    .filter((ring) => ring.some(([, lat = 0]) => lat > MIN_MERCATOR_LAT))
    .map((ring) => closeRing(unwrapLongitudes(ring)));
}

/** Converts the spherical geometry of world-atlas to planar GeoJSON. */
export async function readWorldOutlines(): Promise<{
  land: MultiPolygon;
  borders: MultiLineString;
}> {
  const atlas = JSON.parse(await readFile(ATLAS_PATH, 'utf8')) as Atlas;
  const polygons = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return {
    land: { type: 'MultiPolygon', coordinates: polygons.map(convertToPlanarPolygon) },
    borders: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrapLongitudes) },
  };
}
