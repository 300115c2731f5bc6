import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { millisecondsInDay } from 'date-fns/constants';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MAIL_RETRY_DELAY_MS, sendQueuedMail } from '../../server/src/mail/outbox.ts';
import { createSmtpMailer } from '../../server/src/mail/smtp-mailer.ts';
import { requestDeletion } from './support/account-requests.ts';
import { createRecordingLogger } from './support/recording-logger.ts';
import { startServer } from './support/start-server.ts';

/** The SMTP server refuses the first refusalCount messages. */
async function queueConfirmation({ refusalCount = 0, query = '' } = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(refusalCount-- > 0 ? new Error(`${address} is unavailable`) : undefined),
    onData: async (stream, _session, callback) => {
      messages.push(await text(stream));
      callback();
    },
  });
  smtpServer.listen(0, '127.0.0.1');
  await once(smtpServer.server, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));

  const { port } = smtpServer.server.address() as AddressInfo;
  const { logger, logEntries } = createRecordingLogger();
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}${query}`, 'wells@example.com');
  const server = await startServer({ logger, mailer });
  await requestDeletion(server, await server.signIn('alice'));
  return { server, messages, logEntries };
}

describe('the outbox', () => {
  it('sends a message once over SMTP', async () => {
    const { server, messages } = await queueConfirmation();

    await sendQueuedMail(server.services);
    await sendQueuedMail(server.services);

    expect(messages).toHaveLength(1);
    expect(messages[0]).toContain('From: Well Water Diagnostics <wells@example.com>');
    expect(messages[0]).toContain('To: alice@example.com');
    expect(messages[0]).toContain('We have deleted your account');
  });

  it.each([
    ['waits before a retry', 0, 0],
    ['retries a refused message', MAIL_RETRY_DELAY_MS, 1],
    ['discards an expired message', 3 * millisecondsInDay, 0],
  ])('%s', async (_name, delayMs, expectedCount) => {
    const { server, messages } = await queueConfirmation({ refusalCount: 1 });
    await sendQueuedMail(server.services);

    server.setCurrentTime(Date.now() + delayMs);
    await sendQueuedMail(server.services);

    expect(messages).toHaveLength(expectedCount);
  });

  it('logs a refusal without the recipient', async () => {
    const { server, logEntries } = await queueConfirmation({ refusalCount: 1 });

    await sendQueuedMail(server.services);

    expect(logEntries.at(-1)).toMatchObject({ msg: 'Mail delivery failed', responseCode: 550 });
    expect(JSON.stringify(logEntries)).not.toContain('alice');
  });

  it('sends nothing in plain text when TLS is required', async () => {
    const { server, messages, logEntries } = await queueConfirmation({ query: '?requireTLS=true' });

    await sendQueuedMail(server.services);

    expect(messages).toEqual([]);
    expect(logEntries.at(-1)).toMatchObject({ code: 'ETLS' });
  });
});
