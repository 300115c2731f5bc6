import type { MapCellsResponse } from '@well/domain/map';
import type { Well } from '@well/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { getGridCell } from '../../../server/src/map/grid.ts';
import type { CellRow } from '../../../server/src/map/tables.ts';
import { buildMeasurement, buildWell } from '../../support/factories.ts';
import type { TestServerOptions } from '../../support/test-server.ts';
import { startServer } from '../support/start-server.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { ACCEPTED, buildRecord, START_TIME_MS } from '../support/sync-context.ts';

export const SITE = { lat: 52.20534, lon: 0.12181 };

export function buildLevel(wellId: string, ageDays: number, valueM: number) {
  const takenAt = new Date(START_TIME_MS - ageDays * millisecondsInDay).toISOString();
  return buildMeasurement({ wellId, takenAt, valueM });
}

/** Returns cells along the equator, eastward from 0°. */
export function buildCellRows(cellCount: number): CellRow[] {
  return Array.from({ length: cellCount }, (_, index) => ({
    ...getGridCell({ lat: 0, lon: index / 100 }, 500),
    count: 3,
    medianStaticM: null,
    medianDepthM: 40,
    trendMPerYear: null,
    warningShare: 0.25,
  }));
}

export async function createMapContext(options?: TestServerOptions) {
  const server = await startServer(options);
  server.setCurrentTime(START_TIME_MS);
  let accountCount = 0;

  /** Creates a sharing account with one well, by default at SITE. */
  async function addOwner(overrides: Partial<Well> = {}) {
    accountCount += 1;
    const client = await createSyncClient(server.app.request, `owner-${accountCount}`);
    const setting = buildRecord({ id: 'shareToMap', value: true });
    const well = buildWell({ ...SITE, ...overrides });
    expect(await client.pushRecords('settings', [setting])).toEqual([ACCEPTED]);
    expect(await client.pushRecords('wells', [well])).toEqual([ACCEPTED]);
    return { client, setting, well };
  }

  async function requestCells(bbox: string): Promise<Response> {
    const viewer = await createSyncClient(server.app.request, 'viewer');
    return viewer.sendRequest(`/map/cells?bbox=${bbox}`);
  }

  async function readMap(bbox = '-180,-90,180,90') {
    return (await (await requestCells(bbox)).json()) as MapCellsResponse;
  }

  return {
    server,
    addOwner,
    requestCells,
    readMap,
    addThreeOwners: async (overrides?: Partial<Well>) =>
      [await addOwner(overrides), await addOwner(overrides), await addOwner(overrides)] as const,
    recomputeCells: async () => {
      await server.recomputeMapCells();
      return (await readMap()).cells;
    },
  };
}
