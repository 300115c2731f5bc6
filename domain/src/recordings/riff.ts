/** A RIFF chunk. id has four ASCII characters. */
export type Chunk = { id: string; body: Uint8Array };

const ID_BYTE_COUNT = 4;
const HEADER_BYTE_COUNT = 8;

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function decodeAscii(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readId(bytes: Uint8Array, offset: number): string {
  return decodeAscii(bytes.subarray(offset, offset + ID_BYTE_COUNT));
}

/** A body of odd length is followed by one padding byte. */
function getChunkByteCount(body: Uint8Array): number {
  return HEADER_BYTE_COUNT + body.length + (body.length % 2);
}

/** Encodes consecutive chunks. The body of a RIFF or LIST chunk begins with its listType. */
export function encodeChunks(chunks: Chunk[], listType = ''): Uint8Array {
  const byteCount = chunks.reduce((total, { body }) => total + getChunkByteCount(body), 0);
  const bytes = new Uint8Array(listType.length + byteCount);
  const view = createDataView(bytes);
  bytes.set(encodeAscii(listType));
  let offset = listType.length;
  for (const { id, body } of chunks) {
    bytes.set(encodeAscii(id), offset);
    view.setUint32(offset + ID_BYTE_COUNT, body.length, true);
    bytes.set(body, offset + HEADER_BYTE_COUNT);
    offset += getChunkByteCount(body);
  }
  return bytes;
}

function readChunk(bytes: Uint8Array, offset: number): Chunk {
  const id = readId(bytes, offset);
  const byteCount = createDataView(bytes).getUint32(offset + ID_BYTE_COUNT, true);
  const bodyOffset = offset + HEADER_BYTE_COUNT;
  const body = bytes.subarray(bodyOffset, bodyOffset + byteCount);
  if (body.length < byteCount) {
    throw new Error(
      `The file is truncated: chunk "${id}" has ${body.length} of ${byteCount} bytes`,
    );
  }
  return { id, body };
}

/** Returns the children of a RIFF or LIST chunk, or none if it has another listType. */
export function decodeChildChunks({ body }: Chunk, listType: string): Chunk[] {
  if (readId(body, 0) !== listType) return [];
  const chunks: Chunk[] = [];
  let offset = ID_BYTE_COUNT;
  while (offset + HEADER_BYTE_COUNT <= body.length) {
    const chunk = readChunk(body, offset);
    chunks.push(chunk);
    offset += getChunkByteCount(chunk.body);
  }
  return chunks;
}

export function encodeWavChunks(chunks: Chunk[]): Uint8Array {
  return encodeChunks([{ id: 'RIFF', body: encodeChunks(chunks, 'WAVE') }]);
}

export function decodeWavChunks(bytes: Uint8Array): Chunk[] {
  if (readId(bytes, 0) !== 'RIFF' || readId(bytes, HEADER_BYTE_COUNT) !== 'WAVE') {
    throw new Error('The file is not a WAV file: it has no RIFF/WAVE header');
  }
  return decodeChildChunks(readChunk(bytes, 0), 'WAVE');
}
