// Combines the shards into cells, so the request thread receives only publishable values.
import { parentPort, workerData } from 'node:worker_threads';
import { aggregateCells } from '../aggregate-cells.ts';
import type { Contribution } from '../read-contributions.ts';
import { runWorker, type AggregationInput } from './run-worker.ts';

const SHARD_WORKER_URL = new URL('./shard-worker.ts', import.meta.url);

const input = workerData as AggregationInput;
const shards = await Promise.all(
  Array.from({ length: input.shardCount }, (_, shardIndex) =>
    runWorker<Contribution[]>(SHARD_WORKER_URL, { ...input, shardIndex }),
  ),
);
parentPort?.postMessage(aggregateCells(shards.flat()));
