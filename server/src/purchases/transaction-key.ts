import { Environment } from '@apple/app-store-server-library';
import { decodeJwt, errors } from 'jose';
import { mixed, object, string, type InferType } from 'yup';

const transactionKeySchema = object({
  // Apple's library skips the signature check in the Xcode and LocalTesting environments.
  environment: mixed<Environment>().oneOf([Environment.PRODUCTION, Environment.SANDBOX]).required(),
  // Apple's library inserts transactionId into a URL path without encoding it.
  transactionId: string().matches(/^\d+$/).required(),
}).strict();

export type TransactionKey = InferType<typeof transactionKeySchema>;

/** Does not verify the signature. Returns undefined if signedTransaction has no valid key. */
export function decodeTransactionKey(signedTransaction: string): TransactionKey | undefined {
  try {
    const payload = decodeJwt(signedTransaction);
    return transactionKeySchema.isValidSync(payload) ? payload : undefined;
  } catch (error) {
    if (error instanceof errors.JWTInvalid) return undefined;
    throw error;
  }
}

export function formatStoreId({ environment, transactionId }: TransactionKey): string {
  return `${environment}:${transactionId}`;
}

export function parseStoreId(storeId: string): TransactionKey {
  const [environment, transactionId] = storeId.split(':');
  return transactionKeySchema.validateSync({ environment, transactionId });
}
