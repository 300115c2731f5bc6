import { readFileSync } from 'node:fs';
import { ARCHIVE_LIMITS, readArchive, writeArchive } from '@well/domain/export';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it, vi } from 'vitest';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { buildArchive, parseArchive } from './support/archive-actions.ts';
import { buildPhotoRecords } from './support/photo-records.ts';

/** Written by format version 1. Never regenerate it: users hold such files. */
const FIXTURE = readFileSync(`${import.meta.dirname}/fixtures/version-1.zip`);

function replaceText(path: string, pattern: string, replacement: string): Uint8Array {
  const files = unzipSync(FIXTURE);
  return zipSync({
    ...files,
    [path]: strToU8(strFromU8(files[path]!).replace(pattern, replacement)),
  });
}

/** Overwrites the unpacked size of the first entry of the central directory. */
function declareSize(byteCount: number): Buffer {
  const bytes = Buffer.from(FIXTURE);
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

function corruptPhoto(): Buffer {
  const bytes = Buffer.from(FIXTURE);
  bytes.write('X', bytes.indexOf('JPEG bytes'));
  return bytes;
}

it('reads format version 1', async () => {
  const { records, reportLogoDataUri, readPhoto } = await parseArchive(FIXTURE);

  expect(records).toMatchObject({
    wells: [{ name: 'Garden well', totalDepthM: 40 }],
    measurements: [{ valueM: 12.5, takenAt: '2026-06-01T10:00:00+02:00' }],
    serviceEvents: [{ kind: 'cleaning', note: 'Gespült 井' }],
    settings: [{ id: 'unitSystem', value: 'metric' }],
  });
  expect(reportLogoDataUri).toBe('data:image/png;base64,AAAA');
  expect(await readPhoto(records.photos[0]!.id)).toEqual(strToU8('JPEG bytes'));
});

it.each([
  ['an empty file', 'not_an_archive', new Uint8Array()],
  ['another ZIP file', 'not_an_archive', zipSync({ 'a.txt': strToU8('a') })],
  ['a truncated file', 'damaged', FIXTURE.subarray(0, -1)],
  ['a changed photo byte', 'damaged', corruptPhoto()],
  ['an invalid value', 'damaged', replaceText('records/wells-0.json', ':40', ':-40')],
  ['a missing page', 'damaged', replaceText('manifest.json', '"pageCount":1', '"pageCount":2')],
  ['an entry larger than declared', 'damaged', declareSize(10)],
  ['an oversized entry', 'too_large', declareSize(ARCHIVE_LIMITS.entryByteCount + 1)],
  ['a later version', 'newer_format', replaceText('manifest.json', '"version":1', '"version":2')],
  ['an unknown record type', 'newer_format', replaceText('manifest.json', '"photos"', '"videos"')],
  ['an unknown field', 'newer_format', replaceText('records/wells-0.json', '{', '{"colour":1,')],
])('refuses %s as %s', async (_, reason, bytes) => {
  await expect(parseArchive(bytes)).rejects.toMatchObject({ reason });
});

it('refuses an oversized file without reading it', async () => {
  const file = { byteCount: ARCHIVE_LIMITS.packedByteCount + 1, readRange: vi.fn() };

  await expect(readArchive(file)).rejects.toMatchObject({ reason: 'too_large' });

  expect(file.readRange).not.toHaveBeenCalled();
});

it('refuses to write an archive that it would not read', async () => {
  const readPhoto = async () => new Uint8Array(ARCHIVE_LIMITS.entryByteCount + 1);

  await expect(buildArchive(buildPhotoRecords(1), { readPhoto })).rejects.toMatchObject({
    reason: 'too_large',
  });
});

it('reads a photo that contains ZIP signatures', async () => {
  const records = buildPhotoRecords(1);
  const bytes = new Uint8Array(Buffer.from('a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06'));

  const content = await parseArchive(await buildArchive(records, { readPhoto: async () => bytes }));

  expect(await content.readPhoto(records.photos[0]!.id)).toEqual(bytes);
});

it('reads a collection of several pages', async () => {
  const well = buildWell();
  const measurements = Array.from({ length: 1001 }, () => buildMeasurement({ wellId: well.id }));

  const { records } = await parseArchive(await buildArchive({ wells: [well], measurements }));

  expect(records.measurements).toEqual(measurements);
});

it('writes each photo before it reads the next', async () => {
  const events: string[] = [];
  const bytes = new Uint8Array(100_000);
  async function readPhoto() {
    events.push('read');
    return bytes;
  }
  async function writeChunk(chunk: Uint8Array) {
    if (chunk.length === bytes.length) events.push('write');
  }

  await writeArchive(
    { records: buildPhotoRecords(2), readPhoto },
    { createdAt: new Date(), writeChunk },
  );

  expect(events).toEqual(['read', 'write', 'read', 'write']);
});
