import { pino } from 'pino';

export function createRecordingLogger() {
  const logEntries: unknown[] = [];
  const logger = pino(
    { base: null, timestamp: false },
    { write: (line) => logEntries.push(JSON.parse(line)) },
  );
  return { logger, logEntries };
}
