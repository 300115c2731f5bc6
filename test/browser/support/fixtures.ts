import { test as baseTest, expect } from '@playwright/test';
import { createTestServer } from '../../support/test-server.ts';
import { routeToServer, SERVER_URL } from './route-to-server.ts';

export { expect };

const START_TIME = new Date('2027-01-08T09:40:00Z');

/** Starts the page's clock at START_TIME, and fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  server: [
    async ({ context }, runTest) => {
      const server = await createTestServer();
      server.setCurrentTime(START_TIME);
      await routeToServer(context, server);
      await runTest(server);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await server.dispose();
    },
    { auto: true },
  ],
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every HTTP error status, including those that the app handles.
      const isHttpStatus = message.location().url.startsWith(SERVER_URL);
      if (message.type() === 'error' && !isHttpStatus) errorMessages.push(message.text());
    });
    await page.clock.setSystemTime(START_TIME);

    await runTest(page);

    expect(errorMessages, 'console errors').toEqual([]);
  },
});
