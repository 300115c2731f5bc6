import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { assertEntriesWithinLimits, assertWithinLimit, type EntrySize } from './archive-limits.ts';

export type ChunkWriter = (chunk: Uint8Array) => Promise<void>;

/** Each method resolves once writeChunk has taken its output, so only one entry is in memory. */
export function createZipWriter(writeChunk: ChunkWriter) {
  const entries: EntrySize[] = [];
  const pendingChunks: Uint8Array[] = [];
  let packedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      packedByteCount += chunk.length;
      assertWithinLimit('packedByteCount', packedByteCount);
      if (chunk.length > 0) await writeChunk(chunk);
    }
  }

  function addEntry(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    entries.push({ name: entry.filename, byteCount: bytes.length });
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  return {
    addJson: (path: string, value: unknown) =>
      addEntry(new ZipDeflate(path, { level: 1 }), strToU8(JSON.stringify(value))),
    addUncompressed: (path: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(path), bytes),
    async writeDirectory(): Promise<void> {
      assertEntriesWithinLimits(entries);
      zip.end();
      await flushChunks();
    },
  };
}
