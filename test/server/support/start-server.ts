import { onTestFinished } from 'vitest';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../support/test-server.ts';

export async function startServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await createTestServer(options);
  onTestFinished(server.dispose);
  return server;
}
