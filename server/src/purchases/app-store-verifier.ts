import {
  APIError,
  APIException,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { withTimeout } from 'es-toolkit';
import {
  decodeTransactionKey,
  formatStoreId,
  parseStoreId,
  type TransactionKey,
} from './transaction-key.ts';
import { STORE_TIMEOUT_MS, type PurchaseStatus, type PurchaseVerifier } from './verifier.ts';

/** Online checks would reject an old token once its certificate expires. The API confirms it instead. */
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS = new Set<unknown>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

type AppStoreOptions = {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
};

function getStatus(transaction: Transaction, productId: string): PurchaseStatus {
  if (transaction.productId !== productId) return 'rejected';
  return transaction.revocationDate === undefined ? 'active' : 'refunded';
}

/** The library's exceptions have no message, and a network error's message holds the transaction id. */
function createRedactedError(error: unknown): Error {
  if (error instanceof APIException) {
    return new Error(
      `App Store request failed with status ${error.httpStatusCode} and errorCode ${error.apiError ?? 'none'}`,
    );
  }
  if (error instanceof VerificationException) {
    return new Error(
      `App Store response failed verification with ${VerificationStatus[error.status]}: check rootCertificate and bundleId`,
    );
  }
  const { code, name } = error as NodeJS.ErrnoException;
  return new Error(`App Store request failed with ${name} and code ${code ?? 'none'}`);
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { bundleId, appAppleId, rootCertificate, createApiClient } = options;

  function verifyTransaction(signedTransaction: string, environment: Environment) {
    return new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ).verifyAndDecodeTransaction(signedTransaction);
  }

  async function isAuthentic(signedTransaction: string, environment: Environment) {
    try {
      await verifyTransaction(signedTransaction, environment);
      return true;
    } catch (error) {
      if (error instanceof VerificationException) return false;
      throw error;
    }
  }

  /** Returns the transaction's current state, or undefined if the App Store does not know it. */
  async function fetchTransaction({ environment, transactionId }: TransactionKey) {
    try {
      const { signedTransactionInfo = '' } = await withTimeout(
        () => createApiClient(environment).getTransactionInfo(transactionId),
        STORE_TIMEOUT_MS,
      );
      return await verifyTransaction(signedTransactionInfo, environment);
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.has(error.apiError)) {
        return undefined;
      }
      throw createRedactedError(error);
    }
  }

  return {
    async verifyToken(productId, purchaseToken) {
      const key = decodeTransactionKey(purchaseToken);
      if (!key) return { status: 'rejected' };
      // Runs first: it throws on a wrong rootCertificate or bundleId, which would fail every token.
      const transaction = await fetchTransaction(key);
      if (!(await isAuthentic(purchaseToken, key.environment))) return { status: 'rejected' };
      if (!transaction) throw new Error('The App Store does not list a transaction that it signed');

      const status = getStatus(transaction, productId);
      return status === 'rejected' ? { status } : { status, storeId: formatStoreId(key) };
    },
    async fetchStatus(productId, storeId) {
      const transaction = await fetchTransaction(parseStoreId(storeId));
      return transaction ? getStatus(transaction, productId) : 'rejected';
    },
  };
}
