import { createGoogleVerifier } from './auth/google-verifier.ts';
import { runCommand } from './commands/run-command.ts';
import { parseEnvironment } from './environment.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { loadPurchaseVerifiers } from './purchases/load-verifiers.ts';
import { runServer } from './run-server.ts';

await runCommand(async (logger) => {
  const config = parseEnvironment(process.env);
  await runServer(config, {
    logger,
    verifyIdToken: createGoogleVerifier(config.googleClientIds),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    purchaseVerifiers: loadPurchaseVerifiers(config),
  });
});
