import { pino, type Logger } from 'pino';
import { ValidationError } from 'yup';

/** Runs the body of an entry point. A failure is logged and sets the exit status to 1. */
export async function runCommand(command: (logger: Logger) => Promise<void>): Promise<void> {
  // Other accounts on the host must not read the database, the photos or the backups.
  process.umask(0o077);
  const logger = pino();
  try {
    await command(logger);
  } catch (error) {
    if (error instanceof ValidationError) {
      // Only the messages are logged: error.value holds the whole environment, including secrets.
      logger.fatal(`Invalid environment: ${error.errors.join('; ')}`);
    } else {
      logger.fatal(error);
    }
    process.exitCode = 1;
  }
}
