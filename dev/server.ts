import { join } from 'node:path';
import { cors } from 'hono/cors';
import { pino } from 'pino';
import { runServer } from '../server/src/run-server.ts';
import { verifyDevIdToken } from './server-fakes/dev-identities.ts';
import { createLoggingMailer } from './server-fakes/logging-mailer.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const dataDirectory = process.env.DATA_DIRECTORY ?? join(import.meta.dirname, '.data');
const logger = pino({ base: null, timestamp: false });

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
    middleware: [
      cors({ origin: (origin) => (PREVIEW_ORIGIN_PATTERN.test(origin) ? origin : null) }),
    ],
  },
);
