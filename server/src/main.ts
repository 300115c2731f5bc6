import { pino } from 'pino';
import { ValidationError } from 'yup';
import { parseEnvironment } from './environment.ts';
import { runServer } from './run-server.ts';

const logger = pino();

try {
  await runServer(parseEnvironment(process.env), logger);
} catch (error) {
  if (error instanceof ValidationError) {
    // Only the messages are logged: error.value holds the whole environment, including secrets.
    logger.fatal(`Invalid environment: ${error.errors.join('; ')}`);
  } else {
    logger.fatal({ err: error }, 'Server failed');
  }
  process.exitCode = 1;
}
