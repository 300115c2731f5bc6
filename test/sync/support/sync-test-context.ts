import {
  createDatabaseTestContext,
  type DatabaseTestContext,
} from '../../support/test-database.ts';
import { createTestServer, type TestServerOptions } from '../../support/test-server.ts';
import { purgeDeletedRecords } from '../../../server/src/sync/purge.ts';
import { startTestDevice, type TestDevice } from './test-device.ts';

export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365 * DAY_MS;

export type SyncTestContext = Awaited<ReturnType<typeof createSyncTestContext>>;

/** One account on the real server, with any number of devices and a manual clock. */
export async function createSyncTestContext(serverOptions?: TestServerOptions) {
  let timeMs = Date.parse('2026-06-15T12:00:00.000Z');
  const getCurrentTime = () => new Date(timeMs);
  const startServer = () => createTestServer({ ...serverOptions, getCurrentTime });
  let server = await startServer();
  let session = await server.signIn('owner');
  let signInTimeMs = timeMs;
  const storages = new Map<number, DatabaseTestContext>();
  const clockErrorsMs = new Map<number, number>();
  let runningDevice: TestDevice | undefined;

  async function sendToServer(path: string, { method, headers, body }: RequestInit = {}) {
    // Session tokens expire, and their renewal is not the engine's job.
    if (signInTimeMs !== timeMs) session = await server.signIn('owner');
    signInTimeMs = timeMs;
    const authorizedHeaders = new Headers(headers);
    authorizedHeaders.set('Authorization', `Bearer ${session.sessionToken}`);
    return server.app.request(path, { method, body, headers: authorizedHeaders });
  }

  function getStorage(deviceIndex: number): DatabaseTestContext {
    const storage = storages.get(deviceIndex) ?? createDatabaseTestContext();
    storage.services.getCurrentTime = () =>
      new Date(timeMs + (clockErrorsMs.get(deviceIndex) ?? 0));
    storages.set(deviceIndex, storage);
    return storage;
  }

  return {
    getCurrentTime,
    getStorage,
    sendToServer,
    /** Stops the running device first, since RxDB's collection limit allows only one. */
    async startDevice(deviceIndex: number): Promise<TestDevice> {
      await runningDevice?.close();
      runningDevice = await startTestDevice(getStorage(deviceIndex), session.user.id, sendToServer);
      return runningDevice;
    },
    stopDevice: async () => runningDevice?.close(),
    setClockError(deviceIndex: number, errorMs: number) {
      clockErrorsMs.set(deviceIndex, errorMs);
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
    /** Lets 60 days pass and runs the server's purge. */
    async expireDeletions() {
      timeMs += 60 * DAY_MS;
      await purgeDeletedRecords(server.services);
    },
    async restartServer(runWhileStopped: () => Promise<void>) {
      await server.dispose();
      await runWhileStopped();
      server = await startServer();
    },
    async dispose() {
      await runningDevice?.close();
      for (const storage of storages.values()) await storage.dispose();
      await server.dispose();
    },
  };
}
