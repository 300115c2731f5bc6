import { join } from 'node:path';
import { pino } from 'pino';
import { runServer } from '../server/src/run-server.ts';

await runServer(
  { dataDirectory: join(import.meta.dirname, '.data'), port: Number(process.env.PORT ?? 3000) },
  pino({ base: null, timestamp: false }),
);
