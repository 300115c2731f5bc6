import { MAX_CLOCK_LEAD_MS, MAX_PUSH_RECORD_COUNT } from '@well/domain/sync';
import { MAX_NOTE_LENGTH } from '@well/domain/records';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { MAX_PUSH_BYTES } from '../../server/src/sync/routes.ts';
import { buildMeasurement, buildWell, generateSequentialId } from '../support/factories.ts';
import {
  ACCEPTED,
  buildNextVersion,
  buildPhoto,
  buildRecord,
  createSyncContext,
  START_TIME_MS,
} from './support/sync-context.ts';

const INVALID = { status: 'rejected', reason: 'invalid' };

describe('versions', () => {
  it.each([
    [
      'measurements',
      (wellId: string) => buildMeasurement({ wellId, valueM: 0.1 + 0.2, note: `'"\\\0\ud800 😀` }),
    ],
    [
      'serviceEvents',
      (wellId: string) =>
        buildRecord({ wellId, kind: 'cleaning', occurredAt: '2026-06-01T10:00:00Z' }),
    ],
    ['photos', buildPhoto],
    ['settings', () => buildRecord({ id: 'unitSystem', value: 'us' })],
  ] as const)('stores a record of %s unchanged', async (collection, createRecord) => {
    const { client, well } = await createSyncContext();
    const record = createRecord(well.id);

    expect(await client.pushRecords(collection, [record])).toEqual([ACCEPTED]);
    expect((await client.pullPage(collection)).records).toEqual([record]);
  });

  it('accepts a repeated write without recording a change', async () => {
    const { client, well } = await createSyncContext();
    const { nextSince } = await client.pullPage('wells');

    expect(await client.pushRecords('wells', [well])).toEqual([ACCEPTED]);
    expect((await client.pullPage('wells', nextSince)).records).toEqual([]);
  });

  it('answers an older version with the stored one', async () => {
    const { client, well } = await createSyncContext();
    const newerWell = buildNextVersion(well, { name: 'Barn' });
    await client.pushRecords('wells', [newerWell]);

    expect(await client.pushRecords('wells', [well])).toEqual([
      { status: 'conflict', record: newerWell },
    ]);
  });

  it('keeps the greater writeId when updatedAt is equal', async () => {
    const { client, well } = await createSyncContext();
    const tiedWell = buildNextVersion(well, { updatedAt: well.updatedAt });

    await client.pushRecords('wells', [tiedWell]);
    await client.pushRecords('wells', [well]);

    expect((await client.pullPage('wells')).records).toEqual([tiedWell]);
  });

  it('keeps the newest of several versions in one batch', async () => {
    const { client, well } = await createSyncContext();
    const second = buildNextVersion(well);
    const third = buildNextVersion(second);

    const results = await client.pushRecords('wells', [second, third, third, second]);

    expect(results).toEqual([ACCEPTED, ACCEPTED, ACCEPTED, { status: 'conflict', record: third }]);
    expect((await client.pullPage('wells')).records).toEqual([third]);
  });

  it('keeps the newest version of concurrent pushes', async () => {
    const { client, well } = await createSyncContext();
    const second = buildNextVersion(well);
    const third = buildNextVersion(second);

    await Promise.all([third, second].map((version) => client.pushRecords('wells', [version])));

    expect((await client.pullPage('wells')).records).toEqual([third]);
  });

  it.each([
    [MAX_CLOCK_LEAD_MS, ACCEPTED],
    [MAX_CLOCK_LEAD_MS + 1, { status: 'rejected', reason: 'future_timestamp' }],
  ])('answers an updatedAt %i ms ahead with %j', async (leadMs, expected) => {
    const { client } = await createSyncContext();
    const well = buildWell({ updatedAt: new Date(START_TIME_MS + leadMs).toISOString() });

    expect(await client.pushRecords('wells', [well])).toMatchObject([expected]);
  });
});

describe('wellId', () => {
  it('is rejected until the well is pushed', async () => {
    const { client } = await createSyncContext();
    const well = buildWell();
    const records = [buildMeasurement({ wellId: well.id })];

    expect(await client.pushRecords('measurements', records)).toMatchObject([
      { reason: 'unknown_well' },
    ]);
    await client.pushRecords('wells', [well]);
    expect(await client.pushRecords('measurements', records)).toEqual([ACCEPTED]);
  });

  it('may refer to a deleted well', async () => {
    const { client, well } = await createSyncContext();
    await client.pushRecords('wells', [buildNextVersion(well, { deleted: true })]);

    expect(await client.pushRecords('photos', [buildPhoto(well.id)])).toEqual([ACCEPTED]);
  });

  it('cannot change', async () => {
    const { client, well } = await createSyncContext();
    const otherWell = buildWell();
    await client.pushRecords('wells', [otherWell]);
    const photo = buildPhoto(well.id);

    const results = await client.pushRecords('photos', [
      photo,
      buildNextVersion(photo, { wellId: otherWell.id }),
    ]);

    expect(results).toMatchObject([ACCEPTED, INVALID]);
    expect((await client.pullPage('photos')).records).toEqual([photo]);
  });
});

describe('ownership', () => {
  it('requires a session token', async () => {
    const { server } = await createSyncContext();

    expect((await server.postJson('/sync/push', { collection: 'wells', records: [] })).status).toBe(
      401,
    );
  });

  it("does not change another user's record with the same id", async () => {
    const { client, well, createClient } = await createSyncContext();
    const otherClient = await createClient('other');

    await otherClient.pushRecords('wells', [buildNextVersion(well, { deleted: true })]);

    expect((await client.pullPage('wells')).records).toEqual([well]);
  });

  it("does not return another user's record as a conflict", async () => {
    const { well, createClient } = await createSyncContext();
    const otherClient = await createClient('other');
    const olderWell = buildWell({ id: well.id, updatedAt: '2020-01-01T00:00:00.000Z' });

    expect(await otherClient.pushRecords('wells', [olderWell])).toEqual([ACCEPTED]);
  });

  it("treats another user's well as unknown", async () => {
    const { well, createClient } = await createSyncContext();
    const otherClient = await createClient('other');

    expect(await otherClient.pushRecords('photos', [buildPhoto(well.id)])).toMatchObject([
      { reason: 'unknown_well' },
    ]);
  });
});

describe('validation', () => {
  it.each([[null], [1], ['text'], [[]], [{}]])(
    'rejects %j and stores the rest of the batch',
    async (value) => {
      const { client, well } = await createSyncContext();
      const measurement = buildMeasurement({ wellId: well.id });

      expect(await client.pushRecords('measurements', [value, measurement])).toMatchObject([
        INVALID,
        ACCEPTED,
      ]);
      expect((await client.pullPage('measurements')).records).toEqual([measurement]);
    },
  );

  it.each([
    { id: '../photo' },
    { ownerId: generateSequentialId() },
    { updatedAt: '2026-06-01T08:00:00Z' },
    { updatedAt: '2026-06-01T08:00:00.000+02:00' },
    { takenAt: undefined },
    { valueM: undefined },
    { valueM: '12' },
    { valueM: 301 },
    { valueM: { valueOf: 1, toString: 1 } },
    { note: null },
    { airTempC: 61 },
    { chirpResultsM: [-1] },
  ])('rejects every measurement with %o', async (fields) => {
    const { client, well } = await createSyncContext();
    const validRecord = buildMeasurement({ wellId: well.id });
    const invalidRecord = { ...validRecord, ...fields };

    const results = await client.pushRecords('measurements', [
      invalidRecord,
      validRecord,
      invalidRecord,
    ]);

    expect(results).toMatchObject([INVALID, ACCEPTED, INVALID]);
  });

  it.each([
    [{ id: 'unitSystem' }, ACCEPTED],
    [{ id: 'unitSystem', value: 'lpm' }, INVALID],
    [{ id: 'unitSystem', value: null }, INVALID],
    [{ id: 'unitSystem', deleted: true }, INVALID],
    [{ id: 'adFree', value: true }, INVALID],
    [{ id: '__proto__' }, INVALID],
  ])('answers the setting %j with %j', async (fields, expected) => {
    const { client } = await createSyncContext();

    expect(await client.pushRecords('settings', [buildRecord(fields)])).toMatchObject([expected]);
  });

  it.each([0, MAX_PUSH_RECORD_COUNT])(
    'accepts a batch of %i records with the longest notes',
    async (length) => {
      const { client } = await createSyncContext();
      const wells = Array.from({ length }, () =>
        buildWell({ notes: '\u0001'.repeat(MAX_NOTE_LENGTH) }),
      );

      expect(await client.pushRecords('wells', wells)).toEqual(wells.map(() => ACCEPTED));
    },
  );

  it.each([
    ['malformed JSON', 400, '{'],
    ['null', 400, 'null'],
    ['a table that is not a collection', 400, '{"collection":"users","records":[]}'],
    ['records that are not an array', 400, '{"collection":"wells","records":{}}'],
    [
      'too many records',
      400,
      JSON.stringify({ collection: 'wells', records: Array(MAX_PUSH_RECORD_COUNT + 1) }),
    ],
    ['too many bytes', 413, ' '.repeat(MAX_PUSH_BYTES + 1)],
  ])('answers %s with %i', async (_description, expectedStatus, body) => {
    const { client } = await createSyncContext();

    expect((await client.sendRequest('/sync/push', { method: 'POST', body })).status).toBe(
      expectedStatus,
    );
  });
});

it('responds with 503 instead of acknowledging a write that fails', async () => {
  const { server, client } = await createSyncContext();
  await sql`PRAGMA query_only = ON`.execute(server.services.database);

  await expect(client.pushRecords('wells', [buildWell()])).rejects.toThrow('status 503');
});
