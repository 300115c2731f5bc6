import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from './app.ts';
import { openDatabase } from './database/open-database.ts';

async function createTestContext() {
  const database = await openDatabase(':memory:');
  onTestFinished(() => database.destroy());
  const logEntries: unknown[] = [];
  const logger = pino({}, { write: (line) => logEntries.push(JSON.parse(line)) });
  return { app: createApp({ database, logger }), database, logEntries };
}

describe('GET /health', () => {
  it('responds with 200 when the database is readable', async () => {
    const { app } = await createTestContext();

    const response = await app.request('/health');

    expect(response.status).toBe(200);
    expect(await response.json()).toEqual({ status: 'ok' });
  });

  it('responds with 500 and no error details when the query fails', async () => {
    const { app, database } = await createTestContext();
    await database.schema.dropTable('metadata').execute();

    const response = await app.request('/health');

    expect(response.status).toBe(500);
    expect(await response.json()).toEqual({ error: 'internal_error' });
  });
});

describe('error handling', () => {
  it('logs an unhandled error with its request', async () => {
    const { app, database, logEntries } = await createTestContext();
    await database.schema.dropTable('metadata').execute();

    await app.request('/health');

    expect(logEntries).toMatchObject([
      { method: 'GET', path: '/health', err: { message: 'no such table: metadata' } },
    ]);
  });

  it('responds to an unknown path with a JSON 404', async () => {
    const { app } = await createTestContext();

    const response = await app.request('/unknown');

    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({ error: 'not_found' });
  });
});
