import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

const ENTRY_PATH = join(import.meta.dirname, 'main.ts');

async function findFreePort(): Promise<number> {
  await using server = createServer().listen(0);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

async function startServerProcess() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'well-server-'));
  const port = await findFreePort();
  const serverProcess = spawn(process.execPath, [ENTRY_PATH], {
    env: { DATA_DIRECTORY: dataDirectory, PORT: String(port) },
  });
  const exitEvent = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill();
    await exitEvent;
    await rm(dataDirectory, { recursive: true });
  });
  // The first log entry reports that the server is listening.
  await once(serverProcess.stdout, 'data');
  return { serverProcess, exitEvent, dataDirectory, port };
}

describe('the server process', () => {
  it('serves requests on PORT', async () => {
    const { port } = await startServerProcess();

    const response = await fetch(`http://127.0.0.1:${port}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  it.each(['SIGINT', 'SIGTERM'] as const)('exits cleanly on %s', async (signal) => {
    const { serverProcess, exitEvent, dataDirectory } = await startServerProcess();

    serverProcess.kill(signal);
    await exitEvent;

    expect(serverProcess.exitCode).toBe(0);
    // SQLite deletes its -wal and -shm files when the connection closes.
    expect(await readdir(dataDirectory)).toEqual(['server.sqlite']);
  });

  it('exits with status 1 and names every invalid variable', () => {
    const { status, stdout } = spawnSync(process.execPath, [ENTRY_PATH], {
      env: { PORT: 'http' },
      encoding: 'utf8',
    });

    expect(status).toBe(1);
    expect(stdout).toContain('DATA_DIRECTORY is missing');
    expect(stdout).toContain('PORT must be an integer');
  });
});
