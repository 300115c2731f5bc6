import { watch } from 'node:fs';
import type { RecordMetadata, Well } from '@well/domain/records';
import { expect, it, onTestFinished } from 'vitest';
import { getDataPaths } from '../../server/src/data-paths.ts';
import { buildWell } from '../support/factories.ts';
import { startServerProcess } from './support/server-process.ts';
import type { SyncClient } from './support/sync-client.ts';
import { createTemporaryDirectory } from './support/temporary-files.ts';

const CONNECTION_COUNT = 4;
const MAX_BATCHES_PER_CONNECTION = 50;
const RECORD_COUNT_BEFORE_KILL = 1000;

async function pullAllWells(client: SyncClient, since = 0): Promise<RecordMetadata[]> {
  const { records, hasMore, nextSince } = await client.pullPage('wells', since);
  return hasMore ? [...records, ...(await pullAllWells(client, nextSince))] : records;
}

it('keeps every acknowledged record when the process gets SIGKILL during a push', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const server = await startServerProcess(dataDirectory);
  onTestFinished(server.killProcess);
  const client = await server.createClient('owner');
  const acknowledgedWells: Well[] = [];
  // A change of the write-ahead log means that a push is committing.
  const watcher = watch(`${getDataPaths(dataDirectory).databasePath}-wal`, () => {
    if (acknowledgedWells.length >= RECORD_COUNT_BEFORE_KILL) void server.killProcess();
  });
  onTestFinished(() => watcher.close());

  async function pushBatches(): Promise<void> {
    for (let index = 0; index < MAX_BATCHES_PER_CONNECTION; index++) {
      const wells = Array.from({ length: 100 }, () => buildWell());
      await client.pushRecords('wells', wells);
      acknowledgedWells.push(...wells);
    }
  }
  const outcomes = await Promise.allSettled(Array.from({ length: CONNECTION_COUNT }, pushBatches));
  const restartedServer = await startServerProcess(dataDirectory);
  onTestFinished(restartedServer.killProcess);
  const storedWells = await pullAllWells(await restartedServer.createClient('owner'));

  const storedWellsById = new Map(storedWells.map((well) => [well.id, well]));
  expect(outcomes.map(({ status }) => status)).toContain('rejected');
  expect(acknowledgedWells.length).toBeGreaterThanOrEqual(RECORD_COUNT_BEFORE_KILL);
  expect(acknowledgedWells.map(({ id }) => storedWellsById.get(id))).toEqual(acknowledgedWells);
});
