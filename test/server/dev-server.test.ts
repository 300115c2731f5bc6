import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from './support/temporary-files.ts';

/** In watch mode, Node posts messages of its own from each worker thread of the map job. */
it('starts in watch mode, as `npm run dev` runs it', async () => {
  const env = { ...process.env, DATA_DIRECTORY: await createTemporaryDirectory(), PORT: '0' };
  const child = spawn(process.execPath, ['--watch', 'dev/server.ts'], { env });

  let statusLine;
  for await (statusLine of createInterface({ input: child.stdout })) {
    if (/Listening|Failed/.test(statusLine)) break;
  }
  child.kill();
  await once(child, 'exit');

  expect(statusLine).toContain('Listening');
});
