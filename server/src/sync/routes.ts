import {
  COLLECTION_NAMES,
  MAX_PUSH_RECORD_COUNT,
  type PullResponse,
  type PushResponse,
} from '@well/domain/sync';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { array, number, object, string } from 'yup';
import { requireUser, type AuthEnv } from '../auth/require-user.ts';
import { createClientError } from '../http/errors.ts';
import { readJsonBody } from '../http/read-json-body.ts';
import type { Services } from '../services.ts';
import { pullRecords } from './pull.ts';
import { pushRecords } from './push.ts';

/** Admits every valid batch: 500 notes of 2,000 characters take 6 MB if JSON escapes each one. */
export const MAX_PUSH_BYTES = 8 * 1024 ** 2;

const collectionSchema = string().required().oneOf(COLLECTION_NAMES);

const pushRequestSchema = object({
  collection: collectionSchema,
  records: array().required().max(MAX_PUSH_RECORD_COUNT),
})
  .required()
  .noUnknown()
  .strict();

const pullQuerySchema = object({
  collection: collectionSchema,
  since: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
});

async function getServerState({ database, getCurrentTime }: Services) {
  const { epoch } = await database.selectFrom('metadata').select('epoch').executeTakeFirstOrThrow();
  return { epoch, serverTime: getCurrentTime().toISOString() };
}

export function createSyncRoutes(services: Services): Hono<AuthEnv> {
  const routes = new Hono<AuthEnv>();
  routes.use(requireUser(services));

  routes.post('/push', bodyLimit({ maxSize: MAX_PUSH_BYTES }), async (context) => {
    const { collection, records } = await readJsonBody(context, pushRequestSchema);
    const results = await pushRecords(services, context.var.userId, collection, records);
    return context.json({ ...(await getServerState(services)), results } satisfies PushResponse);
  });

  routes.get('/pull', async (context) => {
    const query = context.req.query();
    if (!pullQuerySchema.isValidSync(query)) {
      const message = 'collection must be a collection name, and since a non-negative integer';
      throw createClientError(400, 'invalid_request', message);
    }
    const { collection, since } = pullQuerySchema.cast(query);
    const page = await pullRecords(services.database, context.var.userId, collection, since);
    return context.json({ ...(await getServerState(services)), ...page } satisfies PullResponse);
  });
  return routes;
}
