import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/browser/support/launch-options.ts';

// Runs with different ports share no directory, so they can be concurrent.
const port = Number(process.env.BROWSER_TEST_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;
const exportDirectory = path.join(import.meta.dirname, 'build', `browser-${port}`);

export default defineConfig({
  outputDir: `test-results/${port}`,
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  // A measurement runs in real time: a countdown, then a probe of at least 4 s.
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: [
      `npm exec --workspace dev/browser -- expo export --platform web --no-minify --output-dir "${exportDirectory}"`,
      `node test/browser/support/serve-export.ts "${exportDirectory}" ${port}`,
    ].join(' && '),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    timeout: 600_000,
  },
});
