import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadPurchaseVerifiers } from '../../../server/src/purchases/load-verifiers.ts';
import { createTransactionSigner } from './support/transaction-signer.ts';

const { privateKey, rootCertificate } = createTransactionSigner();
const FILE_CONTENTS = {
  GOOGLE_PLAY_KEY_PATH: JSON.stringify({ client_email: 'a@example.com', private_key: privateKey }),
  APP_STORE_KEY_PATH: privateKey,
  APP_STORE_ROOT_CERTIFICATE_PATH: rootCertificate,
};

function writeStoreConfig(overrides: Record<string, string> = {}) {
  const directory = mkdtempDisposableSync(join(tmpdir(), 'well-credentials-'));
  onTestFinished(() => directory.remove());
  for (const [name, content] of Object.entries({ ...FILE_CONTENTS, ...overrides })) {
    writeFileSync(join(directory.path, name), content);
  }
  return {
    googlePlay: {
      packageName: 'com.example.wells',
      keyPath: join(directory.path, 'GOOGLE_PLAY_KEY_PATH'),
    },
    appStore: {
      bundleId: 'com.example.wells',
      appAppleId: 1234,
      issuerId: 'issuer',
      keyId: 'KEY',
      keyPath: join(directory.path, 'APP_STORE_KEY_PATH'),
      rootCertificatePath: join(directory.path, 'APP_STORE_ROOT_CERTIFICATE_PATH'),
    },
  };
}

// These verifiers have the real stores' addresses, so no test may call their methods.
describe('loadPurchaseVerifiers', () => {
  it.each([
    ['googlePlay', 'android'],
    ['appStore', 'ios'],
  ] as const)('creates from %s only the %s verifier', (storeName, platform) => {
    const config = { [storeName]: writeStoreConfig()[storeName] };

    expect(loadPurchaseVerifiers(config)).toEqual({ [platform]: expect.anything() });
  });

  it.each(Object.keys(FILE_CONTENTS))('names %s without quoting its invalid file', (name) => {
    const config = writeStoreConfig({ [name]: 'secret-content' });

    expect(() => loadPurchaseVerifiers(config)).toThrow(
      new Error(`${name} names an unreadable or invalid file: see .env.example`),
    );
  });
});
