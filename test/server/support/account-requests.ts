import { randomUUID } from 'node:crypto';
import type { SessionTokens } from '@well/domain/accounts';
import type { CollectionName, PushResponse } from '@well/domain/sync';
import sharp from 'sharp';
import { expect } from 'vitest';
import { buildMeasurement, buildWell } from '../../support/factories.ts';
import { type TestServer } from '../../support/test-server.ts';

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
