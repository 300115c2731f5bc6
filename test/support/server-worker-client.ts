import path from 'node:path';
import { createSyncFn } from 'synckit';

// A call blocks until the worker answers, so a fake timer cannot expire during a request.
export const callServerWorker = createSyncFn(path.join(__dirname, 'server-worker.ts'), {
  tsRunner: 'node',
});
