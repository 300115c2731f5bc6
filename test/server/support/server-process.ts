import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createSyncClient } from './sync-client.ts';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the test server on 127.0.0.1 in its own process, with a SQLite file in dataDirectory. */
export async function startServerProcess(dataDirectory: string) {
  const child = fork(new URL('./server-process-entry.ts', import.meta.url), [dataDirectory], {
    // A killed process cannot delete its temporary files, so they go where the caller does.
    env: { ...process.env, TMPDIR: dataDirectory },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitEvent = once(child, 'exit');
  const exitController = new AbortController();
  child.on('exit', (code) =>
    exitController.abort(`Server process exited with code ${String(code)}`),
  );

  async function readMessage(): Promise<unknown> {
    return (await once(child, 'message', { signal: exitController.signal }))[0];
  }

  const origin = `http://127.0.0.1:${Number(await readMessage())}`;
  return {
    createClient: (subject: string) =>
      createSyncClient((path, init) => fetch(origin + path, init), subject),
    getCpuTimeMs: async () => {
      child.send('cpuUsage');
      const { user, system } = (await readMessage()) as NodeJS.CpuUsage;
      return (user + system) / 1000;
    },
    killProcess: async () => {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}
