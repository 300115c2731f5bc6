import { globSync } from 'node:fs';
import type { Photo, RecordMetadata } from '@well/domain/records';
import sharp from 'sharp';
import { buildWell, generateSequentialId } from '../../support/factories.ts';
import { startServer } from './start-server.ts';
import { createSyncClient } from './sync-client.ts';

export const START_TIME_MS = Date.parse('2026-09-01T00:00:00.000Z');
export const ACCEPTED = { status: 'accepted' };

export function buildRecord<Fields>(fields: Fields): RecordMetadata & Fields {
  const { id, updatedAt, writeId, deleted } = buildWell();
  return { id, updatedAt, writeId, deleted, ...fields };
}

export function buildPhoto(wellId: string): Photo {
  return buildRecord({ wellId, takenAt: '2026-06-01T10:00:00+02:00' });
}

export function buildNextVersion<Version extends RecordMetadata>(
  record: Version,
  changes: Partial<Version> = {},
): Version {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { ...record, updatedAt, writeId: generateSequentialId(), ...changes };
}

export function createImage(width = 32, height = 16) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Creates a server whose clock is at START_TIME_MS, and a client that has pushed one well. */
export async function createSyncContext(dataDirectory?: string) {
  const server = await startServer({ dataDirectory });
  server.setCurrentTime(START_TIME_MS);
  const createClient = (subject = 'owner') => createSyncClient(server.app.request, subject);
  const listPhotoFiles = () => globSync('*/*', { cwd: server.services.photoDirectory });
  const client = await createClient();
  const well = buildWell();
  await client.pushRecords('wells', [well]);
  return { server, client, well, createClient, listPhotoFiles };
}
