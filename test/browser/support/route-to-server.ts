import type { BrowserContext } from '@playwright/test';
import type { TestServer } from '../../support/test-server.ts';

export const SERVER_URL = 'http://127.0.0.1:3000';

/** Answers the app's requests from the test's own server, so that none reaches a socket. */
export async function routeToServer(context: BrowserContext, server: TestServer) {
  await context.route(`${SERVER_URL}/**`, async (route, request) => {
    const response = await server.app.request(request.url(), {
      method: request.method(),
      headers: request.headers(),
      body: request.postDataBuffer(),
    });
    await route.fulfill({
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}
