import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignInResponse } from '@well/domain/accounts';
import { pino } from 'pino';
import { createApp, type AppOptions } from '../../server/src/app.ts';
import type { Identity } from '../../server/src/auth/identity.ts';
import { getDataPaths } from '../../server/src/data-paths.ts';
import { openDatabase } from '../../server/src/database/open-database.ts';
import type { RateLimits } from '../../server/src/http/rate-limit.ts';
import type { Mail } from '../../server/src/mail/mailer.ts';
import { sendQueuedMail } from '../../server/src/mail/outbox.ts';
import { recomputeMapCells } from '../../server/src/map/recompute-map-cells.ts';
import { recheckPurchases } from '../../server/src/purchases/recheck-purchases.ts';
import type { Services } from '../../server/src/services.ts';
import { verifyDevIdToken } from '../../dev/server-fakes/dev-identities.ts';
import { createFakePurchaseVerifier } from '../../dev/server-fakes/fake-purchase-verifier.ts';

const NO_RATE_LIMITS = { all: 1e9, auth: 1e9, deletionPage: 1e9, purchaseClaim: 1e9 };

export type TestServerOptions = Omit<AppOptions, 'rateLimits'> &
  Partial<Omit<Services, 'database' | 'photoDirectory'>> & {
    /** Holds the SQLite file and the photos, and outlives dispose. The default is in memory. */
    dataDirectory?: string;
    rateLimits?: Partial<RateLimits>;
  };

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

async function verifyAnySubject(subject: string): Promise<Identity> {
  return (
    (await verifyDevIdToken(subject)) ?? {
      provider: 'google',
      subject,
      email: `${subject}@example.com`,
      isEmailVerified: true,
      displayName: subject,
    }
  );
}

/** Creates the real app. By default it accepts any subject as an ID token and throttles nothing. */
export async function createTestServer(options: TestServerOptions = {}) {
  const { dataDirectory, rateLimits, trustedProxyCount, baseMap, publicUrl, ...overrides } =
    options;
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'well-server-'));
  const { databasePath, photoDirectory } = getDataPaths(dataDirectory ?? temporaryDirectory);
  await mkdir(photoDirectory, { recursive: true });

  const sentMail: Mail[] = [];
  const purchaseVerifier = createFakePurchaseVerifier();
  let fixedTime: Date | undefined;
  const services: Services = {
    database: await openDatabase(dataDirectory === undefined ? ':memory:' : databasePath),
    logger: pino({ level: 'silent' }),
    getCurrentTime: () => fixedTime ?? new Date(),
    photoDirectory,
    backupDirectory: join(temporaryDirectory, 'backups'),
    sessionSecret: 'session-secret-of-the-test-server',
    verifyIdToken: verifyAnySubject,
    mailer: {
      sendMail: (mail) => {
        sentMail.push(mail);
        return Promise.resolve();
      },
    },
    purchaseVerifiers: { android: purchaseVerifier, ios: purchaseVerifier },
    ...overrides,
  };
  const app = createApp(services, {
    rateLimits: { ...NO_RATE_LIMITS, ...rateLimits },
    trustedProxyCount,
    baseMap,
    publicUrl,
  });

  async function postJson(path: string, body: unknown): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    return await app.request(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  return {
    app,
    services,
    postJson,
    /** Stops the clock at time. Until the first call, it follows the system clock. */
    setCurrentTime: (time: Date | string | number): void => {
      fixedTime = new Date(time);
    },
    signIn: async (subject: string): Promise<SignInResponse> => {
      const response = await postJson('/auth/google', { idToken: subject });
      if (!response.ok) throw new Error(`Sign-in of ${subject} failed with ${response.status}`);
      return (await response.json()) as SignInResponse;
    },
    /** Runs the outbox job and returns every message sent so far. */
    deliverMail: async (): Promise<Mail[]> => {
      await sendQueuedMail(services);
      return [...sentMail];
    },
    recomputeMapCells: () => recomputeMapCells(services),
    /** The next claim reports the refund, as does recheckPurchases a day after the last claim. */
    refundToken: purchaseVerifier.refundToken,
    setStoreOutage: purchaseVerifier.setStoreOutage,
    recheckPurchases: () => recheckPurchases(services),
    dispose: async (): Promise<void> => {
      await services.database.destroy();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
