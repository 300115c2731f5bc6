import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { openDatabase } from './database/open-database.ts';
import type { ServerConfig } from './environment.ts';

const DATABASE_FILE_NAME = 'server.sqlite';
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

/** Serves until SIGINT or SIGTERM, then completes the active requests and closes the database. */
export async function runServer(config: ServerConfig, logger: Logger): Promise<void> {
  await mkdir(config.dataDirectory, { recursive: true });
  await using database = await openDatabase(join(config.dataDirectory, DATABASE_FILE_NAME));

  const handleRequest = getRequestListener(createApp({ database, logger }).fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  const shutdownSignal = waitForShutdownSignal();
  await once(server.listen(config.port), 'listening');
  logger.info(`Listening on http://localhost:${config.port}`);

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await closeServer(server);
}
