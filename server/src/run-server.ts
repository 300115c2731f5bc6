import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createApp, type AppOptions } from './app.ts';
import { listBackupNames } from './backups/backup-names.ts';
import { getDataPaths } from './data-paths.ts';
import { openDatabase } from './database/open-database.ts';
import type { ServerConfig } from './environment.ts';
import { createJobs } from './jobs.ts';
import { openPmtilesBaseMap } from './map/base-map/pmtiles-base-map.ts';
import { scheduleJob } from './scheduler.ts';
import type { Services } from './services.ts';

type ServerDependencies = Pick<
  Services,
  'logger' | 'verifyIdToken' | 'mailer' | 'purchaseVerifiers'
> &
  Pick<AppOptions, 'middleware' | 'rateLimits'>;

/** Less than the 10 s after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

/** The listeners stay installed, because npm forwards a signal that the terminal also sends. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function closeServer(server: Server): Promise<void> {
  const timeoutId = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeoutId);
}

/** An empty database would give every user a new id, and its backups would replace the real ones. */
async function assertDatabaseNotLost(databasePath: string, backupDirectory: string): Promise<void> {
  if (existsSync(databasePath) || (await listBackupNames(backupDirectory)).length === 0) return;
  throw new Error(
    `${databasePath} is missing, but ${backupDirectory} holds backups: check DATA_DIRECTORY or run "npm run restore"`,
  );
}

/** Serves until SIGINT or SIGTERM, then completes the active requests and jobs. */
export async function runServer(
  config: ServerConfig,
  dependencies: ServerDependencies,
): Promise<void> {
  const { backupDirectory, sessionSecret, trustedProxyCount, publicUrl, pmtilesPath } = config;
  const { logger, verifyIdToken, mailer, purchaseVerifiers, ...appOptions } = dependencies;
  const { databasePath, photoDirectory } = getDataPaths(config.dataDirectory);
  await assertDatabaseNotLost(databasePath, backupDirectory);
  await mkdir(photoDirectory, { recursive: true, mode: 0o700 });
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  await using database = await openDatabase(databasePath);
  const services: Services = {
    database,
    logger,
    getCurrentTime: () => new Date(),
    photoDirectory,
    backupDirectory,
    sessionSecret,
    verifyIdToken,
    mailer,
    purchaseVerifiers,
  };

  await using baseMap = pmtilesPath
    ? await openPmtilesBaseMap(pmtilesPath, config.glyphsUrl)
    : undefined;
  const app = createApp(services, { ...appOptions, trustedProxyCount, publicUrl, baseMap });
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  const shutdownSignal = waitForShutdownSignal();
  await once(server.listen(config.port), 'listening');
  logger.info(`Listening on http://localhost:${config.port}`);

  const jobController = new AbortController();
  const jobs = createJobs(services, config, jobController.signal);
  await using scheduledJobs = new AsyncDisposableStack();
  for (const job of jobs) scheduledJobs.use(scheduleJob(job, logger));

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  jobController.abort();
  await closeServer(server);
}
