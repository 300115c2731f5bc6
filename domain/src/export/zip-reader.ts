import { Inflate, ZipPassThrough } from 'fflate';
import { ArchiveError } from './archive-error.ts';
import { assertEntriesWithinLimits, assertWithinLimit } from './archive-limits.ts';
import {
  readPackedBytes,
  readZipDirectory,
  type RandomAccessFile,
  type ZipEntry,
} from './zip-directory.ts';

/** DEFLATE expands at most 1032-fold, so a false byteCount costs at most 17 MB. */
const INFLATE_CHUNK_BYTE_COUNT = 16_384;

export type ZipReader = Awaited<ReturnType<typeof openZipReader>>;

/** fflate exposes its CRC-32 only through a ZIP entry. */
function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function inflateEntry(packedBytes: Uint8Array, { name, byteCount }: ZipEntry) {
  const bytes = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflate = new Inflate((chunk) => {
    // Throws a RangeError once the output exceeds byteCount.
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let start = 0; start < packedBytes.length; start += INFLATE_CHUNK_BYTE_COUNT) {
      const end = start + INFLATE_CHUNK_BYTE_COUNT;
      inflate.push(packedBytes.subarray(start, end), end >= packedBytes.length);
    }
  } catch (cause) {
    throw new ArchiveError('damaged', `${name} does not inflate to ${byteCount} bytes`, { cause });
  }
  return bytes;
}

/** Checks the size limits before it unpacks any entry. */
export async function openZipReader(file: RandomAccessFile) {
  assertWithinLimit('packedByteCount', file.byteCount);
  const entries = await readZipDirectory(file);
  assertEntriesWithinLimits(entries);
  const entriesByPath = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    hasEntry: (path: string) => entriesByPath.has(path),
    async readEntry(path: string): Promise<Uint8Array<ArrayBuffer>> {
      const entry = entriesByPath.get(path);
      if (entry === undefined) throw new ArchiveError('damaged', `${path} is missing`);
      const packedBytes = await readPackedBytes(file, entry);
      const bytes = entry.isCompressed ? inflateEntry(packedBytes, entry) : packedBytes;
      if (computeChecksum(bytes) !== entry.checksum) {
        throw new ArchiveError('damaged', `${path} does not match its CRC-32`);
      }
      return bytes;
    },
  };
}
