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

describe('parseEnvironment with store variables', () => {
  const STORE_VARIABLES = {
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.wells',
    GOOGLE_PLAY_KEY_PATH: '/keys/play.json',
    APP_STORE_BUNDLE_ID: 'com.example.well-water',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: '00000000-0000-4000-8000-000000000000',
    APP_STORE_KEY_ID: 'ABCDE12345',
    APP_STORE_KEY_PATH: '/keys/app-store.p8',
    APP_STORE_ROOT_CERTIFICATE_PATH: '/keys/root.cer',
  };

  it('reads both stores', () => {
    expect(parseEnvironment({ ...ENVIRONMENT, ...STORE_VARIABLES })).toMatchObject({
      googlePlay: { packageName: 'com.example.wells', keyPath: '/keys/play.json' },
      appStore: {
        bundleId: 'com.example.well-water',
        appAppleId: 1234,
        issuerId: STORE_VARIABLES.APP_STORE_ISSUER_ID,
        keyId: 'ABCDE12345',
        keyPath: '/keys/app-store.p8',
        rootCertificatePath: '/keys/root.cer',
      },
    });
  });

  it('treats a store with empty variables as unconfigured', () => {
    const environment = { ...ENVIRONMENT, GOOGLE_PLAY_PACKAGE_NAME: '', GOOGLE_PLAY_KEY_PATH: ' ' };

    expect(parseEnvironment(environment).googlePlay).toBeUndefined();
  });

  it.each(Object.keys(STORE_VARIABLES))('reports an incomplete store without %s', (name) => {
    const environment = { ...ENVIRONMENT, ...STORE_VARIABLES, [name]: '' };

    expect(() => parseEnvironment(environment)).toThrow(`${name} is missing`);
  });

  it.each(Object.keys(STORE_VARIABLES).filter((name) => !name.endsWith('_PATH')))(
    'rejects a malformed %s',
    (name) => {
      const environment = { ...ENVIRONMENT, ...STORE_VARIABLES, [name]: 'not valid' };

      expect(() => parseEnvironment(environment)).toThrow(`${name} must be`);
    },
  );
});
