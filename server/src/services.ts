import type { Logger } from 'pino';
import type { IdTokenVerifier } from './auth/identity.ts';
import type { Database } from './database/open-database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PurchaseVerifiers } from './purchases/verifier.ts';

/** The dependencies of the routes and the scheduled jobs. */
export type Services = {
  database: Database;
  logger: Logger;
  getCurrentTime: () => Date;
  photoDirectory: string;
  backupDirectory: string;
  /** The HMAC key of the session tokens. */
  sessionSecret: string;
  verifyIdToken: IdTokenVerifier;
  mailer: Mailer;
  purchaseVerifiers: PurchaseVerifiers;
};
