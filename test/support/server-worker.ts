// Runs the real server in a worker thread, outside of Jest's React Native module system.
import { runAsWorker } from 'synckit';
import { createTestServer, type TestServer } from './test-server.ts';

let server: TestServer;

const COMMANDS = {
  async startServer() {
    server = await createTestServer();
  },
  stopServer: () => server.dispose(),
  setCurrentTime: (time: string) => server.setCurrentTime(time),
  recomputeMapCells: () => server.recomputeMapCells(),
  refundToken: (purchaseToken: string) => server.refundToken(purchaseToken),
  setStoreOutage: (isEnabled: boolean) => server.setStoreOutage(isEnabled),
  async sendRequest(url: string, init: RequestInit) {
    const response = await server.app.request(url, init);
    return { status: response.status, body: await response.arrayBuffer() };
  },
};

runAsWorker(async (command, ...parameters) => COMMANDS[command](...parameters));
