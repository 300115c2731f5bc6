import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

export type AggregationInput = { databasePath: string; evaluatedAt: string; shardCount: number };
export type ShardInput = AggregationInput & { shardIndex: number };

/** With V8's default limits, each thread accumulates more than 100 MB of garbage. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 };

/** Resolves with the worker's first message, or rejects with its uncaught error. */
export async function runWorker<Result>(
  moduleUrl: URL,
  workerData: AggregationInput | ShardInput,
  signal?: AbortSignal,
): Promise<Result> {
  await using worker = new Worker(moduleUrl, {
    workerData,
    // An inherited --import would be loaded again by each thread.
    execArgv: [],
    // With the environment of `node --watch`, a worker posts a message for each of its imports.
    env: {},
    resourceLimits: RESOURCE_LIMITS,
  });
  const [result] = (await once(worker, 'message', { signal })) as [Result];
  return result;
}
