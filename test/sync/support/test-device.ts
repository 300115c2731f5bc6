import { firstValueFrom } from 'rxjs';
import { createDevControls } from '../../../dev/fakes/dev-controls.ts';
import { createFakeNetwork } from '../../../dev/fakes/fake-network.ts';
import { createApiClient } from '../../../mobile/src/sync/api-client.ts';
import { createSyncEngine } from '../../../mobile/src/sync/sync-engine.ts';
import { buildMeasurementContent, buildWellContent } from '../../support/factories.ts';
import type { DatabaseTestContext } from '../../support/test-database.ts';

/** Wraps each request. sendRequest passes it to the server. */
export type RequestHook = (
  path: string,
  sendRequest: () => Promise<Response>,
  init: RequestInit,
) => Promise<Response>;

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** The server handles each push, and its response never arrives. */
export const losePushResponses: RequestHook = async (path, sendRequest) => {
  const response = await sendRequest();
  if (path === '/sync/push') throw new TypeError('Network request failed');
  return response;
};

/** Runs the real database and engine. It starts offline, so it syncs only when a test says so. */
export async function startTestDevice(
  storage: DatabaseTestContext,
  userId: string,
  sendToServer: (path: string, init: RequestInit) => Promise<Response>,
) {
  const database = await storage.openDatabase(userId);
  const controls = createDevControls({ isOffline: true });
  let requestHook: RequestHook | undefined;
  const api = createApiClient({
    url: '',
    sendRequest: (path, init) =>
      requestHook?.(path, () => sendToServer(path, init), init) ?? sendToServer(path, init),
  });
  const engine = createSyncEngine({
    ...storage.services,
    database,
    api,
    network: createFakeNetwork(controls),
  });
  const getStatus = () => firstValueFrom(engine.observeStatus());

  return {
    database,
    engine,
    storage,
    controls,
    getStatus,
    setRequestHook(hook?: RequestHook) {
      requestHook = hook;
    },
    /** Goes online for one attempt, and returns the status at its end. */
    async runSync(hook?: RequestHook) {
      requestHook = hook;
      await engine.syncNow();
      controls.setState({ isOffline: false });
      await engine.syncNow();
      const status = await getStatus();
      controls.setState({ isOffline: true });
      return status;
    },
    insertWell: () => database.wells.insert(buildWellContent()),
    insertMeasurement: (wellId: string, note?: string) =>
      database.measurements.insert(buildMeasurementContent({ wellId, note })),
    async insertPhoto(wellId: string) {
      await database.photoImports.addImages(wellId, [{ uri: 'file:///cache/image.jpg' }]);
      return (await firstValueFrom(database.photos.observeByWell(wellId))).at(-1)!;
    },
    listWells: async () =>
      (await firstValueFrom(database.observeWellList())).map(({ well }) => well),
    listMeasurements: (wellId: string) =>
      firstValueFrom(database.measurements.observeByWell(wellId)),
    async close() {
      await engine.close();
      await database.close();
    },
  };
}
