import { yieldToEventLoop } from '@well/domain/import';
import { chunk } from 'es-toolkit';
import type { DocumentStore, DocumentWrite } from './document-store.ts';
import type { BatchListener } from './types.ts';

/** Bounds the size of one SQL parameter, and the time for which a batch blocks the JS thread. */
export const BATCH_SIZE = 500;

type BatchHandlers<Item, Document> = {
  buildWrite: (item: Item) => DocumentWrite<Document>;
  onBatchWritten?: BatchListener;
};

/**
 * Each batch is atomic, and a failure keeps the earlier batches. Must run in a task of the write
 * queue.
 */
export async function writeInBatches<Item, Document extends { id: string }>(
  store: DocumentStore<Document>,
  items: readonly Item[],
  { buildWrite, onBatchWritten }: BatchHandlers<Item, NoInfer<Document>>,
): Promise<void> {
  const writtenDocuments: Document[] = [];
  try {
    for (const batch of chunk(items, BATCH_SIZE)) {
      if (writtenDocuments.length > 0) await yieldToEventLoop();
      const writes = batch.map(buildWrite);
      await store.writeSilently(writes);
      const documents = writes.map(({ document }) => document);
      writtenDocuments.push(...documents);
      onBatchWritten?.(documents.map(({ id }) => id));
    }
  } finally {
    // One event for all batches: a live query that reloaded for each would do quadratic work.
    if (writtenDocuments.length > 0) store.emitChanges(writtenDocuments);
  }
}
