import { HTTPException } from 'hono/http-exception';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';

/** Creates an exception whose response body is `{ error, message }`. */
export function createClientError(
  status: ClientErrorStatusCode,
  error: string,
  message?: string,
): HTTPException {
  const headers = { 'Content-Type': 'application/json' };
  const res = new Response(JSON.stringify({ error, message }), { status, headers });
  return new HTTPException(status, { res });
}
