import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SessionTokens } from '@well/domain/accounts';
import type { CollectionName, PushResponse } from '@well/domain/sync';
import { pino } from 'pino';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { buildMeasurement, buildWell } from '../../support/factories.ts';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../support/test-server.ts';

export const DAY_MS = 86_400_000;

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'well-accounts-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function startServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await createTestServer(options);
  onTestFinished(server.dispose);
  return server;
}

export function createRecordingLogger() {
  const logEntries: unknown[] = [];
  const logger = pino(
    { base: null, timestamp: false },
    { write: (line) => logEntries.push(JSON.parse(line)) },
  );
  return { logger, logEntries };
}

export async function sendRequest(
  server: TestServer,
  { sessionToken }: Pick<SessionTokens, 'sessionToken'>,
  path: string,
  init?: RequestInit,
): Promise<Response> {
  return server.app.request(path, {
    ...init,
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
}

export function pullWells(
  server: TestServer,
  tokens: Pick<SessionTokens, 'sessionToken'>,
): Promise<Response> {
  return sendRequest(server, tokens, '/sync/pull?collection=wells&since=0');
}

export function requestDeletion(server: TestServer, tokens: SessionTokens): Promise<Response> {
  return sendRequest(server, tokens, '/account', { method: 'DELETE' });
}

export async function pushRecord(
  server: TestServer,
  tokens: SessionTokens,
  collection: CollectionName,
  record: object,
): Promise<void> {
  const body = JSON.stringify({ collection, records: [record] });
  const response = await sendRequest(server, tokens, '/sync/push', { method: 'POST', body });
  expect(((await response.json()) as PushResponse).results).toEqual([{ status: 'accepted' }]);
}

/** Signs in and stores a well named after subject, a measurement and a photo. */
export async function createAccountWithData(server: TestServer, subject: string) {
  const account = await server.signIn(subject);
  const well = buildWell({ name: `Well of ${subject}` });
  const { updatedAt, writeId, deleted } = well;
  const photo = {
    id: randomUUID(),
    updatedAt,
    writeId,
    deleted,
    wellId: well.id,
    takenAt: updatedAt,
  };
  await pushRecord(server, account, 'wells', well);
  await pushRecord(server, account, 'measurements', buildMeasurement({ wellId: well.id }));
  await pushRecord(server, account, 'photos', photo);

  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } });
  const body = new Uint8Array(await image.jpeg().toBuffer());
  const photoPath = `/photos/${photo.id}`;
  expect((await sendRequest(server, account, photoPath, { method: 'PUT', body })).status).toBe(200);
  return { ...account, well, photo, photoPath };
}

/** Lists the files below directory whose path or bytes contain text. */
export async function findFilesContaining(directory: string, text: string): Promise<string[]> {
  const paths: string[] = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile() && (path.includes(text) || (await readFile(path)).includes(text)))
      paths.push(path);
  }
  return paths;
}
