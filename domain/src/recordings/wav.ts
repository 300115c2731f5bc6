import {
  createDataView,
  decodeAscii,
  decodeChildChunks,
  decodeWavChunks,
  encodeAscii,
  encodeChunks,
  encodeWavChunks,
  type Chunk,
} from './riff.ts';

const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_768;
const FORMAT_BYTE_COUNT = 16;
const FORMAT_OFFSETS = {
  formatTag: 0,
  channelCount: 2,
  sampleRateHz: 4,
  bytesPerSecond: 8,
  bytesPerFrame: 12,
  bitsPerSample: 14,
};

type WavContent = { samples: Float32Array; sampleRateHz: number; comment: string | undefined };

function createFormatChunk(sampleRateHz: number): Chunk {
  const body = new Uint8Array(FORMAT_BYTE_COUNT);
  const view = createDataView(body);
  view.setUint16(FORMAT_OFFSETS.formatTag, PCM_FORMAT_TAG, true);
  view.setUint16(FORMAT_OFFSETS.channelCount, CHANNEL_COUNT, true);
  view.setUint32(FORMAT_OFFSETS.sampleRateHz, sampleRateHz, true);
  view.setUint32(FORMAT_OFFSETS.bytesPerSecond, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(FORMAT_OFFSETS.bytesPerFrame, BYTES_PER_SAMPLE, true);
  view.setUint16(FORMAT_OFFSETS.bitsPerSample, BITS_PER_SAMPLE, true);
  return { id: 'fmt ', body };
}

/** Throws unless the format is mono 16-bit PCM. */
function readSampleRateHz({ body }: Chunk): number {
  const view = createDataView(body);
  const isSupported =
    body.length >= FORMAT_BYTE_COUNT &&
    view.getUint16(FORMAT_OFFSETS.formatTag, true) === PCM_FORMAT_TAG &&
    view.getUint16(FORMAT_OFFSETS.channelCount, true) === CHANNEL_COUNT &&
    view.getUint16(FORMAT_OFFSETS.bitsPerSample, true) === BITS_PER_SAMPLE;
  if (!isSupported) throw new Error('The WAV format must be mono 16-bit PCM');
  return view.getUint32(FORMAT_OFFSETS.sampleRateHz, true);
}

// Int16Array uses the processor's byte order, which is little-endian on every supported device.
function createDataChunk(samples: Float32Array): Chunk {
  const sampleCount = samples.length;
  const values = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let value = Math.round((samples[index] ?? 0) * FULL_SCALE);
    if (value >= FULL_SCALE) value = FULL_SCALE - 1;
    if (value < -FULL_SCALE) value = -FULL_SCALE;
    values[index] = value;
  }
  return { id: 'data', body: new Uint8Array(values.buffer) };
}

function readSamples({ body }: Chunk): Float32Array {
  const view = createDataView(body);
  const samples = new Float32Array(Math.floor(body.length / BYTES_PER_SAMPLE));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = view.getInt16(index * BYTES_PER_SAMPLE, true) / FULL_SCALE;
  }
  return samples;
}

function createCommentChunk(comment: string): Chunk {
  const body = encodeChunks([{ id: 'ICMT', body: encodeAscii(`${comment}\0`) }], 'INFO');
  return { id: 'LIST', body };
}

function readComment(chunks: Chunk[]): string | undefined {
  const commentChunk = chunks
    .filter(({ id }) => id === 'LIST')
    .flatMap((chunk) => decodeChildChunks(chunk, 'INFO'))
    .find(({ id }) => id === 'ICMT');
  return commentChunk && decodeAscii(commentChunk.body).split('\0')[0];
}

function getRequiredChunk(chunks: Chunk[], id: string): Chunk {
  const chunk = chunks.find((candidate) => candidate.id === id);
  if (!chunk) throw new Error(`The WAV file has no "${id}" chunk`);
  return chunk;
}

/**
 * Encodes mono 16-bit PCM and clips samples to [-1, 1]. comment must be ASCII, and is stored in
 * the standard LIST/INFO/ICMT chunk.
 */
export function encodeWav(
  samples: Float32Array,
  sampleRateHz: number,
  comment?: string,
): Uint8Array {
  const chunks = [createFormatChunk(sampleRateHz), createDataChunk(samples)];
  if (comment !== undefined) chunks.push(createCommentChunk(comment));
  return encodeWavChunks(chunks);
}

export function decodeWav(bytes: Uint8Array): WavContent {
  const chunks = decodeWavChunks(bytes);
  return {
    sampleRateHz: readSampleRateHz(getRequiredChunk(chunks, 'fmt ')),
    samples: readSamples(getRequiredChunk(chunks, 'data')),
    comment: readComment(chunks),
  };
}
