import { describe, expect, it } from 'vitest';
import { encodeWav } from './index.ts';

const HEADER_BYTE_COUNT = 44;

describe('encodeWav', () => {
  it('writes the canonical header of a mono 16-bit PCM file', () => {
    const expectedHeader = [
      '52494646 28000000 57415645', // RIFF, 40 bytes, WAVE
      '666d7420 10000000 0100 0100', // fmt, 16 bytes, PCM, mono
      '80bb0000 00770100 0200 1000', // 48,000 Hz, 96,000 bytes/s, 2 bytes/frame, 16 bits
      '64617461 04000000', // data, 4 bytes
    ];

    const bytes = Buffer.from(encodeWav(new Float32Array(2), 48_000));

    expect(bytes.toString('hex', 0, HEADER_BYTE_COUNT)).toBe(
      expectedHeader.join('').replaceAll(' ', ''),
    );
  });

  it.each([
    [0, 0],
    [0.5, 16_384],
    [0.00002, 1],
    [1, 32_767],
    [-1, -32_768],
    [1.5, 32_767],
    [-1.5, -32_768],
  ])('stores sample %f as %i', (sample, expectedValue) => {
    const bytes = Buffer.from(encodeWav(Float32Array.of(sample), 48_000));

    expect(bytes.readInt16LE(HEADER_BYTE_COUNT)).toBe(expectedValue);
  });
});
