import type { Bounds } from '@well/domain/map';
import { number, tuple } from 'yup';
import { createClientError } from '../http/errors.ts';

const lonSchema = number().required().min(-180).max(180);
const latSchema = number().required().min(-90).max(90);
const boundsSchema = tuple([lonSchema, latSchema, lonSchema, latSchema]).required().strict();

/** Throws a 400 error unless bbox is "west,south,east,north". */
export function parseBounds(bbox = ''): Bounds {
  const values = bbox.split(',').map((text) => (text.trim() === '' ? NaN : Number(text)));
  if (boundsSchema.isValidSync(values)) {
    const [west, south, east, north] = values;
    if (south <= north) return [west, south, east, north];
  }
  throw createClientError(
    400,
    'invalid_request',
    'bbox must be west,south,east,north, with longitudes within ±180, latitudes within ±90 and south <= north',
  );
}
