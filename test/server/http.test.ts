import { describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../server/src/http/rate-limit.ts';
import { pullWells, requestDeletion, sendRequest } from './support/account-requests.ts';
import { createRecordingLogger } from './support/recording-logger.ts';
import { startServer } from './support/start-server.ts';

const SINGLE_REQUEST_LIMITS = { all: 1, auth: 1, deletionPage: 1 };

describe('responses', () => {
  it('reports a readable database at /health', async () => {
    const { app } = await startServer();

    expect(await (await app.request('/health')).json()).toEqual({ status: 'ok' });
  });

  it('answers a fault with 503 and no details', async () => {
    const { app, services } = await startServer();
    await services.database.schema.dropTable('metadata').execute();

    const response = await app.request('/health');

    expect(response.status).toBe(503);
    expect(await response.json()).toEqual({ error: 'unavailable' });
  });

  it('logs the details of a fault', async () => {
    const { logger, logEntries } = createRecordingLogger();
    const { app, services } = await startServer({ logger });
    await services.database.schema.dropTable('metadata').execute();

    await app.request('/health');

    expect(logEntries).toMatchObject([
      { route: '/health', stack: expect.stringContaining('no such table: metadata') },
    ]);
  });

  it('answers an unknown path with a JSON 404', async () => {
    const { app } = await startServer();

    const response = await app.request('/unknown');

    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({ error: 'not_found' });
  });

  it('forbids caching of a 410', async () => {
    const server = await startServer();
    const account = await server.signIn('alice');
    await requestDeletion(server, account);

    const response = await pullWells(server, account);

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it('forbids caching of tokens', async () => {
    const server = await startServer();

    const response = await server.postJson('/auth/google', { idToken: 'alice' });

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('the request log', () => {
  it('holds the route pattern and no value from the request', async () => {
    const { logger, logEntries } = createRecordingLogger();
    const server = await startServer({ logger });

    await sendRequest(
      server,
      await server.signIn('alice'),
      `/photos/${crypto.randomUUID()}?bbox=13.4,52.5`,
    );

    expect(logEntries.at(-1)).toEqual({
      level: 30,
      msg: 'Request completed',
      method: 'GET',
      route: '/photos/:id',
      status: 404,
      durationMs: expect.any(Number),
    });
  });
});

describe('rate limits', () => {
  it('sets Retry-After on a throttled request', async () => {
    const server = await startServer({ rateLimits: { ...DEFAULT_RATE_LIMITS, auth: 1 } });

    const response = await server.postJson('/auth/refresh', await server.signIn('alice'));

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('admits a burst of 1,000 requests, twice a large first sync', async () => {
    const server = await startServer({ rateLimits: DEFAULT_RATE_LIMITS });
    const tokens = await server.signIn('alice');

    const responses = await Promise.all(
      Array.from({ length: 1000 }, () => pullWells(server, tokens)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it.each([
    ['ignores X-Forwarded-For without a proxy', 0, '192.0.2.1', '192.0.2.2', 429],
    ['separates the clients of a proxy', 1, '192.0.2.1', '192.0.2.2', 200],
    ['ignores a forged entry', 1, '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['skips the entry of a second proxy', 2, '192.0.2.8, 10.0.0.1', '192.0.2.9, 10.0.0.1', 200],
    ['counts an IPv6 /64 as one client', 1, '2001:db8::1', '2001:db8::2', 429],
    ['separates IPv4-mapped addresses', 1, '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ])('%s', async (_name, trustedProxyCount, firstHeader, secondHeader, expectedStatus) => {
    const { app } = await startServer({ rateLimits: SINGLE_REQUEST_LIMITS, trustedProxyCount });
    await app.request('/health', { headers: { 'X-Forwarded-For': firstHeader } });

    const response = await app.request('/health', { headers: { 'X-Forwarded-For': secondHeader } });

    expect(response.status).toBe(expectedStatus);
  });
});
