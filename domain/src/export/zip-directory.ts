// The field offsets are those of PKWARE's APPNOTE, sections 4.3.7, 4.3.12 and 4.3.16.
import { strFromU8 } from 'fflate';
import { ArchiveError } from './archive-error.ts';
import { assertWithinLimit, type EntrySize } from './archive-limits.ts';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };

export type RandomAccessFile = {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
};

export type ZipEntry = EntrySize & {
  isCompressed: boolean;
  checksum: number;
  packedByteCount: number;
  headerOffset: number;
};

function readBytes(file: RandomAccessFile, offset: number, byteCount: number) {
  if (offset + byteCount > file.byteCount) {
    throw new ArchiveError('damaged', `${byteCount} bytes at offset ${offset} exceed the file`);
  }
  assertWithinLimit('entryByteCount', byteCount);
  return file.readRange(offset, byteCount);
}

function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    readUint16: (offset: number) => view.getUint16(offset, true),
    readUint32: (offset: number) => view.getUint32(offset, true),
  };
}

function hasHeader(bytes: Uint8Array, { signature, byteCount }: typeof LOCAL_HEADER): boolean {
  return bytes.length >= byteCount && createFieldReader(bytes).readUint32(0) === signature;
}

function parseHeader(bytes: Uint8Array, header: typeof LOCAL_HEADER) {
  if (hasHeader(bytes, header)) return createFieldReader(bytes);
  throw new ArchiveError(
    'damaged',
    `Expected the ZIP signature 0x${header.signature.toString(16)}`,
  );
}

function parseEntries(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let remainingBytes = directory;
  while (remainingBytes.length > 0) {
    const { readUint16, readUint32 } = parseHeader(remainingBytes, DIRECTORY_HEADER);
    const nameEnd = DIRECTORY_HEADER.byteCount + readUint16(28);
    const extraAndCommentLength = readUint16(30) + readUint16(32);
    entries.push({
      name: strFromU8(remainingBytes.subarray(DIRECTORY_HEADER.byteCount, nameEnd), true),
      isCompressed: readUint16(10) !== 0,
      checksum: readUint32(16),
      packedByteCount: readUint32(20),
      byteCount: readUint32(24),
      headerOffset: readUint32(42),
    });
    remainingBytes = remainingBytes.subarray(nameEnd + extraAndCommentLength);
  }
  return entries;
}

/**
 * fflate has no random access: unzipSync needs the whole file in memory, and Unzip ends a streamed
 * entry at the next ZIP signature, which the bytes of a photo can contain.
 */
export async function readZipDirectory(file: RandomAccessFile): Promise<ZipEntry[]> {
  const firstBytes = await readBytes(file, 0, Math.min(file.byteCount, LOCAL_HEADER.byteCount));
  if (!hasHeader(firstBytes, LOCAL_HEADER)) {
    throw new ArchiveError('not_an_archive', 'The file does not start with a ZIP header');
  }
  const lastBytes = await readBytes(
    file,
    file.byteCount - END_RECORD.byteCount,
    END_RECORD.byteCount,
  );
  const { readUint32 } = parseHeader(lastBytes, END_RECORD);
  const directoryByteCount = readUint32(12);
  const directoryOffset = readUint32(16);
  return parseEntries(await readBytes(file, directoryOffset, directoryByteCount));
}

export async function readPackedBytes(file: RandomAccessFile, entry: ZipEntry) {
  const headerBytes = await readBytes(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  const { readUint16 } = parseHeader(headerBytes, LOCAL_HEADER);
  const nameAndExtraLength = readUint16(26) + readUint16(28);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.byteCount + nameAndExtraLength;
  return readBytes(file, dataOffset, entry.packedByteCount);
}
