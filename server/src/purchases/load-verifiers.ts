import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';
import { object, string } from 'yup';
import { createAppStoreVerifier } from './app-store-verifier.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';
import type { AppStoreConfig, GooglePlayConfig, StoreConfig } from './store-environment.ts';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type PurchaseVerifiers } from './verifier.ts';

const serviceAccountSchema = object({
  client_email: string().required(),
  private_key: string().required(),
});

function readCredentialFile<Result>(
  variableName: string,
  path: string,
  parseContent: (content: Buffer) => Result,
): Result {
  try {
    return parseContent(readFileSync(path));
  } catch {
    // A parser's error may quote the private key, so it is not attached as the cause.
    throw new Error(`${variableName} names an unreadable or invalid file: see .env.example`);
  }
}

function parsePrivateKey(pem: string | Buffer): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccount(content: Buffer): { email: string; key: string } {
  const account = serviceAccountSchema.validateSync(JSON.parse(content.toString()));
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}

function loadGooglePlayVerifier({ packageName, keyPath }: GooglePlayConfig): PurchaseVerifier {
  const account = readCredentialFile('GOOGLE_PLAY_KEY_PATH', keyPath, parseServiceAccount);
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  const transporterOptions = { timeout: STORE_TIMEOUT_MS };
  const authClient = new auth.JWT({ ...account, scopes, transporterOptions });
  return createGooglePlayVerifier({ packageName, auth: authClient });
}

function loadAppStoreVerifier(config: AppStoreConfig): PurchaseVerifier {
  const { bundleId, appAppleId, issuerId, keyId } = config;
  const signingKey = readCredentialFile('APP_STORE_KEY_PATH', config.keyPath, parsePrivateKey);
  const rootCertificate = readCredentialFile(
    'APP_STORE_ROOT_CERTIFICATE_PATH',
    config.rootCertificatePath,
    (content) => new X509Certificate(content).raw,
  );
  return createAppStoreVerifier({
    bundleId,
    appAppleId,
    rootCertificate,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, environment),
  });
}

/** Reads the credential files and throws if one is invalid. It contacts no store. */
export function loadPurchaseVerifiers({ googlePlay, appStore }: StoreConfig): PurchaseVerifiers {
  return {
    android: googlePlay && loadGooglePlayVerifier(googlePlay),
    ios: appStore && loadAppStoreVerifier(appStore),
  };
}
