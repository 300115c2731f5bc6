import type { Logger } from 'pino';
import type { Mailer } from '../../server/src/mail/mailer.ts';

export function createLoggingMailer(logger: Logger): Mailer {
  return {
    sendMail: (mail) => {
      logger.info({ mail }, 'Mail logged instead of sent');
      return Promise.resolve();
    },
  };
}
