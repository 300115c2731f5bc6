import type { Context } from 'hono';
import { ValidationError, type Schema } from 'yup';
import { createClientError } from './errors.ts';

/** Throws a 400 error unless the request body is JSON that matches schema. */
export async function readJsonBody<Body>(context: Context, schema: Schema<Body>): Promise<Body> {
  const text = await context.req.text();
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch (error) {
    // The original messages quote the received value, which may be a token.
    if (error instanceof SyntaxError) {
      throw createClientError(400, 'invalid_request', 'body is not valid JSON');
    }
    if (error instanceof ValidationError) {
      throw createClientError(
        400,
        'invalid_request',
        `${error.path || 'body'} is missing or invalid`,
      );
    }
    throw error;
  }
}
