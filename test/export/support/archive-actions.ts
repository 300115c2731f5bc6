import {
  createEmptyRecords,
  readArchive,
  writeArchive,
  type ArchiveContent,
  type ArchivedRecords,
} from '@well/domain/export';
import { readExportContent } from '../../../mobile/src/database/archive/export-content.ts';
import { restoreContent } from '../../../mobile/src/database/archive/restore-content.ts';
import type { Database } from '../../../mobile/src/database/types.ts';
import type { SharedFile } from '../../../mobile/src/platform/files/types.ts';
import { buildMeasurementContent, buildWellContent } from '../../support/factories.ts';
import { buildPickedFile } from '../../support/picked-file.ts';

export async function collectBytes(content: SharedFile['content']): Promise<Buffer> {
  if (typeof content !== 'function') return Buffer.from(content);
  const chunks: Uint8Array[] = [];
  await content(async (chunk) => void chunks.push(chunk));
  return Buffer.concat(chunks);
}

export function buildArchive(
  records: Partial<ArchivedRecords>,
  overrides?: Partial<ArchiveContent>,
): Promise<Buffer> {
  const content = {
    records: { ...createEmptyRecords(), ...records },
    readPhoto: async () => undefined,
    ...overrides,
  };
  return collectBytes(async (writeChunk) => {
    await writeArchive(content, { createdAt: new Date('2026-06-15T12:00:00Z'), writeChunk });
  });
}

export async function exportArchive(database: Database): Promise<Buffer> {
  return buildArchive({}, await readExportContent(database, console.error));
}

export const parseArchive = (bytes: Uint8Array) =>
  readArchive(buildPickedFile('archive.zip', bytes));

export async function restoreArchive(database: Database, bytes: Uint8Array) {
  return restoreContent(database, await parseArchive(bytes));
}

/** Inserts a well with one record of each type. */
export async function insertFullWell(database: Database) {
  const well = await database.wells.insert(buildWellContent());
  const wellId = well.id;
  const measurement = await database.measurements.insert(buildMeasurementContent({ wellId }));
  await database.serviceEvents.insert({
    wellId,
    kind: 'cleaning',
    occurredAt: '2026-06-02T09:00:00+02:00',
    note: 'Gespült 井',
  });
  await database.photoImports.addImages(wellId, [{ uri: 'file:///cache/image.jpg' }]);
  return { well, measurement };
}
