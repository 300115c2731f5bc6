// Evaluates one shard of the wells on a read-only connection.
import { parentPort, workerData } from 'node:worker_threads';
import { openReadOnlyDatabase } from '../../database/open-read-only-database.ts';
import { readContributions } from '../read-contributions.ts';
import type { ShardInput } from './run-worker.ts';

const { databasePath, evaluatedAt, shardIndex, shardCount } = workerData as ShardInput;
const shard = { index: shardIndex, count: shardCount };
await using database = openReadOnlyDatabase(databasePath);
parentPort?.postMessage(await readContributions(database, evaluatedAt, shard));
