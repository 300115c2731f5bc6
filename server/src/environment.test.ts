import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.ts';

const ENVIRONMENT = {
  DATA_DIRECTORY: '/var/lib/well',
  BACKUP_DIRECTORY: '/mnt/backups',
  SESSION_SECRET: 's'.repeat(32),
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'wells@example.com',
};

describe('parseEnvironment', () => {
  it('reads the variables and applies the defaults', () => {
    expect(parseEnvironment(ENVIRONMENT)).toEqual({
      dataDirectory: '/var/lib/well',
      backupDirectory: '/mnt/backups',
      port: 3000,
      trustedProxyCount: 0,
      sessionSecret: ENVIRONMENT.SESSION_SECRET,
      googleClientIds: ['web-client', 'ios-client'],
      smtpUrl: ENVIRONMENT.SMTP_URL,
      mailFrom: 'wells@example.com',
    });
  });

  describe.each(Object.keys(ENVIRONMENT))('%s', (name) => {
    it.each([undefined, ' '])('is reported as missing if it is %j', (value) => {
      expect(() => parseEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(
        expect.objectContaining({
          errors: expect.arrayContaining([expect.stringContaining(`${name} is missing`)]),
        }),
      );
    });
  });

  it.each([
    ['SESSION_SECRET', 's'.repeat(31)],
    ['GOOGLE_CLIENT_IDS', ','],
    ['SMTP_URL', 'https://example.com'],
    ['MAIL_FROM', 'wells'],
    ['TRUSTED_PROXY_COUNT', '-1'],
  ])('rejects %s %j', (name, value) => {
    expect(() => parseEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must be`);
  });

  it.each(['http', '0', '65536', '80.5'])('rejects PORT %j', (value) => {
    expect(() => parseEnvironment({ ...ENVIRONMENT, PORT: value })).toThrow(
      `PORT must be an integer from 1 to 65535, received "${value}"`,
    );
  });
});
