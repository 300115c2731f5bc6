import { yieldToEventLoop } from '@well/domain/import';
import { chunk } from 'es-toolkit';

const MIN_BATCH_SIZE = 500;
/** Each write recomputes the well's summary from its whole log, so a fixed size would be quadratic. */
const MAX_BATCH_COUNT = 10;

export async function writeInBatches<Item>(
  items: readonly Item[],
  writeBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
  for (const batch of chunk(items, batchSize)) {
    await yieldToEventLoop();
    await writeBatch(batch);
  }
}
