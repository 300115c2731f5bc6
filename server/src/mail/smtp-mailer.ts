import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

const TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const url = new URL(smtpUrl);
  const defaultOptions = {
    // Mail carries deletion codes, so it leaves the host only over TLS.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }

  const transport = createTransport(url.href);
  return {
    sendMail: async ({ recipient, subject, text }) => {
      const from = { name: 'Well Water Diagnostics', address: sender };
      await transport.sendMail({ from, to: { name: '', address: recipient }, subject, text });
    },
  };
}
