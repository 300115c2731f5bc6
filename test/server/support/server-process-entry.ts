// Serves the data directory in argv[2], reports its port and answers each message with its CPU usage.
import { serve } from '@hono/node-server';
import { pino } from 'pino';
import { createTestServer } from '../../support/test-server.ts';

const { app } = await createTestServer({ dataDirectory: process.argv[2], logger: pino() });
serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) => process.send?.(port));
process.on('message', () => process.send?.(process.cpuUsage()));
process.on('disconnect', () => process.exit());
