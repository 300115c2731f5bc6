import type { ClaimResponse, PurchasesResponse } from '@well/domain/purchases';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import { object, string } from 'yup';
import { requireUser, type AuthEnv } from '../auth/require-user.ts';
import { readJsonBody } from '../http/read-json-body.ts';
import type { Services } from '../services.ts';
import { claimPurchase } from './claim-purchase.ts';

type OptionalAuthEnv = { Variables: Partial<AuthEnv['Variables']> };

const claimSchema = object({
  productId: string().required(),
  platform: string()
    .oneOf(['ios', 'android'] as const)
    .required(),
  purchaseToken: string().required(),
});

export function createPurchaseRoutes(services: Services): Hono<OptionalAuthEnv> {
  const routes = new Hono<OptionalAuthEnv>();
  const requireUserUnlessGuest = except(
    (context) => context.req.header('Authorization') === undefined,
    requireUser(services),
  );

  routes.use('/claim', requireUserUnlessGuest);
  routes.post('/claim', async (context) => {
    const claim = await readJsonBody(context, claimSchema);
    const status = await claimPurchase(services, claim, context.get('userId'));
    return context.json({ status } satisfies ClaimResponse);
  });

  routes.get('/', requireUser(services), async (context) => {
    const rows = await services.database
      .selectFrom('purchases')
      .select(['productId', 'platform', 'isActive', 'verifiedAtMs'])
      .where('userId', '=', context.get('userId'))
      .orderBy('verifiedAtMs')
      .execute();
    const purchases = rows.map(({ productId, platform, isActive, verifiedAtMs }) => ({
      productId,
      platform,
      active: isActive === 1,
      verifiedAt: new Date(verifiedAtMs).toISOString(),
    }));
    return context.json({ purchases } satisfies PurchasesResponse);
  });

  return routes;
}
