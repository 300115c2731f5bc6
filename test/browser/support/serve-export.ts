// Usage: node serve-export.ts <exportDirectory> <port>
import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const [exportDirectory, port] = process.argv.slice(2);
if (exportDirectory === undefined || port === undefined) {
  throw new Error('The arguments exportDirectory and port are required');
}

const app = new Hono()
  .use(serveStatic({ root: exportDirectory }))
  .get('*', serveStatic({ path: path.join(exportDirectory, 'index.html') }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(port) });
