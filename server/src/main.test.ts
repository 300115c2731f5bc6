import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

const ENTRY_PATH = join(import.meta.dirname, 'main.ts');
const INVALID_ENVIRONMENT = {
  PORT: 'http',
  SESSION_SECRET: 'secret-value',
  SMTP_URL: 'secret-value',
};

function runUntilExit(env: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, [ENTRY_PATH], { env, encoding: 'utf8', timeout: 30_000 });
}

async function findFreePort(): Promise<number> {
  await using server = createServer().listen(0);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

async function startServerProcess() {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'well-server-'));
  const dataDirectory = join(rootDirectory, 'data');
  const port = await findFreePort();
  const env = {
    DATA_DIRECTORY: dataDirectory,
    BACKUP_DIRECTORY: join(rootDirectory, 'backups'),
    PORT: String(port),
    SESSION_SECRET: 's'.repeat(32),
    GOOGLE_CLIENT_IDS: 'web-client',
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'wells@example.com',
  };
  const serverProcess = spawn(process.execPath, [ENTRY_PATH], { env });
  const exitEvent = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill();
    await exitEvent;
    await rm(rootDirectory, { recursive: true });
  });
  // The first log entry reports that the server is listening.
  await once(serverProcess.stdout, 'data');
  return { serverProcess, exitEvent, dataDirectory, port, env };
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
    expect(await readdir(dataDirectory)).toEqual(['photos', 'server.sqlite']);
  });

  it("refuses a dev user's ID token", async () => {
    const { port } = await startServerProcess();

    const response = await fetch(`http://127.0.0.1:${port}/auth/google`, {
      method: 'POST',
      body: JSON.stringify({ idToken: 'dev-owner' }),
    });

    expect(response.status).toBe(401);
  });

  it('refuses to start without the database of its backups', async () => {
    const { serverProcess, exitEvent, dataDirectory, env } = await startServerProcess();
    serverProcess.kill();
    await exitEvent;
    await rm(dataDirectory, { recursive: true });

    const { status, stdout } = runUntilExit(env);

    expect(status).toBe(1);
    expect(stdout).toContain('holds backups');
  });

  it('refuses to start with invalid variables, naming each', () => {
    const { status, stdout } = runUntilExit(INVALID_ENVIRONMENT);

    expect(status).toBe(1);
    expect(stdout).toContain('DATA_DIRECTORY is missing');
    expect(stdout).toContain('PORT must be an integer');
  });

  it('does not log the value of an invalid secret', () => {
    const { stdout } = runUntilExit(INVALID_ENVIRONMENT);

    expect(stdout).toContain('SESSION_SECRET must be');
    expect(stdout).not.toContain('secret-value');
  });
});
