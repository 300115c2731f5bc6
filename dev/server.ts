import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { cors } from 'hono/cors';
import { pino } from 'pino';
import { getDataPaths } from '../server/src/data-paths.ts';
import { openDatabase } from '../server/src/database/open-database.ts';
import { recomputeMapCells } from '../server/src/map/recompute-map-cells.ts';
import { runServer } from '../server/src/run-server.ts';
import { verifyDevIdToken } from './server-fakes/dev-identities.ts';
import { createFakePurchaseVerifier } from './server-fakes/fake-purchase-verifier.ts';
import { createLoggingMailer } from './server-fakes/logging-mailer.ts';
import { insertSampleRegion } from './server-fakes/sample-region.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const dataDirectory = process.env.DATA_DIRECTORY ?? join(import.meta.dirname, '.data');
const logger = pino({ base: null, timestamp: false });
const purchaseVerifier = createFakePurchaseVerifier();

async function publishSampleRegion(): Promise<void> {
  await mkdir(dataDirectory, { recursive: true });
  await using database = await openDatabase(getDataPaths(dataDirectory).databasePath);
  const services = { database, getCurrentTime: () => new Date() };
  await insertSampleRegion(services);
  await recomputeMapCells(services);
}

await publishSampleRegion();
await runServer(
  {
    dataDirectory,
    backupDirectory: join(dataDirectory, 'backups'),
    port: Number(process.env.PORT ?? 3000),
    trustedProxyCount: 0,
    sessionSecret: 'session-secret-of-the-dev-server',
  },
  {
    logger,
    verifyIdToken: verifyDevIdToken,
    mailer: createLoggingMailer(logger),
    purchaseVerifiers: { android: purchaseVerifier, ios: purchaseVerifier },
    middleware: [
      cors({ origin: (origin) => (PREVIEW_ORIGIN_PATTERN.test(origin) ? origin : null) }),
    ],
  },
);
