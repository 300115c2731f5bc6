import type { HTTPException } from 'hono/http-exception';
import { isUserDeleted } from '../accounts/users.ts';
import type { Database } from '../database/open-database.ts';
import { createClientError } from '../http/errors.ts';

/** The error for a refused token. A client wipes its local data after 410, but never after 401. */
export async function createAuthenticationError(
  database: Database,
  userId: string | undefined,
): Promise<HTTPException> {
  return userId !== undefined && (await isUserDeleted(database, userId))
    ? createClientError(410, 'account_deleted')
    : createClientError(401, 'unauthorized');
}
