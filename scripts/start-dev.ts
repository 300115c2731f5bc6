import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { concurrently } from 'concurrently';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const phonePort = Number(process.env.PHONE_PORT ?? 8081);
const browserPort = Number(process.env.BROWSER_PORT ?? 8082);

// Expo then needs no account or network, and does not download its DevTools.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

console.log(`
Browser  http://localhost:${browserPort}
Phone    http://${findLanAddress()}:${phonePort} (enter it in the development build)
Server   http://localhost:3000/health
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'node --watch dev/server.ts' },
    {
      name: 'browser',
      command: `expo start dev/browser --port ${browserPort}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client --port ${phonePort}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], padPrefix: true },
);

// concurrently has already printed each command's exit code.
result.catch(() => {
  process.exitCode = 1;
});
